import { createApiClient } from '@awake-now/mobile/src/api/api-client';

import { getLatestCode, signInUser } from '../../server/api-user';
import { createControlClient } from '../../server/control-client';
import type { Driver } from '../driver';

export async function capturePhoneSignIn(driver: Driver): Promise<void> {
  const { captureState, fillField, tapButton } = driver;
  await driver.installApp({ region: 'GB' });
  await driver.launchApp();
  await captureState('welcome', 'Someone you love');
  await tapButton('Continue');
  await captureState('sign-in-empty', 'What’s your number?');

  await tapButton('United Kingdom');
  await captureState('sign-in-countries', 'United Kingdom');
  await fillField('Search countries', 'zzz');
  await captureState('sign-in-countries-no-results', 'No country found');
  await fillField('Search countries', 'united');
  await captureState('sign-in-countries-search', 'United Kingdom');
  await tapButton('United Kingdom');

  await fillField('Mobile number', '07700 9');
  await tapButton('Send code');
  await captureState('sign-in-invalid-number', 'doesn’t look right');
  await fillField('Mobile number', '07700 900123');
  await driver.setOnline(false);
  await tapButton('Send code');
  await captureState('sign-in-offline', 'You’re offline');
  await driver.setOnline(true);

  await tapButton('Send code');
  await tapButton('Change number');
  await tapButton('Send code');
  await captureState('sign-in-too-many-requests', 'Try again in');

  await driver.holdRequests('POST /auth/request-code');
  await tapButton('Send code');
  await captureState('sign-in-sending', 'Sending');
  await captureState('sign-in-slow', 'longer than usual');
}

export async function captureCodeErrors(driver: Driver): Promise<void> {
  const { captureState, fillField, tapButton } = driver;
  await openCodeScreen(driver, '+447700900124');
  await captureState('code-empty', 'Enter your code');
  await tapButton('No code?');
  await captureState('code-help', 'No code yet?');
  await tapButton('Close');

  await driver.setOnline(false);
  await fillField('6-digit code', '482913');
  await captureState('code-offline', 'You’re offline');
  await driver.setOnline(true);
  await tapButton('Try again');
  await captureState('code-invalid', '2 tries left');
  await fillField('6-digit code', '482914');
  await driver.findText('1 try left').waitFor();
  await fillField('6-digit code', '482915');
  await captureState('code-lockout', 'You can ask for a new one in');
}

export async function captureSlowCode(driver: Driver): Promise<void> {
  const verificationCode = await openCodeScreen(driver, '+447700900125');
  const releaseRequests = await driver.holdRequests('POST /auth/verify');
  await driver.fillField('6-digit code', verificationCode);
  await driver.captureState('code-verifying', 'Checking your code');
  await driver.captureState('code-slow', 'longer than usual');

  // The server answers a used code as it does an expired one.
  const api = createApiClient({ apiUrl: driver.urls.apiUrl, fetch });
  await api.verifyCode({ phoneNumber: '+447700900125', verificationCode });
  await releaseRequests();
  await driver.captureState('code-expired', 'has expired');
}

export async function capturePermissions(driver: Driver): Promise<void> {
  const { captureState, tapButton } = driver;
  await driver.fillField('6-digit code', await openCodeScreen(driver, '+447700900126'));
  await captureState('permission-contacts', 'Find your people');
  await driver.page.evaluate(() => window.phone.contactsProvider.setPromptAnswer('denied'));
  await tapButton('Continue');
  await captureState('permission-contacts-denied', 'Contacts needed');
  await tapButton('Continue without');
  await captureState('permission-notifications', 'It never wakes you');

  await signInUser(driver.urls, '+447700900126');
  await captureState('welcome-signed-out-elsewhere', 'You’ve been signed out');
}

/** Returns the code that the server sent. */
async function openCodeScreen(driver: Driver, phoneNumber: string): Promise<string> {
  await driver.installApp({ region: 'GB' });
  await driver.launchApp();
  await driver.tapButton('Continue');
  await driver.fillField('Mobile number', phoneNumber);
  await driver.tapButton('Send code');
  await driver.findText('Enter your code').waitFor();
  return getLatestCode(createControlClient(driver.urls.controlUrl), phoneNumber);
}
