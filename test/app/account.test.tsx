import { setImmediate } from 'node:timers/promises';

import { describe, expect, jest, test } from '@jest/globals';
import { screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';

import { setUpAppHarness } from '../support/app/app-harness';
import { createHelenPhone, openHome } from '../support/app/phone-fixtures';
import { listRequests } from '../support/app/phone-requests';
import { launchApp } from '../support/app/rendering';
import { completeSignIn, pressButton, pressButtons } from '../support/app/screen-actions';
import { OFFLINE_ERROR_TEXT, WELCOME_TEXT } from '../support/app/screen-texts';

const DELETED_TEXT = 'Your account is deleted';
const REVOKED_TEXT = 'You’ve been signed out';
/** Held, so that the deletion is the only request that can find the auth token invalid. */
const NON_DELETION_ROUTES = /^(GET|PUT|POST|PATCH) /;

const harness = setUpAppHarness();

/** Returns the keys in secure storage and the tables in the local database. */
async function listStorageKeys(phone) {
  const database = await phone.databaseProvider.openDatabase();
  const tables = await database.queryRows('SELECT name FROM sqlite_schema');
  return [...phone.secureStorage.items.keys(), ...tables.map(({ name }) => name)];
}

test.each([
  ['Sign out', 'Sign out'],
  ['Delete account', 'Delete everything'],
])('%s wipes the phone', async (rowLabel, confirmLabel) => {
  const { phone } = await openHome(harness);

  await pressButtons('Settings', rowLabel, confirmLabel);

  await screen.findByText(WELCOME_TEXT);
  expect(await listStorageKeys(phone)).toEqual([]);
});

test('a sign-out that could not be sent wipes nothing', async () => {
  const { phone } = await openHome(harness);
  phone.network.setOnline(false);

  await pressButtons('Settings', 'Sign out', 'Sign out');

  expect(await screen.findByRole('alert')).toHaveTextContent(OFFLINE_ERROR_TEXT);
  expect(await listStorageKeys(phone)).toEqual(
    expect.arrayContaining(['account', 'contact_cache']),
  );
});

describe('a sync whose read of the address book ends late', () => {
  async function launchWithPendingRead() {
    const { maya, phone } = await createHelenPhone(harness);
    let resolveRead;
    const pendingRead = new Promise((resolve) => {
      resolveRead = resolve;
    });
    jest.spyOn(phone.contactsProvider, 'readContacts').mockReturnValue(pendingRead);
    await launchApp(phone);
    await pressButton('Settings');

    /** Up to its first request, a sync on the fakes runs in microtasks alone. */
    function completeRead() {
      resolveRead([maya.contact]);
      return setImmediate();
    }
    return { phone, completeRead };
  }

  test('continues while the user is signed in', async () => {
    const { phone, completeRead } = await launchWithPendingRead();

    await completeRead();

    expect(listRequests(phone, 'POST /contacts/match')).toHaveLength(1);
  });

  test('writes nothing back after a sign-out', async () => {
    const { phone, completeRead } = await launchWithPendingRead();
    await pressButtons('Sign out', 'Sign out');
    await screen.findByText(WELCOME_TEXT);

    await completeRead();

    expect(listRequests(phone, 'POST /contacts/match')).toEqual([]);
    expect(await listStorageKeys(phone)).toEqual([]);
  });
});

test('the circle is restored on the next sign-in', async () => {
  const { helen } = await openHome(harness);
  await pressButtons('Settings', 'Sign out', 'Sign out');

  await completeSignIn(harness, helen.phoneNumber);

  expect(await screen.findByText('Maya Okafor')).toBeOnTheScreen();
});

describe('a sign-in on another phone', () => {
  test('is explained on this one', async () => {
    const { helen } = await openHome(harness);

    await harness.signInPerson(helen);

    expect(await screen.findByText(REVOKED_TEXT)).toBeOnTheScreen();
  });

  test('wipes this one', async () => {
    const { helen, phone } = await openHome(harness);

    await harness.signInPerson(helen);

    await screen.findByText(WELCOME_TEXT);
    expect(await listStorageKeys(phone)).toEqual([]);
  });
});

test('a retry completes a deletion whose response was lost', async () => {
  const { phone } = await createHelenPhone(harness);
  phone.network.holdRequests(NON_DELETION_ROUTES);
  const restoreRoute = phone.network.dropResponses('DELETE /me');
  await launchApp(phone);
  await pressButtons('Settings', 'Delete account', 'Delete everything');
  await screen.findByText(OFFLINE_ERROR_TEXT);
  restoreRoute();

  await pressButton('Delete everything');

  expect(await screen.findByText(DELETED_TEXT)).toBeOnTheScreen();
});

test('does not report a deletion that the server refused', async () => {
  const announcementSpy = jest.spyOn(AccessibilityInfo, 'announceForAccessibility').mockClear();
  const { helen, phone } = await createHelenPhone(harness);
  phone.network.holdRequests(NON_DELETION_ROUTES);
  await harness.signInPerson(helen);
  await launchApp(phone);

  await pressButtons('Settings', 'Delete account', 'Delete everything');

  expect(await screen.findByText(REVOKED_TEXT)).toBeOnTheScreen();
  expect(announcementSpy).not.toHaveBeenCalledWith(expect.stringContaining(DELETED_TEXT));
});
