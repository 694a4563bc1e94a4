import { LIMITS, MS_PER_MINUTE } from '@awake-now/protocol';
import { describe, expect, test } from '@jest/globals';
import { screen, userEvent, waitFor } from '@testing-library/react-native';

import { setUpAppHarness } from '../support/app/app-harness';
import { openHome } from '../support/app/phone-fixtures';
import { launchApp } from '../support/app/rendering';
import { navigateBack, pasteText, pressButton, pressButtons } from '../support/app/screen-actions';
import { findButton, listTexts } from '../support/app/screen-queries';
import { EMPTY_CIRCLE_TEXT, OFFLINE_ERROR_TEXT } from '../support/app/screen-texts';
import { listMemberIds, startSession } from '../support/app/test-users';

const harness = setUpAppHarness();

/** Opens Add people with one contact, who does not use the app, and invites her. */
async function inviteAlison() {
  const helen = await harness.createUser('Helen Brooks');
  const alison = harness.createPerson('Alison Grant');
  const phone = await harness.createPhone({ account: helen.account, contacts: [alison.contact] });
  await launchApp(phone);
  await userEvent.press(await screen.findByText('Add people'));
  await screen.findByText('Not on the app');
  await pressButton('Invite Alison Grant');
  await screen.findByText('Invited');
  return { helen, alison, phone };
}

/** Opens Home with Priya, who uses the app, in the address book but not in the circle. */
async function openHomeWithPriya() {
  const { helen, maya, phone } = await openHome(harness);
  const priya = await harness.createUser('Priya Nair');
  phone.contactsProvider.setContacts([maya.contact, priya.contact]);
  return { helen, priya, phone };
}

describe('Friend detail', () => {
  test.each(['press', 'longPress'])('opens with a %s on a row', async (gesture) => {
    await openHome(harness);

    await userEvent[gesture](await findButton('Maya Okafor'));

    expect(await screen.findByRole('heading', { name: 'Maya Okafor' })).toBeOnTheScreen();
  });

  test('asks before it calls a friend who is not up', async () => {
    const { phone } = await openHome(harness);

    await pressButtons('Maya Okafor', 'Call Maya Okafor');

    expect(await screen.findByText('Maya Okafor may be asleep')).toBeOnTheScreen();
    expect(phone.dialer.dialedNumbers).toEqual([]);
  });

  test('calls a friend who is not up after the confirmation', async () => {
    const { maya, phone } = await openHome(harness);

    await pressButtons('Maya Okafor', 'Call Maya Okafor', 'Call anyway');

    expect(phone.dialer.dialedNumbers).toEqual([maya.phoneNumber]);
  });

  test('shows the number when the dialer does not open', async () => {
    const { maya, phone } = await openHome(harness);
    phone.dialer.setAvailable(false);
    await startSession(maya);

    await pressButtons(/^Maya Okafor, up for/, 'Call Maya Okafor');

    expect(await screen.findByText(/^The number is/)).toHaveTextContent(
      maya.phoneNumber.slice(-4),
      { exact: false },
    );
  });

  test('removes a friend from the circle', async () => {
    const { helen } = await openHome(harness);

    await pressButtons('Maya Okafor', 'Remove from circle', 'Remove');

    expect(await screen.findByText(EMPTY_CIRCLE_TEXT)).toBeOnTheScreen();
    expect(await listMemberIds(helen)).toEqual([]);
  });

  test('reports a block that could not be sent', async () => {
    const { phone } = await openHome(harness);
    phone.network.setOnline(false);

    await pressButtons('Maya Okafor', 'Block', 'Block');

    expect(await screen.findByRole('alert')).toHaveTextContent(OFFLINE_ERROR_TEXT);
  });

  test('blocks a contact who is not in the circle', async () => {
    const { helen, priya } = await openHomeWithPriya();

    await pressButtons('Add people', /^Priya Nair/, 'Block', 'Block');

    expect(await findButton('Priya Nair, Blocked')).toBeOnTheScreen();
    expect(await helen.api.listBlocks()).toMatchObject([{ userId: priya.account.userId }]);
  });
});

describe('the Blocked list', () => {
  test('unblocks a person without restoring the link', async () => {
    const { helen, maya } = await openHome(harness);
    await helen.api.blockUser(maya.account.userId);

    await pressButtons('Settings', 'Blocked', 'Unblock Maya Okafor');

    expect(await screen.findByText('Nobody is blocked')).toBeOnTheScreen();
    expect(await helen.api.listBlocks()).toEqual([]);
    expect(await listMemberIds(helen)).toEqual([]);
  });

  test('loads on a retry', async () => {
    const { phone } = await openHome(harness);
    const restoreRoute = phone.network.failRequests('GET /blocks');
    await pressButtons('Settings', 'Blocked');
    await screen.findByText('This list didn’t load');
    restoreRoute();

    await pressButton('Try again');

    expect(await screen.findByText('Nobody is blocked')).toBeOnTheScreen();
  });
});

describe('Add people', () => {
  test('completes a mutual link, which Home shows after going back', async () => {
    const { helen, priya } = await openHomeWithPriya();
    await priya.api.addLink(helen.phoneHash);
    await startSession(priya);

    await pressButtons('Add people', 'Add Priya Nair');
    await navigateBack();

    expect(await findButton('Call Priya Nair')).toBeOnTheScreen();
  });

  test('disables Add in a full circle', async () => {
    const { helen } = await openHomeWithPriya();
    const otherUsers = await Promise.all(
      Array.from({ length: LIMITS.maxLinkCount - 1 }, () => harness.createUser('Ruth Adler')),
    );
    await Promise.all(otherUsers.map(({ phoneHash }) => helen.api.addLink(phoneHash)));

    await pressButton('Add people');

    expect(await screen.findByText('Circle full')).toBeOnTheScreen();
    expect(await findButton('Add Priya Nair')).toBeDisabled();
  });

  test('finds a contact who joins while the screen is open', async () => {
    const { alison } = await inviteAlison();

    await harness.signInPerson(alison);
    await harness.advanceTime(MS_PER_MINUTE);

    expect(await findButton('Add Alison Grant')).toBeOnTheScreen();
  });

  test('finds a name regardless of accents or case', async () => {
    const { maya, phone } = await openHome(harness);
    phone.contactsProvider.setContacts([maya.contact, harness.createPerson('Zoë Marín').contact]);
    await pressButton('Add people');

    await pasteText('Search contacts', 'ZOE marin');

    await waitFor(() => expect(listTexts(/Maya|Zoë/)).toEqual(['Zoë Marín']));
  });
});

describe('forming a circle', () => {
  test('Invite shares a link without a name', async () => {
    const { phone } = await inviteAlison();

    expect(phone.systemUi.sharedTexts).toEqual([
      expect.stringContaining(phone.configuration.inviteUrl),
    ]);
    expect(phone.systemUi.sharedTexts[0]).not.toMatch(/Helen|Alison/);
  });

  test('Home offers to add an invited contact who has joined', async () => {
    const { helen, alison, phone } = await inviteAlison();
    const { account } = await harness.signInPerson(alison);

    await launchApp(phone);
    await screen.findByText('Alison Grant has joined');
    await pressButton('Add Alison Grant');

    expect(await screen.findByText('Waiting for them to add you')).toBeOnTheScreen();
    expect(await listMemberIds(helen)).toEqual([account.userId]);
  });

  test('Remind shares a request to add the user back', async () => {
    const { helen, priya, phone } = await openHomeWithPriya();
    await helen.api.addLink(priya.phoneHash);

    await pressButton('Remind Priya Nair');

    expect(phone.systemUi.sharedTexts).toEqual([expect.stringContaining('add me back')]);
  });
});
