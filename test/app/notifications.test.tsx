import { describe, expect, test } from '@jest/globals';
import { screen, waitFor } from '@testing-library/react-native';

import { setUpAppHarness } from '../support/app/app-harness';
import { createHelenPhone, openHome } from '../support/app/phone-fixtures';
import { waitForResponse } from '../support/app/phone-requests';
import { closeApp, launchApp, resumeApp } from '../support/app/rendering';
import { pressButton, pressButtons } from '../support/app/screen-actions';
import { findButton, listTexts } from '../support/app/screen-queries';
import { OFFLINE_STRIP_TEXT } from '../support/app/screen-texts';
import { startSession } from '../support/app/test-users';

const OFFER_TEXT = 'Use Do Not Disturb?';
const STALE_TEXT = 'They’re no longer up';

const harness = setUpAppHarness();

describe('an opened notification', () => {
  test('launches Home with the friend marked', async () => {
    const { maya, phone } = await createHelenPhone(harness);
    const session = await startSession(maya);

    phone.pushChannel.openNotification(session.id);
    await launchApp(phone);

    await findButton('Call Maya Okafor');
    expect(listTexts(/notification|Maya/)).toEqual(['From your notification', 'Maya Okafor']);
  });

  test('returns to Home from another screen', async () => {
    const { maya, phone } = await openHome(harness);
    await pressButton('Settings');
    phone.appLifecycle.setInForeground(false);
    const session = await startSession(maya);

    phone.pushChannel.openNotification(session.id);
    phone.appLifecycle.setInForeground(true);

    expect(await findButton('Call Maya Okafor')).toBeOnTheScreen();
  });

  test('is reported as stale once its session has ended', async () => {
    const { maya, phone } = await createHelenPhone(harness);
    const session = await startSession(maya);
    await maya.api.endSession(session.id);

    phone.pushChannel.openNotification(session.id);
    await launchApp(phone);

    expect(await screen.findByText(STALE_TEXT)).toBeOnTheScreen();
  });

  test('is not reported as stale from a cache that predates its session', async () => {
    const { maya, phone } = await openHome(harness);
    phone.network.setOnline(false);
    await closeApp();
    const session = await startSession(maya);

    phone.pushChannel.openNotification(session.id);
    await launchApp(phone);

    await screen.findByText(OFFLINE_STRIP_TEXT);
    expect(screen.queryByText(STALE_TEXT)).toBeNull();
  });
});

test('opening the app clears the delivered notifications', async () => {
  const { phone } = await openHome(harness);
  phone.pushChannel.deliveredSessionIds.add(crypto.randomUUID());

  resumeApp(phone);

  await waitFor(() => expect(phone.pushChannel.deliveredSessionIds.size).toBe(0));
});

test('the banner for denied notifications opens the system settings', async () => {
  const { phone } = await openHome(harness, { notificationPermission: 'denied' });

  await pressButton(/^Notifications are off/);

  expect(phone.systemUi.openedUrls).toEqual(['app-settings:']);
});

describe('a push', () => {
  test('reaches a rotated token', async () => {
    const { maya, phone } = await openHome(harness);
    await waitForResponse(phone, 'PUT /me/device-token');

    phone.pushChannel.rotatePushToken();
    await waitForResponse(phone, 'PUT /me/device-token', await phone.pushChannel.getPushToken());
    await startSession(maya);

    expect(await harness.collectPushes(phone)).toHaveLength(1);
  });

  test('reaches a phone that allowed notifications in the system settings', async () => {
    const { maya, phone } = await openHome(harness, { notificationPermission: 'denied' });

    phone.pushChannel.setPermission('granted');
    resumeApp(phone);
    await waitForResponse(phone, 'PUT /me/device-token');
    await startSession(maya);

    expect(await harness.collectPushes(phone)).toHaveLength(1);
  });
});

describe('the Do Not Disturb guide', () => {
  test('is not offered while no friend is mutual', async () => {
    const { helen, maya, phone } = await createHelenPhone(harness);
    await maya.api.removeLink(helen.account.userId);

    await launchApp(phone);

    await screen.findByText('Waiting for them to add you');
    expect(screen.queryByText(OFFER_TEXT)).toBeNull();
  });

  test.each([
    ['opened', /^Use Do Not Disturb/],
    ['dismissed', `Dismiss: ${OFFER_TEXT}`],
  ])('is not offered again once it was %s', async (_description, buttonName) => {
    const { phone } = await openHome(harness);

    await pressButton(buttonName);
    await launchApp(phone);

    await screen.findByText('Maya Okafor');
    expect(screen.queryByText(OFFER_TEXT)).toBeNull();
  });

  test('is offered again after a restart if it was ignored', async () => {
    const { phone } = await openHome(harness);

    await launchApp(phone);

    expect(await screen.findByText(OFFER_TEXT)).toBeOnTheScreen();
  });

  test.each([
    ['ios', /^Sleep Focus/],
    ['android', /^Bedtime mode/],
  ])('has the steps for %s', async (platform, expectedText) => {
    await openHome(harness, { platform });

    await pressButtons('Settings', 'Using Do Not Disturb');

    expect(await screen.findByText(expectedText)).toBeOnTheScreen();
  });

  test('schedules a test notification', async () => {
    const { phone } = await openHome(harness);

    await pressButtons('Settings', 'Using Do Not Disturb', 'Send a silent test');

    expect(await screen.findByText(/^Lock your phone now/)).toBeOnTheScreen();
    expect(phone.pushChannel.testNotifications).toEqual([{ delaySeconds: 10 }]);
  });
});
