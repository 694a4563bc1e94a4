import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';

import { createRequiredContext } from '../state/required-context';
import type { ServerClock } from './server-clock';

const [ServerClockContext, useServerClock] = createRequiredContext<ServerClock>('ServerClock');
export { ServerClockContext };

/** Derives a value from the server's time. The caller renders only when that value changes. */
export function useServerTime<Value>(selectValue: (timeMs: number) => Value): Value {
  return useStore(
    useServerClock().store,
    useShallow(({ timeMs }) => selectValue(timeMs)),
  );
}
