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

  settings.changeSettings({ defaultDurationMinutes: 90 });
  await vi.runAllTimersAsync();

  expect(settings.store.getState().serverSettings.defaultDurationMinutes).toBe(90);
});

test('reports why a choice has not been saved', async () => {
  const { api, settings } = await createFixture();
  api.updateSettings.mockRejectedValue(buildError('network_timeout'));

  settings.changeSettings({ quietHours: QUIET_HOURS });
  await flushPromises();

  expect(settings.failureStore.getState().error).toMatchObject({ errorCode: 'network_timeout' });
});

test('sends a choice that was made while an earlier one was in transit', async () => {
  const { api, settings } = await createFixture();
  const resolveFirstSave = deferNextCall(api.updateSettings);
  settings.changeSettings({ defaultDurationMinutes: 90 });

  settings.changeSettings({ quietHours: QUIET_HOURS });
  resolveFirstSave(DEFAULT_SETTINGS);
  await flushPromises();

  expect(settings.store.getState().serverSettings.quietHours).toEqual(QUIET_HOURS);
});
