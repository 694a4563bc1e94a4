import { describe, expect } from 'vitest';

import {
  buildPhoneHash,
  buildProblemReport,
  createTestServer,
  test as serverTest,
} from '../../support/server';
import { runErrorPaths } from './error-paths';
import { runScenario } from './scenario';
import {
  findMatchingLines,
  listCodePatterns,
  listEncodedValuePatterns,
  listPhoneNumberPatterns,
} from './value-patterns';

const test = serverTest.extend(
  'scenario',
  { scope: 'file' },
  async ({ database }, { onCleanup }) => {
    const server = await createTestServer(database.databaseUrl);
    onCleanup(async () => {
      await server.stop();
      await database.deleteAllRows();
    });
    const { users, phoneNumbers } = await runScenario(server, database);
    await runErrorPaths(server, database, users.at(-1));
    return { server, users, phoneNumbers };
  },
);

async function scanDatabase(database, patterns: string[]) {
  const rows = await database.dumpRows();
  return findMatchingLines(
    rows.map(({ tableName, json }) => `${tableName} ${json}`),
    patterns,
  );
}

describe.for([
  {
    kind: 'phone number',
    listValues: ({ phoneNumbers }) => phoneNumbers,
    listPatterns: listPhoneNumberPatterns,
    derivedSql: "regexp_replace($1, '^.44(....)', '0\\1 ')",
  },
  {
    kind: 'phone hash',
    listValues: ({ phoneNumbers }) => phoneNumbers.map(buildPhoneHash),
    listPatterns: (phoneHash) => listEncodedValuePatterns(phoneHash, 'hex'),
    derivedSql: "encode(decode($1, 'hex'), 'base64')",
  },
  {
    kind: 'verification code',
    listValues: ({ server }) =>
      server.codeMailer.sentMessages.map((message) => message.verificationCode),
    listPatterns: listCodePatterns,
    derivedSql: "sha256(convert_to($1, 'UTF8'))",
  },
  {
    kind: 'auth token',
    listValues: ({ users }) => users.map(({ authToken }) => authToken),
    listPatterns: (authToken) => listEncodedValuePatterns(authToken, 'base64url'),
    derivedSql: "decode(translate($1, '-_', '+/') || '=', 'base64')",
  },
])('the scan for each $kind', ({ listValues, listPatterns, derivedSql }) => {
  test('finds none in the database', async ({ scenario, database }) => {
    const patterns = listValues(scenario).flatMap(listPatterns);

    const matches = await scanDatabase(database, patterns);

    expect(matches).toEqual([]);
  });

  test.for(['$1::text', "convert_to($1, 'UTF8')", derivedSql])(
    'finds one stored in a new schema, in encoding %$',
    async (valueSql, { scenario, database, onTestFinished }) => {
      const [value] = listValues(scenario);
      await database.queryRows('CREATE SCHEMA scan_test');
      onTestFinished(() => database.queryRows('DROP SCHEMA scan_test CASCADE'));
      await database.queryRows(
        `CREATE TABLE scan_test.sensitive_values AS SELECT ${valueSql} AS value`,
        [value],
      );

      const matches = await scanDatabase(database, listPatterns(value));

      expect(matches).toEqual([expect.stringContaining('scan_test.sensitive_values')]);
    },
  );

  test('finds none in the log', ({ scenario }) => {
    const patterns = listValues(scenario).flatMap(listPatterns);

    const matches = findMatchingLines(scenario.server.logLines, patterns);

    expect(matches).toEqual([]);
  });

  test.for([
    ['a string', (value) => value],
    ['a buffer', (value) => Buffer.from(value)],
  ])('finds one logged as %s', ([, encodeValue], { scenario, onTestFinished }) => {
    const { app, logLines } = scenario.server;
    const [value] = listValues(scenario);
    const lineIndex = logLines.length;
    app.log.debug({ value: encodeValue(value) }, 'Scan test');
    onTestFinished(() => logLines.splice(lineIndex, 1));

    const matches = findMatchingLines(logLines, listPatterns(value));

    expect(matches).toEqual([expect.stringContaining('Scan test')]);
  });
});

test.for([
  ['user id', ({ users }) => users.map(({ id }) => id)],
  ['push token', ({ users }) => users.map(({ pushToken }) => pushToken)],
  ['session id', ({ server }) => server.pushProvider.attemptedPushes.map((push) => push.sessionId)],
  ['IP address', () => ['2001:db8:', '127\\.0\\.0\\.1']],
  ['note', () => [buildProblemReport().note]],
])('logs no %s', ([, listPatterns], { scenario }) => {
  const matches = findMatchingLines(scenario.server.logLines, listPatterns(scenario));

  expect(matches).toEqual([]);
});

test.for([
  'Request failed',
  'Code delivery failed',
  'Push attempt failed',
  'Push job failed',
  'Expiry job failed',
])('scans a log that includes "%s"', (message, { scenario }) => {
  const matches = findMatchingLines(scenario.server.logLines, [message]);

  expect(matches).not.toEqual([]);
});
