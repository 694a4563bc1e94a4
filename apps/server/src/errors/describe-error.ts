import { unwrapQueryError } from '../database/database-errors';

interface ErrorDescription {
  errorType: string;
  errorCode?: string;
  stackFrames?: string[];
}

/** Returns the loggable parts of `error`. Its message is omitted: it may quote query parameters. */
export function describeError(error: unknown): ErrorDescription {
  const cause = unwrapQueryError(error);
  if (!(cause instanceof Object)) {
    return { errorType: typeof cause };
  }
  const { code, stack = '', message = '' } = cause as Partial<NodeJS.ErrnoException>;
  return {
    errorType: cause.constructor.name,
    errorCode: code,
    stackFrames: stack.replace(message, '').match(/(?<=^ +at ).+/gm) ?? [],
  };
}
