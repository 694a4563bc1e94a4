import { migrateDatabase } from '@awake-now/mobile/src/database/migrations';
import { AppError } from '@awake-now/mobile/src/errors/app-error';
import initSqlJs from 'sql.js';
import { onTestFinished, vi } from 'vitest';

import { createFakeDatabaseProvider } from '../../../dev/fakes/fake-database-provider';

const sqlJs = await initSqlJs();

export async function openTestDatabase() {
  const database = await createFakeDatabaseProvider(sqlJs).openDatabase();
  await migrateDatabase(database);
  return database;
}

/** Returns a task scope, and fakes the timers until the test ends. */
export function createTestScope() {
  const controller = new AbortController();
  vi.useFakeTimers();
  onTestFinished(() => {
    controller.abort();
    vi.useRealTimers();
  });
  return { signal: controller.signal, recordError: vi.fn(), abort: () => controller.abort() };
}

export function flushPromises() {
  return vi.advanceTimersByTimeAsync(0);
}

export function buildError(errorCode, details = {}) {
  return new AppError({ errorCode, message: errorCode, ...details });
}

/** Returns the epoch time of a UTC `HH:mm` or `HH:mm:ss` time on a fixed date. */
export function parseTime(time) {
  return Date.parse(`2027-01-09T${time}Z`);
}

export function buildSession(id, startTime, endTime) {
  const [startedAt, endsAt] = [startTime, endTime].map((time) =>
    new Date(parseTime(time)).toJSON(),
  );
  return { id, startedAt, endsAt };
}

/** Keeps the next call of `mock` pending, and returns the function that resolves it. */
export function deferNextCall(mock) {
  let resolveCall;
  mock.mockReturnValueOnce(new Promise((resolve) => (resolveCall = resolve)));
  return resolveCall;
}
