import { DrizzleQueryError } from 'drizzle-orm/errors';
import { expect, test } from 'vitest';

import { describeError } from './describe-error';

const PARAMETER = 'secret\n    at secret';

function buildQueryError() {
  const cause = Object.assign(new Error(`Key (${PARAMETER}) already exists`), { code: '23505' });
  return new DrizzleQueryError('INSERT INTO users VALUES ($1)', [PARAMETER], cause);
}

test('omits the query parameters', () => {
  const description = describeError(buildQueryError());

  expect(JSON.stringify(description)).not.toContain('secret');
});

test('identifies the cause of a query error', () => {
  const description = describeError(buildQueryError());

  expect(description).toMatchObject({
    errorCode: '23505',
    stackFrames: expect.arrayContaining([expect.stringContaining('buildQueryError')]),
  });
});
