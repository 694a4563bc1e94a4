import { LIMITS, MS_PER_MINUTE, MS_PER_SECOND } from '@awake-now/protocol';
import { afterEach, describe, expect, jest, test } from '@jest/globals';
import { screen } from '@testing-library/react-native';

import { setUpAppHarness } from '../support/app/app-harness';
import { openOnboarding } from '../support/app/phone-fixtures';
import { listRequests } from '../support/app/phone-requests';
import { launchApp } from '../support/app/rendering';
import {
  pasteText,
  pressButton,
  pressButtons,
  startFirstSession,
  submitPhoneNumber,
} from '../support/app/screen-actions';
import { CONTACTS_PERMISSION_TEXT, OFFLINE_ERROR_TEXT } from '../support/app/screen-texts';

const harness = setUpAppHarness();

afterEach(() => {
  jest.useRealTimers();
});

async function openPhoneScreen() {
  const { phoneNumber } = harness.createPerson('Helen Brooks');
  const phone = await harness.createPhone();
  await launchApp(phone);
  await pressButton('Continue');
  return { phone, phoneNumber };
}

async function openCodeScreen() {
  const { phone, phoneNumber } = await openPhoneScreen();
  await submitPhoneNumber(phoneNumber);
  await screen.findByText('Enter your code');
  return { phone, phoneNumber, code: await harness.getLatestCode(phoneNumber) };
}

/** Each `offset` from 1 to 9 gives a different code. */
function buildIncorrectCode(code: string, offset: number) {
  return `${(Number(code[0]) + offset) % 10}${code.slice(1)}`;
}

async function enterThreeIncorrectCodes(code: string) {
  const expectedMessages = [/2 tries left/, /1 try left/, /ask for a new one in \d+ s/];
  for (const [index, expectedMessage] of expectedMessages.entries()) {
    await pasteText('6-digit code', buildIncorrectCode(code, index + 1));
    await screen.findByText(expectedMessage);
  }
}

describe('the phone number', () => {
  test('is refused without a request if it is invalid', async () => {
    const { phone } = await openPhoneScreen();

    await submitPhoneNumber('555 01');

    expect(await screen.findByRole('alert')).toHaveTextContent(/doesn’t look right/);
    expect(phone.network.requests).toEqual([]);
  });

  test('takes its calling code from the country picker', async () => {
    await openPhoneScreen();
    await pressButton('United States, +1');
    await pasteText('Search countries', 'england');
    await pressButton('United Kingdom, +44');

    await submitPhoneNumber('07700 900123');

    expect(await screen.findByText(/\+44\s7700\s900123/)).toBeOnTheScreen();
  });

  test('stays in its field when the phone is offline', async () => {
    const { phone, phoneNumber } = await openPhoneScreen();
    phone.network.setOnline(false);

    await submitPhoneNumber(phoneNumber);

    expect(await screen.findByRole('alert')).toHaveTextContent(OFFLINE_ERROR_TEXT);
    expect(screen.getByLabelText('Mobile number')).toHaveDisplayValue(phoneNumber);
  });
});

describe('the code', () => {
  test.each([
    ['with a space', (code) => `${code.slice(0, 3)} ${code.slice(3)}`],
    ['in Arabic-Indic digits', (code) => code.replace(/\d/g, (digit) => '٠١٢٣٤٥٦٧٨٩'[digit])],
  ])('signs in when pasted %s', async (_description, formatCode) => {
    const { code } = await openCodeScreen();

    await pasteText('6-digit code', formatCode(code));

    expect(await screen.findByText(CONTACTS_PERMISSION_TEXT)).toBeOnTheScreen();
  });

  test('is cleared from its field after an incorrect attempt', async () => {
    const { code } = await openCodeScreen();

    await pasteText('6-digit code', buildIncorrectCode(code, 1));

    await screen.findByText(/2 tries left/);
    expect(screen.getByLabelText('6-digit code')).toHaveDisplayValue('');
  });

  test('is locked after three incorrect attempts', async () => {
    const { code } = await openCodeScreen();

    await enterThreeIncorrectCodes(code);

    expect(screen.getByRole('button', { name: 'Send a new code' })).toBeDisabled();
  });

  test('can be replaced once the lockout is over', async () => {
    const { code, phoneNumber } = await openCodeScreen();
    await enterThreeIncorrectCodes(code);
    await harness.advanceTime(LIMITS.codeLockoutSeconds * MS_PER_SECOND);

    await pressButton('Send a new code');
    await screen.findByText('A new code is on its way.');
    await pasteText('6-digit code', await harness.getLatestCode(phoneNumber));

    expect(await screen.findByText(CONTACTS_PERMISSION_TEXT)).toBeOnTheScreen();
  });

  test('is reported as expired after its lifetime', async () => {
    const { code } = await openCodeScreen();
    await harness.advanceTime(LIMITS.codeLifetimeMinutes * MS_PER_MINUTE);

    await pasteText('6-digit code', code);

    expect(await screen.findByRole('alert')).toHaveTextContent(/That code has expired/);
  });

  test.each(['POST /auth/verify', 'GET /contacts/pepper'])(
    'signs in on a retry after %s failed',
    async (route) => {
      const { phone, code } = await openCodeScreen();
      const restoreRoute = phone.network.failRequests(route);
      await pasteText('6-digit code', code);
      await screen.findByText(OFFLINE_ERROR_TEXT);
      restoreRoute();

      await pressButton('Try again');

      expect(await screen.findByText(CONTACTS_PERMISSION_TEXT)).toBeOnTheScreen();
    },
  );

  test('signs in on a retry of a slow verification', async () => {
    const { phone, code } = await openCodeScreen();
    const releaseRequests = phone.network.holdRequests('POST /auth/verify');
    // With fake timers, `findByText` advances the time until the text appears.
    jest.useFakeTimers();
    await pasteText('6-digit code', code);
    await screen.findByText('This is taking longer than usual.', {}, { interval: MS_PER_SECOND });
    jest.useRealTimers();

    await pressButton('Try again');
    releaseRequests();

    expect(await screen.findByText(CONTACTS_PERMISSION_TEXT)).toBeOnTheScreen();
    expect(listRequests(phone, 'POST /auth/verify')).toHaveLength(2);
  });
});

describe('a denied permission', () => {
  test('for contacts offers the system settings', async () => {
    const phone = await openOnboarding(harness);
    phone.contactsProvider.setPromptAnswer('denied');

    await pressButtons('Continue', 'Open settings');

    expect(screen.getByText('Contacts needed to find friends')).toBeOnTheScreen();
    expect(phone.systemUi.openedUrls).toEqual(['app-settings:']);
  });

  test('does not prevent a session start', async () => {
    const phone = await openOnboarding(harness);
    phone.contactsProvider.setPromptAnswer('denied');
    phone.pushChannel.setPromptAnswer('denied');
    await pressButtons('Continue', 'Continue without contacts', 'Continue');
    await screen.findByText('Notifications are off');

    await startFirstSession();

    expect(await screen.findByText('You’re up')).toBeOnTheScreen();
  });
});
