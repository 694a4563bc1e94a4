import { createApiClient } from '@awake-now/mobile/src/api/api-client';
import { MS_PER_DAY } from '@awake-now/protocol';
import { fireEvent, screen } from '@testing-library/react-native';

import type { FakePhone, FakePhoneOptions } from '../../dev/fakes/fake-phone';
import type { AppHarness } from '../support/app/app-harness';
import { launchApp } from '../support/app/rendering';
import { pressButton } from '../support/app/screen-actions';
import type { TestPerson, TestUser } from '../support/app/test-users';

export const EMPTY_CIRCLE_TEXT = 'Your circle is empty — add someone';
export const OFFLINE_ERROR_TEXT = 'You’re offline. Check your connection and try again.';
export const OFFLINE_STRIP_TEXT = 'Offline — status may be stale';
export const UNKNOWN_CONTACT_TEXT = 'Number not in your contacts';
export const WELCOME_TEXT = 'Someone you love might be up too.';

/** Creates Helen's signed-in phone, whose address book holds Maya, her one mutual friend. */
export async function createHelenPhone(harness: AppHarness, options?: Partial<FakePhoneOptions>) {
  const [helen, maya] = await harness.createMutualUsers('Helen Brooks', 'Maya Okafor');
  const phone = await harness.createPhone({
    account: helen.account,
    contacts: [maya.contact],
    ...options,
  });
  return { helen, maya, phone };
}

/** Launches the app on Helen's phone, and waits until the circle and Maya's name are cached. */
export async function openHome(harness: AppHarness, options?: Partial<FakePhoneOptions>) {
  const fixture = await createHelenPhone(harness, options);
  await launchApp(fixture.phone);
  await screen.findByText('Maya Okafor');
  return fixture;
}

/** Creates the person's account, or revokes the auth token of her earlier phone. */
export async function signInOnAnotherPhone(harness: AppHarness, { phoneNumber }: TestPerson) {
  const { configuration, fetch } = await harness.createPhone();
  const api = createApiClient({ apiUrl: configuration.apiUrl, fetch });
  await api.requestCode(phoneNumber);
  const verificationCode = await harness.getLatestCode(phoneNumber);
  return api.verifyCode({ phoneNumber, verificationCode });
}

export function findButton(name: string | RegExp) {
  return screen.findByRole('button', { name });
}

export async function pressButtons(...names: (string | RegExp)[]) {
  for (const name of names) {
    await pressButton(name);
  }
}

/** Fires the event with which the native stack reports its back button or gesture. */
export function navigateBack() {
  const nativeScreens = screen.container.queryAll(({ props }) => 'onDismissed' in props);
  const [topScreen] = nativeScreens.toReversed();
  return fireEvent(topScreen, 'dismissed', { nativeEvent: { dismissCount: 1 } });
}

/** Moves the running app to the background and back. */
export function resumeApp(phone: FakePhone) {
  phone.appLifecycle.setInForeground(false);
  phone.appLifecycle.setInForeground(true);
}

export function listRequests(phone: FakePhone, route: string) {
  return phone.network.requests.filter((request) => request.route === route);
}

export async function listMemberIds(user: TestUser) {
  const { members } = await user.api.getCircle();
  return members.map(({ userId }) => userId);
}

export async function getOwnSession(user: TestUser) {
  return (await user.api.getCircle()).ownSession;
}

/** Advances every clock to the next occurrence of `utcTime`, which is `HH:mm` or `HH:mm:ss`. */
export function advanceToUtcTime(harness: AppHarness, utcTime: string) {
  const elapsedMs = (harness.getTimeMs() - Date.parse(`1970-01-01T${utcTime}Z`)) % MS_PER_DAY;
  return harness.advanceTime(MS_PER_DAY - elapsedMs);
}
