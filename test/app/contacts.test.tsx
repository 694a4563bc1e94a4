import { expect, test } from '@jest/globals';
import { screen, waitFor } from '@testing-library/react-native';

import { setUpAppHarness } from '../support/app/app-harness';
import { createHelenPhone, launchSyncedApp, openHome } from '../support/app/phone-fixtures';
import { launchApp, resumeApp } from '../support/app/rendering';
import { navigateBack, pressButton, pressButtons } from '../support/app/screen-actions';
import { findButton, listTexts } from '../support/app/screen-queries';
import {
  EMPTY_CIRCLE_TEXT,
  OFFLINE_ERROR_TEXT,
  UNKNOWN_CONTACT_TEXT,
} from '../support/app/screen-texts';
import { listMemberIds, startSession } from '../support/app/test-users';

const harness = setUpAppHarness();

/** A resync runs after any sync in progress, so its result marks the end of both. */
async function resyncContacts() {
  await pressButtons('Settings', 'Resync contacts');
  await screen.findByText('Contacts are up to date.');
  await navigateBack();
}

test('Resync finds a contact who joined after the last sync', async () => {
  const { maya, phone } = await createHelenPhone(harness);
  const alison = harness.createPerson('Alison Grant');
  phone.contactsProvider.setContacts([maya.contact, alison.contact]);
  await launchSyncedApp(phone);
  await harness.signInPerson(alison);

  await resyncContacts();

  // Offline, Add people cannot match her again by itself.
  phone.network.setOnline(false);
  await pressButton('Add people');
  expect(await findButton('Add Alison Grant')).toBeOnTheScreen();
});

test('Resync reports that it needs the network', async () => {
  const { phone } = await openHome(harness);
  phone.network.setOnline(false);

  await pressButtons('Settings', 'Resync contacts');

  expect(await screen.findByRole('alert')).toHaveTextContent(OFFLINE_ERROR_TEXT);
});

test('removes the link of a contact whose number has changed', async () => {
  const { helen, maya, phone } = await openHome(harness);

  phone.contactsProvider.setContacts([{ ...maya.contact, phoneNumbers: ['(646) 555-0199'] }]);
  await resyncContacts();

  expect(await screen.findByText(EMPTY_CIRCLE_TEXT)).toBeOnTheScreen();
  expect(await listMemberIds(helen)).toEqual([]);
});

test.each([
  ['a deleted contact', 'granted', ['Alison Grant']],
  ['an empty read', 'granted', []],
  ['a limited read', 'limited', ['Alison Grant']],
])('keeps a friend as an unnamed row after %s', async (_description, permission, names) => {
  const { helen, maya, phone } = await openHome(harness);

  phone.contactsProvider.setPermission(permission);
  phone.contactsProvider.setContacts(names.map((name) => harness.createPerson(name).contact));
  await resyncContacts();

  expect(await screen.findByText(UNKNOWN_CONTACT_TEXT)).toBeOnTheScreen();
  expect(await listMemberIds(helen)).toEqual([maya.account.userId]);
});

test('offers every action but Call for a deleted contact', async () => {
  const { maya, phone } = await openHome(harness);
  await startSession(maya);
  phone.contactsProvider.setContacts([harness.createPerson('Alison Grant').contact]);

  await pressButton(`${UNKNOWN_CONTACT_TEXT}, up for 0 min`);

  await screen.findByRole('heading', { name: UNKNOWN_CONTACT_TEXT });
  expect(listTexts(/^(Call|Remove from circle|Block)$/)).toEqual(['Remove from circle', 'Block']);
});

test('names a friend once the contacts of a new phone arrive', async () => {
  const { maya, phone } = await createHelenPhone(harness, { contacts: [] });
  await launchApp(phone);
  await screen.findByText(UNKNOWN_CONTACT_TEXT);

  phone.contactsProvider.setContacts([maya.contact]);

  expect(await screen.findByText('Maya Okafor')).toBeOnTheScreen();
});

test('replaces the names with "Re-allow contacts" when access is revoked', async () => {
  const { phone } = await openHome(harness);

  phone.contactsProvider.setPermission('denied');
  resumeApp(phone);

  expect(await findButton('Re-allow contacts')).toBeOnTheScreen();
  await waitFor(() => expect(screen.queryByText('Maya Okafor')).toBeNull());
});

test('restores the names when access is allowed again', async () => {
  const { phone } = await createHelenPhone(harness, { contactsPermission: 'denied' });
  await launchApp(phone);
  await pressButton('Re-allow contacts');

  phone.contactsProvider.setPermission('granted');
  resumeApp(phone);

  expect(await screen.findByText('Maya Okafor')).toBeOnTheScreen();
});
