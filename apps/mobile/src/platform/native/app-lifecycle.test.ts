import { expect, jest, test } from '@jest/globals';
import { AppState, type AppStateStatus } from 'react-native';

import { createAppLifecycle } from './app-lifecycle';

const addEventListener = jest.spyOn(AppState, 'addEventListener');

function emitAppStates(states: AppStateStatus[]) {
  states.forEach((state) => addEventListener.mock.lastCall?.[1](state));
}

test('reports each transition between foreground and background once', () => {
  const reportedValues: boolean[] = [];
  createAppLifecycle().subscribeToForeground((isInForeground) =>
    reportedValues.push(isInForeground),
  );

  emitAppStates(['inactive', 'background', 'background', 'active']);

  expect(reportedValues).toEqual([false, true]);
});

test('reports no transition while a system prompt covers the app', () => {
  const listener = jest.fn();
  createAppLifecycle().subscribeToForeground(listener);

  emitAppStates(['inactive', 'active']);

  expect(listener).not.toHaveBeenCalled();
});

test.each<[AppStateStatus, boolean]>([
  ['active', true],
  ['inactive', true],
  ['background', false],
])('in the state %s, isInForeground returns %s', (state, expectedValue) => {
  const appLifecycle = createAppLifecycle();

  emitAppStates([state]);

  expect(appLifecycle.isInForeground()).toBe(expectedValue);
});
