import { expect } from 'vitest';

import {
  buildProblemReport,
  collectOutcomes,
  createUser,
  START_DATE,
  test,
} from '../../../../../test/support/server';
import { listProblemReports } from './problem-report-queries';

test.for([
  ['an empty note', { note: '', errorCodes: [] }],
  ['500 emoji', { note: '🌙'.repeat(500) }],
  ['SQL syntax', { note: "'); DROP TABLE users; -- $1 :now \\" }],
])('stores a report with %s unchanged', async ([, overrides], { server, database }) => {
  const { api } = await createUser(server);
  const report = buildProblemReport(overrides);

  await api.sendProblemReport(report);

  expect(await listProblemReports(database.connection)).toEqual([
    { ...report, createdOn: new Date(START_DATE) },
  ]);
});

test('stores a repeated report once', async ({ server, database }) => {
  const { api } = await createUser(server);
  const report = buildProblemReport();
  await api.sendProblemReport(report);

  await api.sendProblemReport(report);

  expect(await listProblemReports(database.connection)).toHaveLength(1);
});

test('does not count a repeated report against the limit', async ({ server }) => {
  const { api } = await createUser(server);
  const reports = Array(11).fill(buildProblemReport());

  const outcomes = await collectOutcomes(reports.map(api.sendProblemReport));

  expect(outcomes).toEqual(Array(11).fill('ok'));
});

test('refuses the 11th report in a day', async ({ server, database }) => {
  const { api } = await createUser(server);
  const reports = Array.from({ length: 11 }, () => buildProblemReport());

  const outcomes = await collectOutcomes(reports.map(api.sendProblemReport));

  expect(outcomes).toEqual([...Array(10).fill('ok'), 'rate_limited']);
});

test('does not store a refused report', async ({ server, database }) => {
  const { api } = await createUser(server);
  const reports = Array.from({ length: 11 }, () => buildProblemReport());

  await Promise.allSettled(reports.map(api.sendProblemReport));

  expect(await listProblemReports(database.connection)).toHaveLength(10);
});
