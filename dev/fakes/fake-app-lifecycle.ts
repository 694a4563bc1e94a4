import type { AppLifecycle } from '@awake-now/mobile/src/platform/app-lifecycle';

import { createEventEmitter } from './event-emitter';

export interface FakeAppLifecycle extends AppLifecycle {
  setInForeground: (isInForeground: boolean) => void;
}

export function createFakeAppLifecycle(): FakeAppLifecycle {
  const foregroundChanges = createEventEmitter<boolean>();
  let isInForeground = true;
  return {
    isInForeground: () => isInForeground,
    subscribeToForeground: foregroundChanges.subscribe,
    setInForeground: (isNowInForeground) => {
      if (isNowInForeground !== isInForeground) {
        isInForeground = isNowInForeground;
        foregroundChanges.emitEvent(isInForeground);
      }
    },
  };
}
