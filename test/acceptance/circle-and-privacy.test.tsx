import { createHash } from 'node:crypto';

import { expect, test } from '@jest/globals';
import { screen, userEvent } from '@testing-library/react-native';

import { setUpAppHarness } from '../support/app/app-harness';
import {
  createFriendPhones,
  createHelenPhone,
  launchSyncedApp,
  openHome,
} from '../support/app/phone-fixtures';
import { waitForResponse } from '../support/app/phone-requests';
import { launchApp } from '../support/app/rendering';
import {
  completeSignIn,
  enterReportNote,
  pressButton,
  pressButtons,
  startFirstSession,
} from '../support/app/screen-actions';
import { findButton, listTexts } from '../support/app/screen-queries';
import { EMPTY_CIRCLE_TEXT, WELCOME_TEXT } from '../support/app/screen-texts';
import { queryServerRows } from '../support/app/server-database';
import { startSession } from '../support/app/test-users';

const harness = setUpAppHarness();

test('check 1: a new user with no matches sees the empty circle with its Add action', async () => {
  const helen = harness.createPerson('Helen Brooks');
  const alison = harness.createPerson('Alison Grant');
  await launchApp(await harness.createPhone({ contacts: [alison.contact] }));

  await completeSignIn(harness, helen.phoneNumber);

  expect(await screen.findByText(EMPTY_CIRCLE_TEXT)).toBeOnTheScreen();
  expect(screen.getByText('Add people')).toBeOnTheScreen();
});

test('check 2: a person who has not added the user back stays under Waiting', async () => {
  const helen = await harness.createUser('Helen Brooks');
  const priya = await harness.createUser('Priya Nair');
  await startSession(priya);
  const phone = await harness.createPhone({ account: helen.account, contacts: [priya.contact] });
  await launchApp(phone);
  await userEvent.press(await screen.findByText('Add people'));

  await pressButton('Add Priya Nair');
  await screen.findByText('Waiting for them to add you');

  // A phone with no cache shows the server's circle, not the app's own record of the new link.
  await launchApp(await harness.createPhone({ account: helen.account, contacts: [priya.contact] }));
  await screen.findByText('Priya Nair');
  expect(listTexts(/Up now|Waiting|Priya|up for/)).toEqual([
    'Waiting for them to add you',
    'Priya Nair',
  ]);
});

test('check 7: a block hides two friends from each other, pushes included', async () => {
  const { helenPhone, mayaPhone } = await createFriendPhones(harness);
  await launchApp(mayaPhone);
  await userEvent.longPress(await findButton('Helen Brooks'));

  await pressButton('Block');
  await screen.findByText('Block Helen Brooks?');
  await pressButton('Block');

  expect(await screen.findByText(EMPTY_CIRCLE_TEXT)).toBeOnTheScreen();
  await launchApp(helenPhone);
  expect(await screen.findByText(EMPTY_CIRCLE_TEXT)).toBeOnTheScreen();
  await startFirstSession();
  await screen.findByText('You’re up');
  expect(await harness.collectPushes(mayaPhone)).toEqual([]);
});

test('check 10: a stored problem report holds only the app details with the note', async () => {
  const { helen, phone } = await createHelenPhone(harness);
  phone.network.failRequests('PUT /me/device-token');
  await launchSyncedApp(phone);
  await enterReportNote('The countdown stopped.');

  await pressButtons('Preview report', 'Send report');
  await screen.findByText('Report sent');

  expect(await queryServerRows(harness, 'SELECT * FROM problem_reports')).toEqual([
    {
      id: expect.any(String),
      user_id: helen.account.userId,
      created_on: expect.any(Date),
      app_version: phone.deviceInfo.appVersion,
      os_version: phone.deviceInfo.osVersion,
      device_model: phone.deviceInfo.deviceModel,
      error_codes: ['network_unreachable'],
      note: 'The countdown stopped.',
    },
  ]);
});

test('check 11: signing in after a two-tap deletion starts with an empty circle', async () => {
  const { helen } = await openHome(harness);
  await pressButton('Settings');

  await pressButtons('Delete account', 'Delete everything');

  expect(await screen.findByText(WELCOME_TEXT)).toBeOnTheScreen();
  await completeSignIn(harness, helen.phoneNumber);
  expect(await screen.findByText(EMPTY_CIRCLE_TEXT)).toBeOnTheScreen();
});

test('check 12: contact sync sends nothing from the address book but hashes', async () => {
  const { account } = await harness.createUser('Helen Brooks');
  const people = [await harness.createUser('Maya Okafor'), harness.createPerson('Alison Grant')];
  const phone = await harness.createPhone({
    account,
    contacts: people.map(({ contact }) => contact),
  });

  await launchApp(phone);
  const matchRequest = await waitForResponse(phone, 'POST /contacts/match');

  const expectedHashes = people.map(({ phoneNumber }) =>
    createHash('sha256').update(account.pepper).update(phoneNumber).digest('hex'),
  );
  expect(JSON.parse(matchRequest.body)).toEqual({ phoneHashes: expectedHashes });
  expect(JSON.stringify(phone.network.requests)).not.toMatch(/Okafor|Alison|202\D*555\D*01/);
});
