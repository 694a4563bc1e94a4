import { useEffect, useState } from 'react';
import type { ViewProps } from 'react-native';

type TouchHandlers = Pick<ViewProps, 'onTouchStart' | 'onTouchEnd' | 'onTouchCancel'>;

/** A view that unmounts under the finger never reports the end of its touch. */
const MAX_FREEZE_DURATION_MS = 5000;

/**
 * Returns `value` as it was when the current touch began, and the handlers that detect the touch.
 * A row that moved under a finger could call the wrong friend.
 */
export function useFrozenDuringTouch<Value>(value: Value): [Value, TouchHandlers] {
  const [frozenValue, setFrozenValue] = useState<Value | null>(null);
  const releaseValue = (): void => setFrozenValue(null);
  const shownValue = frozenValue ?? value;

  useEffect(() => {
    if (frozenValue === null) {
      return undefined;
    }
    const timer = setTimeout(() => setFrozenValue(null), MAX_FREEZE_DURATION_MS);
    return () => clearTimeout(timer);
  }, [frozenValue]);

  return [
    shownValue,
    {
      onTouchStart: () => setFrozenValue(shownValue),
      onTouchEnd: releaseValue,
      onTouchCancel: releaseValue,
    },
  ];
}
