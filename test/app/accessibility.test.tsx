import { MS_PER_SECOND } from '@awake-now/protocol';
import { beforeEach, describe, expect, jest, test } from '@jest/globals';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { AccessibilityInfo, StyleSheet } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

import { addMutualLinks } from '../../dev/server/api-user';
import { setUpAppHarness } from '../support/app/app-harness';
import { createHelenPhone, openHome, openOnboarding } from '../support/app/phone-fixtures';
import { launchApp } from '../support/app/rendering';
import { pasteText, pressButton, pressButtons, requestCode } from '../support/app/screen-actions';
import { findButton, listTexts } from '../support/app/screen-queries';
import {
  NOTIFICATION_PERMISSION_TEXT,
  OFFLINE_ERROR_TEXT,
  OFFLINE_STRIP_TEXT,
} from '../support/app/screen-texts';
import { startSession } from '../support/app/test-users';

// Reanimated reads the system setting once, on import.
jest.mock('react-native-reanimated', () => ({
  __esModule: true,
  ...jest.requireActual('react-native-reanimated'),
  useReducedMotion: jest.fn(),
}));

const harness = setUpAppHarness();
const announcementSpy = jest.spyOn(AccessibilityInfo, 'announceForAccessibility');

beforeEach(() => {
  announcementSpy.mockClear();
  jest.mocked(useReducedMotion).mockReturnValue(false);
});

/** Finds controls by their handlers, because a query by role would skip one that has no role. */
function listControls() {
  return screen.container
    .queryAll(({ props }) => Boolean(props.onClick ?? props.onPress ?? props.onChangeText))
    .map(({ type, props }) => ({
      role: type === 'TextInput' ? 'textbox' : (props.role ?? props.accessibilityRole),
      label: props['aria-label'] ?? props.accessibilityLabel,
    }));
}

function expectLabelledControls() {
  const controls = listControls();
  expect(controls).not.toEqual([]);
  expect(controls.filter(({ role, label }) => !role || !label)).toEqual([]);
}

function countAnimatedViews() {
  return screen.container.queryAll(({ props }) => {
    const style = StyleSheet.flatten([props.style, props.jestInlineStyle]);
    return 'animationName' in style || 'transitionProperty' in style;
  }).length;
}

function waitForAnnouncement(text: string) {
  return waitFor(() => expect(announcementSpy).toHaveBeenCalledWith(expect.stringContaining(text)));
}

// The stack keeps earlier screens mounted, so each row also checks the screens on its path.
describe('every control has a role with a label', () => {
  test('up to the country picker', async () => {
    await launchApp(await harness.createPhone());

    await pressButtons('Continue', /^United States/);
    await pasteText('Search countries', 'united');

    expectLabelledControls();
  });

  test('up to the code help', async () => {
    await launchApp(await harness.createPhone());

    await requestCode(harness.createPerson('Helen Brooks').phoneNumber);
    await pressButton('No code?');

    await screen.findByText('No code yet?');
    expectLabelledControls();
  });

  test('on the permission screens', async () => {
    await openOnboarding(harness);

    await pressButton('Continue');

    await screen.findByText(NOTIFICATION_PERMISSION_TEXT);
    expectLabelledControls();
  });

  test.each([
    ['Show you’re up for…', ['I’m up']],
    ['You’re up', ['I’m up', '30 minutes']],
    ['Invite', ['Add people']],
    ['Remove from circle', [/^Maya Okafor/]],
    ['Block Maya Okafor?', [/^Maya Okafor/, 'Block']],
    ['120', ['Settings', /^Default duration/]],
    ['Send a silent test', ['Settings', 'Using Do Not Disturb']],
    ['Unblock', ['Settings', 'Blocked']],
    ['Send report', ['Settings', 'Report a problem', 'Preview report']],
    ['Stay signed in', ['Settings', 'Sign out']],
    ['Delete everything', ['Settings', 'Delete account']],
  ])('up to the screen with "%s"', async (screenText, buttonNames) => {
    const { helen, maya, phone } = await createHelenPhone(harness);
    const ruth = await harness.createUser('Ruth Adler');
    const alison = harness.createPerson('Alison Grant');
    phone.contactsProvider.setContacts([maya.contact, ruth.contact, alison.contact]);
    await helen.api.blockUser(ruth.account.userId);
    await helen.api.updateSettings({
      quietHours: { isEnabled: true, startTime: '01:00', endTime: '05:00' },
    });
    await startSession(maya);
    await launchApp(phone);
    await findButton('Call Maya Okafor');

    await pressButtons(...buttonNames);

    await screen.findByText(screenText);
    expectLabelledControls();
  });
});

describe('the screen reader', () => {
  test('announces an invalid phone number', async () => {
    await launchApp(await harness.createPhone());

    await pressButtons('Continue', 'Send code');

    await waitForAnnouncement('That number doesn’t look right');
  });

  test.each([
    ['a failed request', OFFLINE_ERROR_TEXT, ['Settings', 'Resync contacts']],
    ['a list that failed to load', 'This list didn’t load', ['Settings', 'Blocked']],
    ['the offline strip', OFFLINE_STRIP_TEXT, []],
  ])('announces %s', async (_description, expectedText, buttonNames) => {
    const { phone } = await openHome(harness);

    phone.network.setOnline(false);
    await pressButtons(...buttonNames);

    await waitForAnnouncement(expectedText);
  });

  async function advanceCountdown(elapsedSeconds: number, expectedDigits: RegExp) {
    const { helen } = await openHome(harness);
    await startSession(helen);
    await screen.findByRole('timer', { name: 'You’re up. 30 of 30 minutes left' });
    await harness.advanceTime(elapsedSeconds * MS_PER_SECOND);
    await screen.findByText(expectedDigits);
  }

  test.each([
    [10, /^29:[0-4]/, 'You’re up. 30 of 30 minutes left'],
    [70, /^28:/, 'You’re up. 29 of 30 minutes left'],
  ])('reads the countdown in whole minutes after %i s', async (seconds, digits, expectedLabel) => {
    await advanceCountdown(seconds, digits);

    expect(screen.getByRole('timer')).toHaveAccessibleName(expectedLabel);
  });

  test('announces only the start of the countdown', async () => {
    await advanceCountdown(70, /^28:/);

    expect(announcementSpy.mock.calls).toEqual([['You’re up']]);
  });
});

describe('Home with two active sessions', () => {
  async function openHomeWithSessions() {
    const { helen, maya } = await openHome(harness);
    await startSession(helen);
    await startSession(maya);
    await findButton('Call Maya Okafor');
  }

  test('has animated views by default', async () => {
    await openHomeWithSessions();

    expect(countAnimatedViews()).toBeGreaterThan(0);
  });

  test('has no animated view under Reduce Motion', async () => {
    jest.mocked(useReducedMotion).mockReturnValue(true);

    await openHomeWithSessions();

    expect(countAnimatedViews()).toBe(0);
  });
});

describe('the row of a friend whose session starts during a touch', () => {
  async function startSessionDuringTouch() {
    const { helen, maya, phone } = await openHome(harness);
    const ruth = await harness.createUser('Ruth Adler');
    await addMutualLinks(helen, ruth);
    phone.contactsProvider.setContacts([maya.contact, ruth.contact]);
    await screen.findByText('Ruth Adler');
    const row = await findButton('Maya Okafor');
    // The timeout that would end the freeze is set on a fake timer, which never fires.
    jest.useFakeTimers();
    await fireEvent(row, 'touchStart');
    jest.useRealTimers();
    await startSession(ruth);
    // The countdown is not frozen, so it shows that a circle with Ruth's session has arrived.
    await startSession(helen);
    await screen.findByText('You’re up');
  }

  test('keeps its position while the touch lasts', async () => {
    await startSessionDuringTouch();

    expect(listTexts(/Maya|Ruth/)).toEqual(['Maya Okafor', 'Ruth Adler']);
  });

  test('moves to the top when the touch ends', async () => {
    await startSessionDuringTouch();

    await fireEvent(await findButton('Maya Okafor'), 'touchEnd');

    await waitFor(() => expect(listTexts(/Maya|Ruth/)).toEqual(['Ruth Adler', 'Maya Okafor']));
  });
});
