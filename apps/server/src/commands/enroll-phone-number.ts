import { enrollPhoneNumber } from '../features/auth/enrollment-queries';
import { parseEnrollmentArguments } from './enrollment-arguments';
import { queryDatabase } from './query-database';
import { runCommand } from './run-command';

await runCommand(async () => {
  const enrollment = parseEnrollmentArguments(process.argv.slice(2));
  await queryDatabase((database, secrets) => enrollPhoneNumber(database, secrets, enrollment));
  return `Codes for ${enrollment.phoneNumber} are now sent to ${enrollment.mailAddress}.`;
});
