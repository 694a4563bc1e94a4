import { LIMITS } from '@awake-now/protocol';

import type { FrameOptions } from '../../preview/frame/frame-api';
import type { Driver } from '../driver';
import { FRIENDS_NOT_AWAKE } from './friends';

const NOTE = 'The countdown stopped when I came back from a call. ';

export async function captureSettings(driver: Driver): Promise<void> {
  const { captureState, page, tapButton } = driver;
  await openSettings(driver);
  await captureState('settings-quiet-hours-off', 'Quiet hours');
  await page.getByRole('switch').click();
  await captureState('settings-quiet-hours-on', '1:00 AM');
  await tapButton('Start');
  await captureState('settings-time-picker', 'Done');
  await tapButton('Done');
  await driver.setOnline(false);
  await page.getByRole('switch').click();
  await captureState('settings-save-failed', 'Try again');
  await driver.setOnline(true);
  await tapButton('Default duration');
  await captureState('duration-from-settings', 'How long one tap');
}

export async function captureResync(driver: Driver): Promise<void> {
  const { captureState, tapButton } = driver;
  await openSettings(driver);
  const releaseRequests = await driver.holdRequests('POST /contacts/match');
  await tapButton('Resync contacts');
  await captureState('settings-resync-running', 'Checking your contacts');
  await releaseRequests();
  await captureState('settings-resync-done', 'up to date');
  await driver.setOnline(false);
  await tapButton('Resync contacts');
  await captureState('settings-resync-failed', 'You’re offline');
  await tapButton('Sign out');
  await captureState('settings-confirm-sign-out', 'Sign out?');
}

export async function captureDoNotDisturbGuide(driver: Driver): Promise<void> {
  for (const platform of ['ios', 'android'] as const) {
    await openSettings(driver, FRIENDS_NOT_AWAKE, { platform });
    await driver.tapButton('Using Do Not Disturb');
    await driver.captureState(`do-not-disturb-${platform}`, 'You choose what gets through');
  }
  await driver.tapButton('Send a silent test');
  await driver.findText('Lock your phone').waitFor();
  await driver.captureState('do-not-disturb-test-sent', 'Send a silent test');
}

export async function captureBlocked(driver: Driver): Promise<void> {
  const { captureState, tapButton } = driver;
  await openSettings(driver, { 'Tom next door': 'blocked', 'Gail Porter': 'blocked' });
  await driver.setOnline(false);
  await tapButton('Blocked');
  await captureState('blocked-load-failed', 'didn’t load');
  await driver.setOnline(true);
  await tapButton('Try again');
  await captureState('blocked-list', 'Gail Porter');
  await tapButton('Unblock Tom');
  await tapButton('Unblock Gail');
  await captureState('blocked-empty', 'Nobody is blocked');
}

export async function captureProblemReport(driver: Driver): Promise<void> {
  const { captureState, fillField, tapButton } = driver;
  await openSettings(driver);
  await tapButton('Report a problem');
  await captureState('report-note', '0 of 500');
  await fillField('Your note', NOTE.padEnd(LIMITS.maxNoteLength, NOTE));
  await captureState('report-note-at-limit', '500 of 500');
  await fillField('Your note', NOTE.repeat(10));
  await captureState('report-note-too-long', 'too long');
  await fillField('Your note', `${NOTE}It was to 202 555 0142.`);
  await tapButton('Preview report');
  await captureState('report-preview', 'everything we’ll receive');
  await driver.setOnline(false);
  await tapButton('Send report');
  await captureState('report-failed', 'You’re offline');
  await driver.setOnline(true);
  await tapButton('Send report');
  await captureState('report-sent', 'Report sent');
}

export async function captureAccountDeletion(driver: Driver): Promise<void> {
  const { captureState, tapButton } = driver;
  await openSettings(driver);
  await tapButton('Delete account');
  await captureState('delete-second-tap', 'Delete your account?');
  await driver.setOnline(false);
  await tapButton('Delete everything');
  await captureState('delete-failed', 'You’re offline');
  await driver.setOnline(true);
  const releaseRequests = await driver.holdRequests('DELETE /me');
  await tapButton('Delete everything');
  await captureState('delete-deleting', 'Deleting');
  await releaseRequests();
  await captureState('welcome-account-deleted', 'Your account is deleted');
}

async function openSettings(
  driver: Driver,
  friends = FRIENDS_NOT_AWAKE,
  options?: Partial<FrameOptions>,
): Promise<void> {
  const { user } = await driver.installSignedInApp(friends, options);
  await user.api.updateSettings({ defaultDurationMinutes: 60 });
  await driver.launchApp();
  await driver.findText('60 min').waitFor();
  await driver.tapButton('Settings');
}
