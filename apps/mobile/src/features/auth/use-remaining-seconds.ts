import { MS_PER_SECOND } from '@awake-now/protocol';
import { useEffect, useState } from 'react';

import { useDependencies } from '../../platform/dependencies-context';

/** Returns the seconds left of a wait, and a function that starts one. */
export function useRemainingSeconds(): [number, (durationSeconds: number) => void] {
  const { clock } = useDependencies();
  const [deadlineMs, setDeadlineMs] = useState(0);
  const [remainingSeconds, setRemainingSeconds] = useState(0);
  const isWaiting = remainingSeconds > 0;

  useEffect(() => {
    if (!isWaiting) {
      return undefined;
    }
    // Timers stop in the background, so the value is derived from the deadline.
    const timer = setInterval(() => {
      setRemainingSeconds(Math.max(Math.ceil((deadlineMs - clock.getTimeMs()) / MS_PER_SECOND), 0));
    }, MS_PER_SECOND);
    return () => clearInterval(timer);
  }, [clock, deadlineMs, isWaiting]);

  function startCountdown(durationSeconds: number): void {
    setDeadlineMs(clock.getTimeMs() + durationSeconds * MS_PER_SECOND);
    setRemainingSeconds(durationSeconds);
  }

  return [remainingSeconds, startCountdown];
}
