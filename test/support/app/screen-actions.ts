import { screen, userEvent, waitFor } from '@testing-library/react-native';
import { Platform, StyleSheet } from 'react-native';
import type { TestInstance } from 'test-renderer';

import type { FakePhone } from '../../../dev/fakes/fake-phone';
import type { AppHarness } from './app-harness';

export async function pressButton(name: string | RegExp) {
  await userEvent.press(await screen.findByRole('button', { name, disabled: false }));
}

export async function pasteText(fieldLabel: string, text: string) {
  await userEvent.paste(await screen.findByLabelText(fieldLabel), text);
}

/** Goes from Welcome to the code screen. */
export async function requestCode(phoneNumber: string) {
  await pressButton('Continue');
  await pasteText('Mobile number', phoneNumber);
  await pressButton('Send code');
  await screen.findByText('Enter your code');
}

/** Goes from Welcome to Home, and grants both permissions. */
export async function completeSignIn(harness: AppHarness, phoneNumber: string) {
  await requestCode(phoneNumber);
  await pasteText('6-digit code', await harness.getLatestCode(phoneNumber));
  for (const title of ['Find your people', 'It never wakes you']) {
    await screen.findByText(title);
    await pressButton(Platform.OS === 'ios' ? 'Continue' : 'Allow');
  }
}

/** Taps "I'm up" as a user who has no default duration yet, and chooses 30 minutes. */
export async function startFirstSession() {
  await pressButton('I’m up');
  await pressButton('30 minutes');
}

/** Waits until a request to `route` whose body contains `bodyText` has succeeded, and returns it. */
export function waitForResponse(phone: FakePhone, route: string, bodyText = '') {
  return waitFor(() => {
    const successfulRequest = phone.network.requests
      .filter((request) => request.route === route && (request.body ?? '').includes(bodyText))
      .find(({ responseStatus }) => responseStatus === 200 || responseStatus === 204);
    if (!successfulRequest) {
      throw new Error(`No request to ${route} with bodyText "${bodyText}" has succeeded`);
    }
    return successfulRequest;
  });
}

/** Returns the texts on screen that match `pattern`, from top to bottom. */
export function listTexts(pattern: RegExp) {
  return screen
    .queryAllByText(pattern)
    .toSorted((first, second) => getTopOffset(first) - getTopOffset(second))
    .map((element) => element.children.join(''));
}

/** A recycling list positions its cells with `top`, whatever their order in the element tree. */
function getTopOffset(element: TestInstance | null): number {
  if (!element) {
    return 0;
  }
  return (StyleSheet.flatten(element.props.style)?.top ?? 0) + getTopOffset(element.parent);
}
