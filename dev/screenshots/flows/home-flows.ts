import { signInUser } from '../../server/api-user';
import type { Driver } from '../driver';
import { startSessionEarlier } from '../seed-account';
import { FRIENDS, FRIENDS_NOT_AWAKE, FRIENDS_WITH_LONG_NAMES } from './friends';

export async function captureFriendsAwake(driver: Driver): Promise<void> {
  const { captureState, tapButton } = driver;
  const { user } = await driver.installSignedInApp(FRIENDS);
  await user.api.updateSettings({ defaultDurationMinutes: 60 });
  const releaseRequests = await driver.holdRequests('GET /circle');
  await driver.launchApp();
  await captureState('home-first-load', 'Finding your circle');
  await releaseRequests();
  await captureState('home-do-not-disturb-offer', 'let your circle through');
  await tapButton('Dismiss');
  await captureState('home-friends-up', 'Maya Okafor');

  await startSessionEarlier(user, driver.clock, 17.7);
  await captureState('home-up-with-friends', 'End now');
  await driver.setOnline(false);
  await tapButton('End now');
  await captureState('home-end-not-sent', 'Not sent yet');
}

export async function captureFirstTap(driver: Driver): Promise<void> {
  const { captureState, tapButton } = driver;
  await driver.installSignedInApp(FRIENDS_NOT_AWAKE);
  await driver.launchApp();
  await tapButton('Dismiss');
  await captureState('home-nobody-up', 'Awake Now');
  await tapButton('I’m up');
  await captureState('duration-first-tap', 'Show you’re up for');
  await tapButton('120 minutes');
  await captureState('home-up-alone', 'of 120 minutes');
  await tapButton('End now');
  await driver.findText('always silent').waitFor();

  await driver.setOnline(false);
  await captureState('home-offline', 'Offline —');
  await tapButton('I’m up');
  await captureState('home-start-not-sent', 'Keep the app open');
}

export async function captureNotifications(driver: Driver): Promise<void> {
  const { captureState, page } = driver;
  const { user } = await driver.installSignedInApp({ 'Maya Okafor': 4, ...FRIENDS_NOT_AWAKE });
  const { members } = await user.api.getCircle();
  const sessionId = members.find(({ session }) => session)?.session?.id ?? '';
  await driver.launchApp();
  await driver.tapButton('Dismiss');
  await page.evaluate((id) => window.phone.pushChannel.openNotification(id), sessionId);
  await captureState('home-notification-opened', 'From your notification');
  await page.evaluate(() => window.phone.pushChannel.openNotification(crypto.randomUUID()));
  await captureState('home-notification-stale', 'no longer up');

  await page.evaluate(() => window.phone.pushChannel.setPermission('denied'));
  await driver.launchApp();
  await captureState('home-notifications-denied', 'unless you open the app');
  await page.evaluate(() => window.phone.dialer.setAvailable(false));
  await driver.tapButton('Call Maya');
  await captureState('home-dialer-unavailable', 'The number is');
}

export async function captureMissingContacts(driver: Driver): Promise<void> {
  const { captureState, page } = driver;
  const { contacts } = await driver.installSignedInApp(FRIENDS_NOT_AWAKE);
  await page.evaluate((book) => window.phone.contactsProvider.setContacts(book), contacts.slice(1));
  await driver.launchApp();
  await driver.tapButton('Dismiss');
  await driver.findText('Carmen Ruiz').waitFor();
  await captureState('home-member-not-in-contacts', 'Number not in your contacts');
  await driver.tapButton('Number not in your contacts');
  await captureState('friend-not-in-contacts', 'In your circle');

  await page.evaluate(() => window.phone.contactsProvider.setPermission('denied'));
  await driver.launchApp();
  await captureState('home-contacts-revoked', 'Re-allow contacts');
}

export async function captureFormingCircle(driver: Driver): Promise<void> {
  const { captureState, tapButton } = driver;
  const { contacts } = await driver.installSignedInApp({ 'Alison Grant': 'notOnApp' });
  await driver.launchApp();
  await captureState('home-empty-circle', 'Your circle is empty');
  await tapButton('Add people');
  await tapButton('Invite Alison');
  await driver.findText('Invited').waitFor();
  await Promise.all(contacts.map(({ id }) => signInUser(driver.urls, id)));
  await driver.launchApp();
  await captureState('home-invitee-joined', 'has joined');
  await tapButton('Add Alison');
  await captureState('home-only-waiting', 'Remind');
}

export async function captureFullCircle(driver: Driver): Promise<void> {
  const { contacts } = await driver.installSignedInApp(FRIENDS_WITH_LONG_NAMES);
  const { account } = await signInUser(driver.urls, driver.allocatePhoneNumber());
  contacts.push({ id: 'abi', name: 'Abi Reed', phoneNumbers: [account.phoneNumber] });
  await driver.page.evaluate((book) => window.phone.contactsProvider.setContacts(book), contacts);
  await driver.launchApp();
  await driver.tapButton('Dismiss');
  await driver.captureState('home-long-names', 'Your circle');
  await driver.tapButton('Add people');
  await driver.captureState('add-people-circle-full', 'Circle full');
}

export async function captureUnexpectedError(driver: Driver): Promise<void> {
  await driver.installSignedInApp({});
  await driver.setOnline(false);
  await driver.launchApp();
  await driver.captureState('home-first-load-offline', 'once you’re online');
  await driver.page.evaluate(() => {
    window.phone.databaseProvider.openDatabase = () => Promise.reject(new Error('Disk I/O error'));
  });
  await driver.launchApp();
  await driver.captureState('unexpected-error', 'Something went wrong');
}
