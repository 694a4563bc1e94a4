import { MS_PER_HOUR, MS_PER_MINUTE, MS_PER_SECOND } from '@awake-now/protocol';
import { describe, expect, test } from '@jest/globals';
import { screen, waitFor } from '@testing-library/react-native';

import { setUpAppHarness } from '../support/app/app-harness';
import { createHelenPhone, launchSyncedApp, openHome } from '../support/app/phone-fixtures';
import { listRequests } from '../support/app/phone-requests';
import { closeApp, launchApp } from '../support/app/rendering';
import { pressButton, startFirstSession } from '../support/app/screen-actions';
import { findButton, listTexts } from '../support/app/screen-queries';
import { OFFLINE_STRIP_TEXT } from '../support/app/screen-texts';
import { getOwnSession, startSession } from '../support/app/test-users';

const harness = setUpAppHarness();

/** Taps "I'm up" for 30 minutes while offline, then closes the app. */
async function queueStart(phone) {
  phone.network.setOnline(false);
  await startFirstSession();
  await screen.findByText('Not sent yet');
  await closeApp();
}

/** Returns an offline phone whose cache holds Maya's session of 03:10 to 03:40. */
async function cacheFriendSession() {
  const { maya, phone } = await openHome(harness);
  await harness.advanceToUtcTime('03:10');
  await startSession(maya);
  await findButton('Call Maya Okafor');
  await closeApp();
  phone.network.setOnline(false);
  return { maya, phone };
}

describe('a cached session that ends at 03:40', () => {
  test.each([
    ['03:35', ['Maya Okafor', 'up for 25 min']],
    ['03:41', ['Maya Okafor']],
  ])('is shown at %s as %j', async (utcTime, expectedTexts) => {
    const { phone } = await cacheFriendSession();
    await harness.advanceToUtcTime(utcTime);

    await launchApp(phone);

    await screen.findByText(OFFLINE_STRIP_TEXT);
    expect(listTexts(/Maya|up for/)).toEqual(expectedTexts);
  });

  test('can be called offline', async () => {
    const { maya, phone } = await cacheFriendSession();
    await launchApp(phone);

    await pressButton('Call Maya Okafor');

    expect(phone.dialer.dialedNumbers).toEqual([maya.phoneNumber]);
  });
});

test('reconnecting replaces the offline strip with the current circle', async () => {
  const { maya, phone } = await openHome(harness);
  phone.network.setOnline(false);
  await screen.findByText(OFFLINE_STRIP_TEXT);
  await startSession(maya);

  phone.network.setOnline(true);

  expect(await findButton('Call Maya Okafor')).toBeOnTheScreen();
  expect(screen.queryByText(OFFLINE_STRIP_TEXT)).toBeNull();
});

describe('a queued start', () => {
  test('keeps its end time across a restart', async () => {
    const { helen, phone } = await openHome(harness);
    await harness.advanceToUtcTime('03:10:15');
    await queueStart(phone);
    await harness.advanceToUtcTime('03:38');

    phone.network.setOnline(true);
    await launchApp(phone);

    await screen.findByText('You’re up');
    expect((await getOwnSession(helen)).endsAt).toContain('T03:40');
  });

  test('is dropped once its duration has elapsed', async () => {
    const { phone } = await openHome(harness);
    await queueStart(phone);
    await harness.advanceTime(31 * MS_PER_MINUTE);

    phone.network.setOnline(true);
    await launchApp(phone);

    // Pending actions are sent in order, so a later start shows that the queue was processed.
    await pressButton('I’m up');
    await screen.findByText('You’re up');
    expect(listRequests(phone, 'POST /sessions')).toHaveLength(1);
  });

  test('is cancelled by "End now"', async () => {
    const { phone } = await openHome(harness);
    await queueStart(phone);
    await launchApp(phone);

    await pressButton('End now');
    phone.network.setOnline(true);

    await screen.findByText('Your signal is always silent.');
    expect(listRequests(phone, 'POST /sessions')).toEqual([]);
  });
});

test('a queued end survives a restart', async () => {
  const { helen, phone } = await openHome(harness);
  await startSession(helen);
  await screen.findByText('You’re up');
  phone.network.setOnline(false);
  await pressButton('End now');
  await screen.findByText(/friends may still see you as up/);
  await closeApp();

  phone.network.setOnline(true);
  await launchApp(phone);

  await waitFor(async () => expect(await getOwnSession(helen)).toBeNull());
});

describe.each([-3, 3])('on a phone whose clock is off by %i hours', (offsetHours) => {
  async function launchWithClockOffset() {
    const fixture = await createHelenPhone(harness);
    fixture.phone.clock.setOffsetMs(offsetHours * MS_PER_HOUR);
    await launchSyncedApp(fixture.phone);
    return fixture;
  }

  test('the countdown follows the server after an offline restart', async () => {
    const { helen, phone } = await launchWithClockOffset();
    await startSession(helen);
    await screen.findByText('You’re up');
    phone.network.setOnline(false);
    await harness.advanceTime(10 * MS_PER_MINUTE + 10 * MS_PER_SECOND);

    await launchApp(phone);

    expect(await screen.findByRole('timer')).toHaveTextContent(/19:\d\d/);
  });

  test('a queued start begins at the time of the tap', async () => {
    const { helen, phone } = await launchWithClockOffset();
    await harness.advanceToUtcTime('03:10:15');
    await queueStart(phone);
    await harness.advanceToUtcTime('03:20');

    phone.network.setOnline(true);
    await launchApp(phone);

    await screen.findByText('You’re up');
    expect((await getOwnSession(helen)).startedAt).toContain('T03:10');
  });
});
