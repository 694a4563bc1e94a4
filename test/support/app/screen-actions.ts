import { fireEvent, screen, userEvent } from '@testing-library/react-native';
import { Platform } from 'react-native';

import type { AppHarness } from './app-harness';
import { CONTACTS_PERMISSION_TEXT, NOTIFICATION_PERMISSION_TEXT } from './screen-texts';

export async function pressButton(name: string | RegExp) {
  await userEvent.press(await screen.findByRole('button', { name, disabled: false }));
}

export async function pressButtons(...names: (string | RegExp)[]) {
  for (const name of names) {
    await pressButton(name);
  }
}

export async function pasteText(fieldLabel: string, text: string) {
  await userEvent.paste(await screen.findByLabelText(fieldLabel), text);
}

/** Fires the event with which the native stack reports its back button or gesture. */
export async function navigateBack() {
  const topScreen = screen.container.queryAll(({ props }) => 'onDismissed' in props).at(-1);
  if (!topScreen) {
    throw new Error('No native stack screen is rendered');
  }
  await fireEvent(topScreen, 'dismissed', { nativeEvent: { dismissCount: 1 } });
}

export async function submitPhoneNumber(input: string) {
  await pasteText('Mobile number', input);
  await pressButton('Send code');
}

/** Navigates from Welcome to the code screen. */
export async function requestCode(phoneNumber: string) {
  await pressButton('Continue');
  await submitPhoneNumber(phoneNumber);
  await screen.findByText('Enter your code');
}

/** Navigates from Welcome to Home, and grants both permissions. */
export async function completeSignIn(harness: AppHarness, phoneNumber: string) {
  await requestCode(phoneNumber);
  await pasteText('6-digit code', await harness.getLatestCode(phoneNumber));
  for (const title of [CONTACTS_PERMISSION_TEXT, NOTIFICATION_PERMISSION_TEXT]) {
    await screen.findByText(title);
    await pressButton(Platform.OS === 'ios' ? 'Continue' : 'Allow');
  }
}

/** Taps "I'm up" as a user who has no default duration yet, and chooses 30 minutes. */
export function startFirstSession() {
  return pressButtons('I’m up', '30 minutes');
}

export async function toggleQuietHours() {
  await userEvent.press(await screen.findByRole('switch', { name: 'Quiet hours' }));
}

/** Navigates from Home to the problem report, and enters `note`. */
export async function enterReportNote(note: string) {
  await pressButtons('Settings', 'Report a problem');
  await pasteText('Your note', note);
}
