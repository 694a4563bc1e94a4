import type { Unsubscribe } from './subscription';

/** A hint for when to retry. Only the result of a request shows whether the server is reachable. */
export interface NetworkMonitor {
  /** Calls `listener` when the phone gains, loses or changes its connection. */
  subscribeToChanges: (listener: () => void) => Unsubscribe;
}
