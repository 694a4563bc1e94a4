import { LIMITS, systemClock } from '@awake-now/protocol';
import type { Logger } from 'pino';

import { loadEnvironment } from './configuration/environment';
import {
  parseServerConfiguration,
  type ServerConfiguration,
} from './configuration/server-configuration';
import { formatStartupError } from './configuration/startup-error';
import { createServer, type Server } from './create-server';
import { describeError } from './errors/describe-error';
import { createLogger } from './logger';
import { createApnsPushChannel } from './providers/apns-push-channel';
import { createFcmPushChannel } from './providers/fcm-push-channel';
import { createSmtpCodeMailer } from './providers/smtp-code-mailer';

/** Shorter than the push retry delay, so that two attempts at one delivery never overlap. */
const PROVIDER_TIMEOUT_MS = 10_000;

async function runServer(configuration: ServerConfiguration, logger: Logger): Promise<void> {
  const { host, port, smtp, apns, fcm, ...settings } = configuration;
  const pushChannels = {
    ios: apns && createApnsPushChannel(apns, PROVIDER_TIMEOUT_MS),
    android: fcm && createFcmPushChannel(fcm, PROVIDER_TIMEOUT_MS, systemClock),
  };
  const server = await createServer({
    ...settings,
    codeMailer: createSmtpCodeMailer(smtp, PROVIDER_TIMEOUT_MS),
    pushChannels,
    clock: systemClock,
    limits: LIMITS,
    logger,
  });

  const stopSignal = waitForStopSignal();
  const url = await startListening(server, host, port);
  await server.startJobs();
  logger.info({ url }, 'Server started');

  logger.info({ signal: await stopSignal }, 'Server stopping');
  await server.stop();
  pushChannels.ios?.close();
  logger.info('Server stopped');
  // The process ends once mail in transit is accepted. A stalled provider must not prevent that.
  AbortSignal.timeout(PROVIDER_TIMEOUT_MS).addEventListener('abort', () => process.exit());
}

function startListening({ app }: Server, host: string, port: number): Promise<string> {
  return app.listen({ host, port }).catch((cause: unknown) => {
    throw new Error(`Cannot listen on HOST=${host} PORT=${port}: ${String(cause)}`, { cause });
  });
}

/** The listeners stay registered: Ctrl-C arrives twice, from the terminal and from npm. */
function waitForStopSignal(): Promise<NodeJS.Signals> {
  return new Promise((resolve) => {
    process.on('SIGTERM', resolve).on('SIGINT', resolve);
  });
}

async function main(): Promise<void> {
  const logger = createLogger();
  // Node's default handler prints the error's message, which may quote query parameters.
  process.on('uncaughtException', (error) => {
    logger.fatal(describeError(error), 'Uncaught exception');
    process.exit(1);
  });
  try {
    await runServer(parseServerConfiguration(loadEnvironment()), logger);
  } catch (error) {
    logger.fatal(formatStartupError(error));
    process.exit(1);
  }
}

await main();
