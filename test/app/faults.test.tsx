import { describe, expect, test } from '@jest/globals';
import { screen, waitFor } from '@testing-library/react-native';

import { setUpAppHarness } from '../support/app/app-harness';
import { createFriendPhones, createHelenPhone, openHome } from '../support/app/phone-fixtures';
import { listRequests, waitForResponse } from '../support/app/phone-requests';
import { closeApp, launchApp } from '../support/app/rendering';
import { pressButton, startFirstSession } from '../support/app/screen-actions';
import { findButton } from '../support/app/screen-queries';
import {
  EMPTY_CIRCLE_TEXT,
  OFFLINE_STRIP_TEXT,
  UNKNOWN_CONTACT_TEXT,
} from '../support/app/screen-texts';
import { getOwnSession, startSession } from '../support/app/test-users';

const END_ROUTE = /^POST \/sessions\/.+\/end$/;
const PORTAL_HTML = '<!doctype html><title>Hotel Wi-Fi</title>';

const harness = setUpAppHarness();

describe('a lost response', () => {
  test('to a start is retried without a second push', async () => {
    const { helenPhone, mayaPhone } = await createFriendPhones(harness);
    const restoreRoute = helenPhone.network.dropResponses('POST /sessions');
    await launchApp(helenPhone);
    await startFirstSession();
    await screen.findByText('You’re up');

    restoreRoute();
    await waitForResponse(helenPhone, 'POST /sessions');

    expect(await harness.collectPushes(mayaPhone)).toHaveLength(1);
  });

  test('to an end does not end the next session', async () => {
    const { helen, phone } = await openHome(harness);
    await startSession(helen);
    const restoreRoute = phone.network.dropResponses(END_ROUTE);
    await pressButton('End now');
    await waitFor(async () => expect(await getOwnSession(helen)).toBeNull());

    await startFirstSession();
    restoreRoute();

    expect(await screen.findByText('You’re up')).toBeOnTheScreen();
    expect(await getOwnSession(helen)).not.toBeNull();
  });

  test('to an add still shows the new link', async () => {
    const { helen, maya, phone } = await openHome(harness);
    await pressButton('Add people');
    await helen.api.removeLink(maya.account.userId);
    phone.network.dropResponses('POST /links');

    await pressButton('Add Maya Okafor');

    expect(await findButton('Maya Okafor, In your circle')).toBeOnTheScreen();
    expect(screen.queryByRole('alert')).toBeNull();
  });
});

test('sends a start that was queued when the app was killed', async () => {
  const { helen, phone } = await openHome(harness);
  const releaseRequests = phone.network.holdRequests('POST /sessions');
  await startFirstSession();
  await waitFor(() => expect(listRequests(phone, 'POST /sessions')).toHaveLength(1));
  await closeApp();
  // A killed process loses its connections, so the held request never reaches the server.
  phone.network.setOnline(false);
  releaseRequests();
  phone.network.setOnline(true);

  await launchApp(phone);

  await screen.findByText('You’re up');
  const [lostRequest] = listRequests(phone, 'POST /sessions');
  const { id, tappedAt } = JSON.parse(lostRequest.body);
  expect(await getOwnSession(helen)).toMatchObject({ id, startedAt: tappedAt });
});

describe.each([200, 401])('a captive portal that answers with status %i', (status) => {
  test('leaves the cached Home on screen', async () => {
    const { phone } = await openHome(harness);
    phone.network.stubResponses(/./, { status, body: PORTAL_HTML });

    await launchApp(phone);

    expect(await screen.findByText(OFFLINE_STRIP_TEXT)).toBeOnTheScreen();
    expect(screen.getByText('Maya Okafor')).toBeOnTheScreen();
  });

  test('only delays a start', async () => {
    const { helen, phone } = await openHome(harness);
    const removePortal = phone.network.stubResponses(/./, { status, body: PORTAL_HTML });
    await startFirstSession();
    await waitFor(() => expect(listRequests(phone, 'POST /sessions')).not.toEqual([]));

    removePortal();

    expect(await screen.findByText('You’re up')).toBeOnTheScreen();
    expect(await getOwnSession(helen)).not.toBeNull();
  });
});

test('rebuilds a local database that the system purged', async () => {
  const { helen, phone } = await openHome(harness);
  await startSession(helen);
  await closeApp();

  await phone.databaseProvider.deleteDatabase();
  await launchApp(phone);

  expect(await screen.findByText('Maya Okafor')).toBeOnTheScreen();
  expect(screen.getByText('You’re up')).toBeOnTheScreen();
});

test('rebuilds a local database that cannot be read', async () => {
  const { phone } = await openHome(harness);
  await closeApp();
  const database = await phone.databaseProvider.openDatabase();

  await database.runTransaction([{ sql: `UPDATE stored_value SET json = '{"members": ['` }]);
  await launchApp(phone);

  expect(await screen.findByText('Maya Okafor')).toBeOnTheScreen();
});

test('does not label a friend as unknown before her number has been matched', async () => {
  const { phone } = await createHelenPhone(harness);
  phone.network.holdRequests('POST /contacts/match');

  await launchApp(phone);

  await screen.findByRole('heading', { name: 'Your circle' });
  expect(screen.queryByText(UNKNOWN_CONTACT_TEXT)).toBeNull();
});

test('does not report a circle as empty before it has been read', async () => {
  const { phone } = await createHelenPhone(harness);
  phone.network.holdRequests('GET /circle');
  await launchApp(phone);

  await startFirstSession();

  await screen.findByText('You’re up');
  expect(screen.queryByText(EMPTY_CIRCLE_TEXT)).toBeNull();
});
