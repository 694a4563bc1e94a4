import type { Driver } from '../driver';
import { FRIENDS } from './friends';

export async function captureAddPeople(driver: Driver): Promise<void> {
  const { captureState, fillField, tapButton } = driver;
  const { contacts } = await driver.installSignedInApp({
    'Anne-Marie Roy': 'onApp',
    'Dee Walker': 'onApp',
    'Maya Okafor': 'mutual',
    'Priya Nair': 'waiting',
    'Alison Grant': 'notOnApp',
    Björn: 'notOnApp',
    'Claire (book club)': 'notOnApp',
    'Élodie Martin': 'notOnApp',
    'Fran Adeyemi': 'notOnApp',
  });
  contacts.push({ id: 'nora', name: 'Nora (London)', phoneNumbers: ['07700 900119'] });
  await driver.page.evaluate((book) => window.phone.contactsProvider.setContacts(book), contacts);
  const releaseRequests = await driver.holdRequests('POST /contacts/match');
  await openAddPeople(driver);
  await captureState('add-people-syncing', 'Checking who’s on the app');
  await releaseRequests();
  await captureState('add-people-list', 'Anne-Marie Roy');

  await fillField('Search contacts', 'zelda');
  await captureState('add-people-no-results', 'Nobody found');
  await fillField('Search contacts', 'nora');
  await captureState('add-people-needs-country-code', 'country code');
  await tapButton('Clear search');
  await driver.setOnline(false);
  await captureState('add-people-offline', 'Connect to see');
  await tapButton('Add Anne-Marie');
  await captureState('add-people-add-failed', 'Check your connection');
  await driver.setOnline(true);
  await tapButton('Dee Walker');
  await captureState('friend-not-added', 'Add to circle');
}

export async function captureContactsAccess(driver: Driver): Promise<void> {
  const { captureState, page } = driver;
  await driver.installSignedInApp({ 'Dee Walker': 'onApp' }, { contactsPermission: 'limited' });
  await openAddPeople(driver);
  await captureState('add-people-limited-access', 'Someone missing?');
  await page.evaluate(() => window.phone.contactsProvider.setContacts([]));
  await captureState('add-people-limited-access-empty', 'No contacts shared');

  await page.evaluate(() => window.phone.contactsProvider.setPermission('granted'));
  await openAddPeople(driver);
  await captureState('add-people-no-contacts', 'No contacts yet');
  await page.evaluate(() => window.phone.contactsProvider.setReadError(new Error('Read failed')));
  await openAddPeople(driver);
  await captureState('add-people-read-failed', 'didn’t load');
  await page.evaluate(() => window.phone.contactsProvider.setPermission('denied'));
  await openAddPeople(driver);
  await captureState('add-people-denied', 'Contacts needed');
}

export async function captureFriendDetail(driver: Driver): Promise<void> {
  const { captureState, launchApp, tapButton } = driver;
  await driver.installSignedInApp(FRIENDS);
  await launchApp();
  await tapButton('Dismiss');
  await tapButton('Maya Okafor');
  await captureState('friend-up', 'up for');
  await tapButton('Remove from circle');
  await captureState('friend-confirm-remove', 'Remove Maya Okafor?');
  await tapButton('Cancel');
  await tapButton('Block');
  await captureState('friend-confirm-block', 'Block Maya Okafor?');

  await launchApp();
  await tapButton('Bea Lindqvist');
  await captureState('friend-not-up', 'In your circle');
  await tapButton('Call Bea');
  await captureState('friend-confirm-call', 'may be asleep');

  await launchApp();
  await tapButton('Priya Nair');
  await driver.findText('Remove from circle').waitFor();
  await captureState('friend-waiting', 'Waiting for them');
}

async function openAddPeople(driver: Driver): Promise<void> {
  await driver.launchApp();
  await driver.tapButton('Add people');
}
