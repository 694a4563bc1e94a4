import { screen } from '@testing-library/react-native';

import type { FakePhone } from '../../../dev/fakes/fake-phone';
import { addMutualLinks } from '../../../dev/server/api-user';
import type { AppHarness, PhoneOptions } from './app-harness';
import { waitForResponse } from './phone-requests';
import { closeApp, launchApp } from './rendering';

/** Creates Helen's signed-in phone, whose address book holds Maya, her one mutual member. */
export async function createHelenPhone(harness: AppHarness, options?: PhoneOptions) {
  const helen = await harness.createUser('Helen Brooks');
  const maya = await harness.createUser('Maya Okafor');
  await addMutualLinks(helen, maya);
  const phone = await harness.createPhone({
    account: helen.account,
    contacts: [maya.contact],
    ...options,
  });
  return { helen, maya, phone };
}

/** Launches the app on Helen's phone, and waits until the circle and Maya's name are cached. */
export async function launchSyncedApp(helenPhone: FakePhone) {
  await launchApp(helenPhone);
  await screen.findByText('Maya Okafor');
}

/** Runs `createHelenPhone`, then `launchSyncedApp`. */
export async function openHome(harness: AppHarness, options?: PhoneOptions) {
  const fixture = await createHelenPhone(harness, options);
  await launchSyncedApp(fixture.phone);
  return fixture;
}

/** Creates Helen's and Maya's phones, and registers Maya's push token. Neither app is running. */
export async function createFriendPhones(harness: AppHarness) {
  const { helen, maya, phone: helenPhone } = await createHelenPhone(harness);
  const mayaPhone = await harness.createPhone({ account: maya.account, contacts: [helen.contact] });

  await launchApp(mayaPhone);
  await waitForResponse(mayaPhone, 'PUT /me/device-token');
  await closeApp();
  return { helen, maya, helenPhone, mayaPhone };
}

/** Launches the app as a signed-in user who has answered neither permission prompt. */
export async function openOnboarding(harness: AppHarness) {
  const { account } = await harness.createUser('Helen Brooks');
  const phone = await harness.createPhone({
    account: { ...account, hasCompletedOnboarding: false },
    contactsPermission: 'undetermined',
    notificationPermission: 'undetermined',
  });
  await launchApp(phone);
  return phone;
}
