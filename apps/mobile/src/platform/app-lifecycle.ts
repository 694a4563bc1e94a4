import type { Unsubscribe } from './subscription';

export interface AppLifecycle {
  isInForeground: () => boolean;
  /** Calls `listener` on each move between the foreground and the background. */
  subscribeToForeground: (listener: (isInForeground: boolean) => void) => Unsubscribe;
}
