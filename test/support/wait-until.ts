import { vi } from 'vitest';

/** Covers a process start on a loaded machine, and is shorter than the test timeout. */
const WAIT_TIMEOUT_MS = 150_000;

/** The `intervalMs` for a condition that opens a database connection. */
export const CONNECTION_INTERVAL_MS = 250;

/** Returns the first truthy result of `getValue`. Rejects as soon as `getValue` throws. */
export function waitUntil<Value>(getValue: () => Value | Promise<Value>, intervalMs = 10) {
  return vi.waitUntil(getValue, { timeout: WAIT_TIMEOUT_MS, interval: intervalMs });
}
