import { expect, jest, test } from '@jest/globals';
import { screen, waitFor } from '@testing-library/react-native';

import { setUpAppHarness } from '../support/app/app-harness';
import { openHome } from '../support/app/phone-fixtures';
import { waitForResponse } from '../support/app/phone-requests';
import { closeApp, launchApp } from '../support/app/rendering';
import { findButton, listTexts } from '../support/app/screen-queries';
import { startSession } from '../support/app/test-users';

/** `useHomeItems` runs on each render of `HomeScreen`, which the navigator refuses as a spy. */
const MODULE_PATHS_BY_EXPORT_NAME = {
  AwakeControl: 'awake-session/AwakeControl',
  AwakeMemberCard: 'home/AwakeMemberCard',
  Countdown: 'awake-session/Countdown',
  HomeHeader: 'home/HomeHeader',
  HomeListItem: 'home/HomeListItem',
  PersonRow: 'circle/PersonRow',
  useHomeItems: 'home/use-home-items',
};

const harness = setUpAppHarness();
const renderSpies = Object.entries(MODULE_PATHS_BY_EXPORT_NAME).map(([name, path]) =>
  jest.spyOn(jest.requireActual(`@awake-now/mobile/src/features/${path}`), name).mockName(name),
);

function clearRenderCounts() {
  renderSpies.forEach((spy) => spy.mockClear());
}

function listRenderedComponents() {
  return renderSpies.filter((spy) => spy.mock.calls.length > 0).map((spy) => spy.getMockName());
}

async function waitForCountdownTick() {
  const previousTexts = listTexts(/^\d+:\d\d$/);
  await waitFor(() => expect(listTexts(/^\d+:\d\d$/)).not.toEqual(previousTexts));
}

function listCompletedRoutes(phone) {
  return phone.network.requests
    .filter(({ responseStatus }) => responseStatus !== undefined)
    .map(({ route }) => route);
}

function countCircleResponses(phone) {
  return listCompletedRoutes(phone).filter((route) => route === 'GET /circle').length;
}

/** Returns a phone that has cached Home, with its app closed and its request log empty. */
async function createCachedPhone() {
  const fixture = await openHome(harness);
  await closeApp();
  fixture.phone.network.requests.length = 0;
  return fixture;
}

test('the cached Home shows before any response', async () => {
  const { phone } = await createCachedPhone();
  phone.network.holdRequests(/./);

  await launchApp(phone);

  expect(await screen.findByText('Maya Okafor')).toBeOnTheScreen();
  expect(listCompletedRoutes(phone)).toEqual([]);
});

test('the fresh circle takes one round trip', async () => {
  const { maya, phone } = await createCachedPhone();
  phone.network.holdRequests(/^(?!GET \/circle)/);
  await startSession(maya);

  await launchApp(phone);

  await findButton('Call Maya Okafor');
  expect(listCompletedRoutes(phone)).toEqual(['GET /circle']);
});

test('the fresh circle does not wait for the address book', async () => {
  const { maya, phone } = await createCachedPhone();
  const readContactsSpy = jest.spyOn(phone.contactsProvider, 'readContacts');
  readContactsSpy.mockReturnValue(new Promise(() => undefined));
  await startSession(maya);

  await launchApp(phone);

  expect(await findButton('Call Maya Okafor')).toBeOnTheScreen();
  expect(readContactsSpy).toHaveBeenCalledTimes(1);
});

test('a countdown tick renders only the countdown', async () => {
  const { helen, maya, phone } = await openHome(harness);
  await waitForResponse(phone, 'PATCH /me/settings');
  await startSession(maya);
  await startSession(helen);
  await screen.findByText('You’re up');
  await waitForCountdownTick();
  clearRenderCounts();

  await waitForCountdownTick();

  expect(listRenderedComponents()).toEqual(['Countdown']);
});

test('a change of the circle renders the list', async () => {
  const { maya } = await openHome(harness);
  clearRenderCounts();

  await startSession(maya);

  await findButton('Call Maya Okafor');
  expect(listRenderedComponents()).toEqual(
    expect.arrayContaining(['useHomeItems', 'HomeListItem', 'AwakeMemberCard']),
  );
});

test('each change in the foreground takes one response', async () => {
  const { maya, phone } = await openHome(harness);
  const initialCount = countCircleResponses(phone);

  const session = await startSession(maya);
  await findButton('Call Maya Okafor');
  await maya.api.endSession(session.id);

  await findButton('Maya Okafor');
  expect(countCircleResponses(phone)).toBe(initialCount + 2);
});

test('changes in the background take one response, on return', async () => {
  const { helen, maya, phone } = await openHome(harness);
  const initialCount = countCircleResponses(phone);

  phone.appLifecycle.setInForeground(false);
  phone.network.setOnline(false);
  phone.network.setOnline(true);
  await maya.api.endSession((await startSession(maya)).id);
  await startSession(helen);
  phone.appLifecycle.setInForeground(true);

  await screen.findByText('You’re up');
  expect(countCircleResponses(phone)).toBe(initialCount + 1);
});
