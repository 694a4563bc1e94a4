import { expect } from 'vitest';

import { spawnNpmScript } from '../support/process/npm-script';
import { buildProblemReport, createUser, requestCode, test, TEST_SECRETS } from '../support/server';

const ENROLLMENT_ARGUMENTS = ['+44 (0)7700 900123', 'maya@example.com'];

function buildEnvironment({ databaseUrl }) {
  return {
    DATABASE_URL: databaseUrl,
    PHONE_HASH_PEPPER: TEST_SECRETS.phoneHashPepper,
    HMAC_SECRET: TEST_SECRETS.hmacSecret,
  };
}

function runEnrollment(environment) {
  return spawnNpmScript('enroll-phone-number', ENROLLMENT_ARGUMENTS, environment).waitForExit();
}

test('enroll-phone-number sets the recipient of the next code', async ({ server, database }) => {
  const environment = buildEnvironment(database);

  await runEnrollment(environment);
  await requestCode(server, '+447700900123');

  expect(server.codeMailer.sentMessages).toMatchObject([{ recipientAddress: 'maya@example.com' }]);
});

test('enroll-phone-number refuses a changed secret', async ({ startServer, database }) => {
  await startServer({ hmacSecret: TEST_SECRETS.hmacSecret });
  const environment = { ...buildEnvironment(database), HMAC_SECRET: 'x'.repeat(32) };

  const exit = await runEnrollment(environment);

  expect(exit).toEqual({ exitCode: 1, output: expect.stringContaining('HMAC_SECRET differs') });
});

test('list-problem-reports prints an escaped note', async ({ server, database }) => {
  const user = await createUser(server);
  await user.api.sendProblemReport(buildProblemReport({ note: 'No list\u001b[2J' }));
  const environment = buildEnvironment(database);

  const exit = await spawnNpmScript('list-problem-reports', [], environment).waitForExit();

  expect(exit).toEqual({ exitCode: 0, output: expect.stringContaining('> No list\\u001b[2J') });
});
