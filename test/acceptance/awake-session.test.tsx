import { ANDROID_CHANNEL_ID, MS_PER_MINUTE } from '@awake-now/protocol';
import { expect, test } from '@jest/globals';
import { screen } from '@testing-library/react-native';

import type { FakePhone } from '../../dev/fakes/fake-phone';
import { addMutualLinks } from '../../dev/server/api-user';
import { setUpAppHarness } from '../support/app/app-harness';
import { createFriendPhones } from '../support/app/phone-fixtures';
import { waitForResponse } from '../support/app/phone-requests';
import { launchApp } from '../support/app/rendering';
import { pressButton, startFirstSession, toggleQuietHours } from '../support/app/screen-actions';
import { findButton, listTexts } from '../support/app/screen-queries';
import { getOwnSession, startSession } from '../support/app/test-users';

/** Tokyo is UTC+9 all year. */
const TOKYO_3_AM_UTC_TIME = '18:00';
const TOKYO_5_AM_UTC_TIME = '20:00';

const harness = setUpAppHarness();

async function startSessionOnPhone(phone: FakePhone) {
  await launchApp(phone);
  await startFirstSession();
  await screen.findByText('You’re up');
}

/** Enables quiet hours of 01:00–05:00 in Tokyo. */
async function enableTokyoQuietHours(phone: FakePhone) {
  phone.deviceInfo.setTimeZone('Asia/Tokyo');
  await launchApp(phone);
  await waitForResponse(phone, 'PATCH /me/settings', 'Asia/Tokyo');
  await pressButton('Settings');
  await toggleQuietHours();
  await findButton('Start, 1:00 AM');
  await findButton('End, 5:00 AM');
  await waitForResponse(phone, 'PATCH /me/settings', 'quietHours');
}

test('check 3: a friend whose app is closed gets one silent notification', async () => {
  const { helen, helenPhone, mayaPhone } = await createFriendPhones(harness);

  await startSessionOnPhone(helenPhone);
  const pushes = await harness.collectPushes(mayaPhone);

  const sessionId = (await getOwnSession(helen)).id;
  const title = 'A friend is up';
  const expectedPayloads = {
    ios: {
      aps: { alert: { title }, 'interruption-level': 'passive', 'thread-id': 'awake' },
      body: { session_id: sessionId },
    },
    android: {
      token: await mayaPhone.pushChannel.getPushToken(),
      notification: { title },
      data: { session_id: sessionId },
      android: expect.objectContaining({
        notification: { channel_id: ANDROID_CHANNEL_ID, tag: sessionId, visibility: 'PUBLIC' },
      }),
    },
  };
  expect(pushes.map(({ payload }) => payload)).toEqual([
    expectedPayloads[mayaPhone.deviceInfo.platform],
  ]);
});

test('check 4: a friend who is up is at the top of Home, with a Call button', async () => {
  const { helen, maya, helenPhone, mayaPhone } = await createFriendPhones(harness);
  const bea = await harness.createUser('Bea Lindqvist');
  await addMutualLinks(maya, bea);
  mayaPhone.contactsProvider.setContacts([bea.contact, helen.contact]);
  await startSessionOnPhone(helenPhone);

  await launchApp(mayaPhone);

  expect(await findButton('Call Helen Brooks')).toBeOnTheScreen();
  await screen.findByText('Bea Lindqvist');
  expect(listTexts(/Helen|Bea|up for/)).toEqual(['Helen Brooks', 'up for 0 min', 'Bea Lindqvist']);
});

test('check 5: a session is over on both phones after its 30 minutes', async () => {
  const { helenPhone, mayaPhone } = await createFriendPhones(harness);
  await startSessionOnPhone(helenPhone);
  await launchApp(mayaPhone);
  await findButton('Call Helen Brooks');

  await harness.advanceTime(30 * MS_PER_MINUTE);

  await screen.findByRole('heading', { name: 'Your circle' });
  expect(listTexts(/Up now|Helen|up for|^Call$/)).toEqual(['Helen Brooks']);
  await launchApp(helenPhone);
  expect(await findButton('I’m up')).toBeOnTheScreen();
});

test('check 6: a friend gets no push during her quiet hours', async () => {
  const { helenPhone, mayaPhone } = await createFriendPhones(harness);
  await enableTokyoQuietHours(mayaPhone);
  await harness.advanceToUtcTime(TOKYO_3_AM_UTC_TIME);

  await startSessionOnPhone(helenPhone);

  expect(await harness.collectPushes(mayaPhone)).toEqual([]);
});

test('a friend gets a push once her quiet hours are over', async () => {
  const { helenPhone, mayaPhone } = await createFriendPhones(harness);
  await enableTokyoQuietHours(mayaPhone);
  await harness.advanceToUtcTime(TOKYO_5_AM_UTC_TIME);

  await startSessionOnPhone(helenPhone);

  expect(await harness.collectPushes(mayaPhone)).toHaveLength(1);
});

test('check 8: Call opens the dialer with the number from the address book', async () => {
  const { helen, mayaPhone } = await createFriendPhones(harness);
  await startSession(helen);
  await launchApp(mayaPhone);

  await pressButton('Call Helen Brooks');

  expect(mayaPhone.dialer.dialedNumbers).toEqual([helen.phoneNumber]);
});

test('check 9: a tap in airplane mode reaches friends after reconnecting', async () => {
  const { helenPhone, mayaPhone } = await createFriendPhones(harness);
  await launchApp(helenPhone);
  await screen.findByText('Maya Okafor');
  helenPhone.network.setOnline(false);
  await startFirstSession();
  await screen.findByText('Offline — status may be stale');
  await screen.findByText('Not sent yet');

  await harness.advanceTime(10 * MS_PER_MINUTE);
  helenPhone.network.setOnline(true);

  expect(await screen.findByText('You’re up')).toBeOnTheScreen();
  await launchApp(mayaPhone);
  expect(await screen.findByText('up for 10 min')).toBeOnTheScreen();
});
