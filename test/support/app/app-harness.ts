import type { Fetch } from '@awake-now/mobile/src/platform/app-dependencies';
import type { DevicePlatform } from '@awake-now/protocol';
import { afterAll, beforeAll } from '@jest/globals';
import { Platform } from 'react-native';
import initSqlJs from 'sql.js';

import {
  createFakePhone,
  type FakePhone,
  type FakePhoneOptions,
} from '../../../dev/fakes/fake-phone';
import { createOffsetClock } from '../../../dev/fakes/offset-clock';
import { addMutualLinks, getLatestCode, signInUser } from '../../../dev/server/api-user';
import { createControlClient, type ControlClient } from '../../../dev/server/control-client';
import { setUpRendering } from './rendering';
import { startServerProcess, type ServerProcess } from './server-process';
import { buildPerson, type TestUser } from './test-users';

declare const nodeFetch: Fetch;

export type AppHarness = ReturnType<typeof setUpAppHarness>;

/**
 * Gives the calling test file its own server process, database and clock. The file's tests share
 * them, so each test creates its own users.
 */
export function setUpAppHarness() {
  const clock = createOffsetClock();
  let server: ServerProcess;
  let control: ControlClient;
  let personCount = 0;

  setUpRendering();
  beforeAll(async () => {
    server = await startServerProcess();
    control = createControlClient(server.urls.controlUrl, nodeFetch);
  });
  afterAll(() => server.stop());

  /** Returns someone with an unused phone number and no account. */
  function createPerson(name: string) {
    personCount += 1;
    return buildPerson(name, personCount);
  }

  async function createUser(name: string): Promise<TestUser> {
    const person = createPerson(name);
    return { ...person, ...(await signInUser(server.urls, person.phoneNumber, nodeFetch)) };
  }

  async function createMutualUsers(firstName: string, secondName: string) {
    const users = await Promise.all([createUser(firstName), createUser(secondName)]);
    await addMutualLinks(...users);
    return users;
  }

  /** `options.platform` defaults to the Jest project's platform. */
  async function createPhone(options: Partial<FakePhoneOptions> = {}) {
    return createFakePhone(
      { apiUrl: server.urls.apiUrl, fetch: nodeFetch, sqlJs: await initSqlJs(), baseClock: clock },
      { platform: Platform.OS as DevicePlatform, ...options },
    );
  }

  /** Moves the clocks of the server and of every phone. Timers do not fire sooner. */
  async function advanceTime(durationMs: number) {
    clock.setOffsetMs(clock.getOffsetMs() + durationMs);
    await control.setClockOffset(clock.getOffsetMs());
  }

  /** Runs the server's due jobs, then returns every push that it has sent to `phone`. */
  async function collectPushes(phone: FakePhone) {
    const { sentPushes } = await control.runJobs();
    const pushToken = await phone.pushChannel.getPushToken();
    return sentPushes.filter((push) => push.pushToken === pushToken);
  }

  return {
    createPerson,
    createUser,
    createMutualUsers,
    createPhone,
    getTimeMs: clock.getTimeMs,
    advanceTime,
    collectPushes,
    getLatestCode: (phoneNumber: string) => getLatestCode(control, phoneNumber),
  };
}
