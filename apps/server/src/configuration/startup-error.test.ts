import pg from 'pg';
import { expect, test } from 'vitest';

import { formatStartupError } from './startup-error';

const connectError = Object.assign(new Error('connect ECONNREFUSED'), { syscall: 'connect' });

test.each([
  ['connect ECONNREFUSED', connectError],
  ['ECONNREFUSED', Object.assign(new AggregateError([connectError]), { code: 'ECONNREFUSED' })],
  ['authentication failed', new pg.DatabaseError('authentication failed', 0, 'error')],
])('attributes "%s" to DATABASE_URL', (expectedReason, error) => {
  const message = formatStartupError(error);

  expect(message).toBe(`Cannot use the database at DATABASE_URL: ${expectedReason}`);
});

test('returns the message of any other error unchanged', () => {
  expect(formatStartupError(new Error('PORT is required'))).toBe('PORT is required');
});
