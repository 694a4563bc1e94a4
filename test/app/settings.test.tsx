import { LIMITS, MS_PER_MINUTE } from '@awake-now/protocol';
import { describe, expect, test } from '@jest/globals';
import { screen } from '@testing-library/react-native';

import { setUpAppHarness } from '../support/app/app-harness';
import { createHelenPhone, openHome } from '../support/app/phone-fixtures';
import { waitForResponse } from '../support/app/phone-requests';
import { closeApp, launchApp, resumeApp } from '../support/app/rendering';
import {
  enterReportNote,
  navigateBack,
  pressButton,
  pressButtons,
  toggleQuietHours,
} from '../support/app/screen-actions';
import { findButton, listTexts } from '../support/app/screen-queries';
import { OFFLINE_ERROR_TEXT } from '../support/app/screen-texts';
import { getOwnSession, startSession } from '../support/app/test-users';

const QUIET_HOURS = { isEnabled: true, startTime: '01:00', endTime: '05:00' };

const harness = setUpAppHarness();

async function launchWithQuietHours(quietHours, phoneOptions = {}) {
  const fixture = await createHelenPhone(harness, phoneOptions);
  await fixture.helen.api.updateSettings({ quietHours });
  await launchApp(fixture.phone);
  await waitForResponse(fixture.phone, 'PUT /me/device-token');
  await waitForResponse(fixture.phone, 'PATCH /me/settings', 'America/New_York');
  return fixture;
}

/** Opens Settings on an offline phone that has cached the server's settings. */
async function openSettingsOffline() {
  const fixture = await openHome(harness);
  await waitForResponse(fixture.phone, 'PATCH /me/settings');
  fixture.phone.network.setOnline(false);
  await pressButton('Settings');
  return fixture;
}

describe('the default duration', () => {
  test('is one of four choices', async () => {
    await openHome(harness);

    await pressButton('I’m up');

    await findButton('30 minutes');
    expect(listTexts(/^\d+$/)).toEqual(['30', '60', '90', '120']);
  });

  test('is taken from the first session', async () => {
    await openHome(harness);
    await pressButtons('I’m up', '60 minutes', 'End now');

    await pressButton('I’m up');

    expect(await screen.findByText('of 60 minutes')).toBeOnTheScreen();
  });

  test('from Settings applies to the next tap', async () => {
    const { helen } = await openHome(harness);
    await pressButtons('Settings', /^Default duration/, '90 minutes');
    await findButton('Default duration, 90 min');
    await navigateBack();

    await pressButton('I’m up');

    await screen.findByText('You’re up');
    const { startedAt, endsAt } = await getOwnSession(helen);
    expect(Date.parse(endsAt) - Date.parse(startedAt)).toBe(90 * MS_PER_MINUTE);
  });
});

describe('quiet hours', () => {
  test.each([
    ['ios', 'Done'],
    ['android', 'OK'],
  ])('save the time from the %s picker', async (platform, confirmLabel) => {
    const { helen, phone } = await launchWithQuietHours(QUIET_HOURS, { platform });

    await pressButtons('Settings', 'Start, 1:00 AM', 'Start time: previous hour', confirmLabel);

    await waitForResponse(phone, 'PATCH /me/settings', 'quietHours');
    expect(await findButton('Start, 12:00 AM')).toBeOnTheScreen();
    expect((await helen.api.getSettings()).quietHours.startTime).toBe('00:00');
  });

  test('with equal times are not saved', async () => {
    const quietHours = { ...QUIET_HOURS, startTime: '04:00' };
    const { helen } = await launchWithQuietHours(quietHours);

    await pressButtons('Settings', 'Start, 4:00 AM', 'Start time: next hour');

    expect(await screen.findByRole('alert')).toHaveTextContent(/need to be different/);
    expect((await helen.api.getSettings()).quietHours).toEqual(quietHours);
  });

  test('with equal times can still be turned off', async () => {
    const { helen, phone } = await launchWithQuietHours({ ...QUIET_HOURS, startTime: '04:00' });
    await pressButtons('Settings', 'Start, 4:00 AM', 'Start time: next hour');

    await toggleQuietHours();

    await waitForResponse(phone, 'PATCH /me/settings', 'quietHours');
    expect((await helen.api.getSettings()).quietHours.isEnabled).toBe(false);
  });

  test('cannot be changed before they have been read from the server', async () => {
    const { phone } = await createHelenPhone(harness);
    phone.network.holdRequests('GET /me/settings');
    await launchApp(phone);

    await pressButton('Settings');

    await screen.findByText('Quiet hours');
    expect(screen.queryByRole('switch')).toBeNull();
  });

  test('report a failed save', async () => {
    await openSettingsOffline();

    await toggleQuietHours();

    expect(await screen.findByRole('alert')).toHaveTextContent(`Not saved. ${OFFLINE_ERROR_TEXT}`);
  });

  test('that failed to save are sent at the next launch', async () => {
    const { helen, phone } = await openSettingsOffline();
    await toggleQuietHours();
    await closeApp();

    phone.network.setOnline(true);
    await launchApp(phone);

    await waitForResponse(phone, 'PATCH /me/settings', 'quietHours');
    expect((await helen.api.getSettings()).quietHours).toEqual(QUIET_HOURS);
  });

  // In every season, 02:30 UTC is inside QUIET_HOURS in London and outside them in New York.
  test('follow a user who moves from New York to London', async () => {
    const { maya, phone } = await launchWithQuietHours(QUIET_HOURS);
    await harness.advanceToUtcTime('02:30');

    phone.deviceInfo.setTimeZone('Europe/London');
    resumeApp(phone);
    await waitForResponse(phone, 'PATCH /me/settings', 'Europe/London');
    await startSession(maya);

    expect(await harness.collectPushes(phone)).toEqual([]);
  });

  test('keep New York time for a user who stays there', async () => {
    const { maya, phone } = await launchWithQuietHours(QUIET_HOURS);
    await harness.advanceToUtcTime('02:30');

    await startSession(maya);

    expect(await harness.collectPushes(phone)).toHaveLength(1);
  });
});

describe('a problem report', () => {
  test('keeps its note after a failure, also across a restart', async () => {
    const { phone } = await openHome(harness);
    phone.network.setOnline(false);
    await enterReportNote('The countdown stopped.');
    await pressButtons('Preview report', 'Send report');
    await screen.findByText(OFFLINE_ERROR_TEXT);

    await launchApp(phone);
    await pressButtons('Settings', 'Report a problem');

    expect(await screen.findByLabelText('Your note')).toHaveDisplayValue('The countdown stopped.');
  });

  test('sends the masked note that its preview shows', async () => {
    const { phone } = await openHome(harness);
    const expectedNote = 'I can’t call (•••) •••-••••.';
    await enterReportNote('I can’t call (646) 555-0199.');
    await pressButton('Preview report');
    await screen.findByText(expectedNote);

    await pressButton('Send report');

    const { body } = await waitForResponse(phone, 'POST /problem-reports');
    expect(JSON.parse(body).note).toBe(expectedNote);
  });

  test('sends only the app details when it has no note', async () => {
    const { phone } = await openHome(harness);
    const { appVersion, osVersion, deviceModel } = phone.deviceInfo;

    await pressButtons('Settings', 'Report a problem', 'Preview report', 'Send report');

    const { body } = await waitForResponse(phone, 'POST /problem-reports');
    expect(JSON.parse(body)).toEqual({
      id: expect.any(String),
      appVersion,
      osVersion,
      deviceModel,
      errorCodes: [],
      note: '',
    });
  });

  test('can be previewed with a note of the maximum length', async () => {
    await openHome(harness);

    await enterReportNote('z'.repeat(LIMITS.maxNoteLength));

    expect(await findButton('Preview report')).toBeEnabled();
  });

  test('cannot be previewed with a longer note', async () => {
    await openHome(harness);

    await enterReportNote('z'.repeat(LIMITS.maxNoteLength + 1));

    expect(await findButton('Preview report')).toBeDisabled();
  });
});
