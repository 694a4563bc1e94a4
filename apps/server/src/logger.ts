import { pino, stdTimeFunctions, type DestinationStream, type Logger } from 'pino';

import { describeError } from './errors/describe-error';

/** Returns a logger that writes JSON lines to `destination`, by default standard output. */
export function createLogger(destination?: DestinationStream): Logger {
  return pino(
    {
      timestamp: stdTimeFunctions.isoTime,
      formatters: { level: (level) => ({ level }) },
      // Fastify adds these keys to its own entries. They hold addresses, ids and query parameters.
      redact: { paths: ['req', 'res'], remove: true },
      serializers: { err: describeError },
    },
    destination,
  );
}
