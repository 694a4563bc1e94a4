import { describe, expect } from 'vitest';

import {
  buildProblemReport,
  buildStartRequest,
  createMutualUsers,
  createUser,
  getMembers,
  requestCode,
  test,
} from '../../../../../test/support/server';

describe('settings', () => {
  const settings = {
    defaultDurationMinutes: 90,
    timeZone: 'Europe/London',
    quietHours: { isEnabled: true, startTime: '22:30', endTime: '06:05' },
  } as const;

  test('has the defaults for a new account', async ({ server }) => {
    const { api } = await createUser(server);

    const initialSettings = await api.getSettings();

    expect(initialSettings).toMatchObject({
      defaultDurationMinutes: null,
      quietHours: { isEnabled: false },
    });
  });

  test('stores every field', async ({ server }) => {
    const { api } = await createUser(server);

    await api.updateSettings(settings);

    expect(await api.getSettings()).toEqual(settings);
  });

  test.for([{}, { timeZone: 'America/New_York' }, { defaultDurationMinutes: 30 }])(
    'keeps the fields that %j omits',
    async (patch, { server }) => {
      const { api } = await createUser(server);
      await api.updateSettings(settings);

      const updatedSettings = await api.updateSettings(patch);

      expect(updatedSettings).toEqual({ ...settings, ...patch });
    },
  );
});

describe('deletion', () => {
  async function createUserWithData(server) {
    const [user, member, blockedUser, blocker] = await createMutualUsers(server, 4);
    await user.api.blockUser(blockedUser.id);
    await blocker.api.blockUser(user.id);
    await user.api.startSession(buildStartRequest());
    await member.api.startSession(buildStartRequest());
    await user.api.sendProblemReport(buildProblemReport());
    return user;
  }

  test('holds the user id in seven tables before deletion', async ({ server, database }) => {
    const user = await createUserWithData(server);

    const tableNames = await database.findTablesContaining(user.id);

    expect(tableNames).toHaveLength(7);
  });

  test('leaves the user id in no table', async ({ server, database }) => {
    const user = await createUserWithData(server);

    await user.api.deleteAccount();

    expect(await database.findTablesContaining(user.id)).toEqual([]);
  });

  test("deletes the user's push jobs", async ({ server, database }) => {
    const [user] = await createMutualUsers(server);
    await user.api.startSession(buildStartRequest());

    await user.api.deleteAccount();

    expect(await database.queryRows('SELECT FROM pgboss.job')).toEqual([]);
  });

  test('deletes an unused verification code', async ({ server, database }) => {
    const user = await createUser(server);
    await requestCode(server, user.phoneNumber);

    await user.api.deleteAccount();

    expect(await database.queryRows('SELECT FROM verification_codes')).toEqual([]);
  });

  test('gives a new account with the same number no links', async ({ server }) => {
    const [user, member] = await createMutualUsers(server);
    await user.api.deleteAccount();

    const newAccount = await createUser(server, { phoneNumber: user.phoneNumber });

    expect([await getMembers(newAccount), await getMembers(member)]).toEqual([[], []]);
  });
});
