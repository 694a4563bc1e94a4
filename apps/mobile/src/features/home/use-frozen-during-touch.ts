import { useState } from 'react';
import type { ViewProps } from 'react-native';

type TouchHandlers = Pick<ViewProps, 'onTouchStart' | 'onTouchEnd' | 'onTouchCancel'>;

/**
 * Returns `value` as it was when the current touch began, and the handlers that detect the touch.
 * A row that moved under a finger could call the wrong friend.
 */
export function useFrozenDuringTouch<Value>(value: Value): [Value, TouchHandlers] {
  const [frozenValue, setFrozenValue] = useState<Value | null>(null);
  const releaseValue = (): void => setFrozenValue(null);
  const shownValue = frozenValue ?? value;
  return [
    shownValue,
    {
      onTouchStart: () => setFrozenValue(shownValue),
      onTouchEnd: releaseValue,
      onTouchCancel: releaseValue,
    },
  ];
}
