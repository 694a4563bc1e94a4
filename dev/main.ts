import { formatPhoneNumber } from '@awake-now/protocol';

import { ensureDatabase, getDatabaseUrl } from './database';
import { seedCircle } from './seed/seed-circle';
import { startDevServer } from './server/dev-server';
import { getConfiguredPort } from './tooling/ports';
import { startPreviewServer } from './tooling/preview-server';

const DEFAULT_API_PORT = 3000;
const DEFAULT_PREVIEW_PORT = 8081;

async function startDevEnvironment(): Promise<void> {
  const apiPort = await getConfiguredPort('PORT', DEFAULT_API_PORT);
  const previewPort = await getConfiguredPort('PREVIEW_PORT', DEFAULT_PREVIEW_PORT);
  const databaseUrl = getDatabaseUrl();
  await ensureDatabase(databaseUrl);

  // A reload signs the seeded users in again, even if one of them has just requested a code.
  const limitOverrides = { codeResendIntervalSeconds: 0 };
  const server = await startDevServer({ databaseUrl, port: apiPort, limitOverrides });
  await seedCircle(server.urls);
  await server.startJobs();
  server.subscribeToCodes(({ phoneNumber, verificationCode }) => {
    console.log(`Sign-in code for ${formatPhoneNumber(phoneNumber)}: ${verificationCode}`);
  });

  const preview = await startPreviewServer(server.urls, { port: previewPort, isInteractive: true });
  console.log(`Preview  ${preview.previewUrl}  (the first load builds the bundle)`);
  console.log(`API      ${server.urls.apiUrl}`);
  console.log('Press Ctrl-C to stop.');
}

// Unlike the default signal handling, `process.exit` runs the `exit` listener that stops Metro.
process.on('SIGINT', () => process.exit());
process.on('SIGTERM', () => process.exit());

try {
  await startDevEnvironment();
} catch (error) {
  console.error(error instanceof Error ? error.message : error);
  process.exit(1);
}
