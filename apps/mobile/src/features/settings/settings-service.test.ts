import { DEFAULT_SETTINGS } from '@awake-now/protocol';
import { expect, test, vi } from 'vitest';

import {
  buildError,
  createTestScope,
  deferNextCall,
  flushPromises,
  openTestDatabase,
} from '../../../../../test/support/services/service-fixture';
import { openSettingsService } from './settings-service';

const QUIET_HOURS = { isEnabled: true, startTime: '22:00', endTime: '06:00' };

async function createFixture(timeZone = DEFAULT_SETTINGS.timeZone) {
  const api = {
    getSettings: vi.fn().mockResolvedValue(DEFAULT_SETTINGS),
    updateSettings: vi.fn(async (patch) => ({ ...DEFAULT_SETTINGS, ...patch })),
  };
  const database = await openTestDatabase();
  const deviceInfo = { getTimeZone: () => timeZone };
  const settings = await openSettingsService({
    api,
    database,
    deviceInfo,
    scope: createTestScope(),
  });
  return { api, settings };
}

test('sends a time zone that differs from the stored one', async () => {
  const { api, settings } = await createFixture('Europe/London');

  settings.syncSettings();
  await flushPromises();

  expect(api.updateSettings.mock.calls).toEqual([[{ timeZone: 'Europe/London' }]]);
});

test('does not send an unchanged time zone', async () => {
  const { api, settings } = await createFixture();

  settings.syncSettings();
  await flushPromises();

  expect(api.updateSettings).not.toHaveBeenCalled();
});

test('retries a default duration that was chosen offline', async () => {
  const { api, settings } = await createFixture();
  api.updateSettings.mockRejectedValueOnce(buildError('network_unreachable'));

  settings.setDefaultDuration(90);
  await vi.runAllTimersAsync();

  expect(settings.store.getState().serverSettings.defaultDurationMinutes).toBe(90);
});

test('reads back quiet hours whose save lost its response', async () => {
  const { api, settings } = await createFixture();
  api.updateSettings.mockRejectedValueOnce(buildError('network_timeout'));
  api.getSettings.mockResolvedValue({ ...DEFAULT_SETTINGS, quietHours: QUIET_HOURS });

  await Promise.allSettled([settings.saveQuietHours(QUIET_HOURS)]);
  await flushPromises();

  expect(settings.store.getState().serverSettings.quietHours).toEqual(QUIET_HOURS);
});

test('keeps quiet hours that were saved during a slow read', async () => {
  const { api, settings } = await createFixture();
  const resolveRead = deferNextCall(api.getSettings);
  settings.syncSettings();

  const save = settings.saveQuietHours(QUIET_HOURS);
  await flushPromises();
  resolveRead(DEFAULT_SETTINGS);
  await save;
  await flushPromises();

  expect(settings.store.getState().serverSettings.quietHours).toEqual(QUIET_HOURS);
});
