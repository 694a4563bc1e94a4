import { createHash } from 'node:crypto';

import { expect, test } from '@jest/globals';
import { screen, userEvent } from '@testing-library/react-native';

import { setUpAppHarness } from '../support/app/app-harness';
import { createFriendPhones } from '../support/app/friend-phones';
import { launchApp } from '../support/app/rendering';
import {
  completeSignIn,
  listTexts,
  pasteText,
  pressButton,
  startFirstSession,
  waitForResponse,
} from '../support/app/screen-actions';
import { startSession } from '../support/app/test-users';

const EMPTY_CIRCLE_TEXT = 'Your circle is empty — add someone';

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
  await userEvent.longPress(await screen.findByRole('button', { name: 'Helen Brooks' }));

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

test('check 10: a problem report holds only the app details and the note', async () => {
  const { helenPhone } = await createFriendPhones(harness);
  helenPhone.network.failRequests('PUT /me/device-token');
  await launchApp(helenPhone);
  await screen.findByText('Maya Okafor');
  await pressButton('Settings');
  await pressButton('Report a problem');
  await pasteText('Your note', 'The countdown stopped.');
  await pressButton('Preview report');

  await pressButton('Send report');
  await screen.findByText('Report sent');

  const { appVersion, osVersion, deviceModel } = helenPhone.deviceInfo;
  const request = await waitForResponse(helenPhone, 'POST /problem-reports');
  expect(JSON.parse(request.body ?? '')).toEqual({
    id: expect.any(String),
    appVersion,
    osVersion,
    deviceModel,
    errorCodes: ['network_unreachable'],
    note: 'The countdown stopped.',
  });
});

test('check 11: signing in after a two-tap deletion starts with an empty circle', async () => {
  const { helen, helenPhone } = await createFriendPhones(harness);
  await launchApp(helenPhone);
  await screen.findByText('Maya Okafor');
  await pressButton('Settings');

  await pressButton('Delete account');
  await pressButton('Delete everything');

  expect(await screen.findByText('Someone you love might be up too.')).toBeOnTheScreen();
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
  expect(JSON.parse(matchRequest.body ?? '')).toEqual({ phoneHashes: expectedHashes });
  expect(JSON.stringify(phone.network.requests)).not.toMatch(/Okafor|Alison|202\D*555\D*01/);
});
