import type { AwakeSession } from '@awake-now/protocol';

import { useServerTime } from '../../api/server-clock-context';
import { getElapsedMinutes } from './session-time';

/** Returns "up for N min", or undefined without a session. */
export function useAwakeText(session: AwakeSession | null): string | undefined {
  return useServerTime((timeMs) =>
    session ? `up for ${getElapsedMinutes(session, timeMs)} min` : undefined,
  );
}
