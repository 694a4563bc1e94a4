import { vi } from 'vitest';

/** Exceeds the time that pg-boss needs to reassign the job of a killed process. */
const WAIT_TIMEOUT_MS = 60_000;

/** The `intervalMs` for a condition that opens a database connection. */
export const QUERY_INTERVAL_MS = 500;

/** Returns the first truthy result of `getValue`. */
export function waitUntil<Value>(getValue: () => Value | Promise<Value>, intervalMs = 50) {
  return vi.waitUntil(getValue, { timeout: WAIT_TIMEOUT_MS, interval: intervalMs });
}
