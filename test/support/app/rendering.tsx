import { App } from '@awake-now/mobile/src/App';
import { afterEach, beforeEach, expect, jest } from '@jest/globals';
import { cleanup, configure, render } from '@testing-library/react-native';

import type { FakePhone } from '../../../dev/fakes/fake-phone';

const ASYNC_QUERY_TIMEOUT_MS = 20_000;

/** Configures Testing Library for an app with real I/O, and fails a test that logs a problem. */
export function setUpRendering() {
  configure({ asyncUtilTimeout: ASYNC_QUERY_TIMEOUT_MS });

  beforeEach(() => {
    // Server responses and clock ticks update the app at times that no `act` scope can enclose.
    Object.assign(globalThis, { IS_REACT_ACT_ENVIRONMENT: false });
    jest.spyOn(console, 'error').mockClear();
    jest.spyOn(console, 'warn').mockClear();
  });

  afterEach(() => {
    expect(console.error).not.toHaveBeenCalled();
    expect(console.warn).not.toHaveBeenCalled();
  });
}

/** Closes the running app and starts it on `phone`. With the same phone, this is a restart. */
export async function launchApp(phone: FakePhone) {
  await closeApp();
  await render(<App dependencies={phone} />);
}

export function closeApp() {
  return cleanup();
}

/** Moves the running app to the background and back to the foreground. */
export function resumeApp(phone: FakePhone) {
  phone.appLifecycle.setInForeground(false);
  phone.appLifecycle.setInForeground(true);
}
