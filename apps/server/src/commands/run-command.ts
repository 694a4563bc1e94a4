import { formatStartupError } from '../configuration/startup-error';

/** Prints the text that `command` returns, or prints its error and sets the exit code to 1. */
export async function runCommand(command: () => Promise<string>): Promise<void> {
  try {
    console.log(await command());
  } catch (error) {
    console.error(formatStartupError(error));
    process.exitCode = 1;
  }
}
