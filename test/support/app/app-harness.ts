import type { Fetch } from '@awake-now/mobile/src/platform/app-dependencies';
import { MS_PER_DAY, type DevicePlatform } from '@awake-now/protocol';
import { afterAll, afterEach, beforeAll } from '@jest/globals';
import { Platform } from 'react-native';
import initSqlJs from 'sql.js';

import {
  createFakePhone,
  type FakePhone,
  type FakePhoneOptions,
} from '../../../dev/fakes/fake-phone';
import { createOffsetClock } from '../../../dev/fakes/offset-clock';
import { getLatestCode, signInUser } from '../../../dev/server/api-user';
import { createControlClient, type ControlClient } from '../../../dev/server/control-client';
import { closeApp, setUpRendering } from './rendering';
import { startTestServer, type TestServer } from './test-server';
import { buildPerson, type TestPerson, type TestUser } from './test-users';

declare const nodeFetch: Fetch;

export type AppHarness = ReturnType<typeof setUpAppHarness>;
export type PhoneOptions = Partial<FakePhoneOptions>;

/**
 * Gives the calling test file its own server, database and clock. The file's tests share
 * them, so each test creates its own users.
 */
export function setUpAppHarness() {
  const clock = createOffsetClock();
  const phones: FakePhone[] = [];
  let server: TestServer;
  let control: ControlClient;
  let personCount = 0;

  setUpRendering();
  beforeAll(async () => {
    server = await startTestServer();
    control = createControlClient(server.urls.controlUrl, nodeFetch);
  });
  afterEach(async () => {
    await closeApp();
    // A held request's timeout would otherwise keep the Jest worker from exiting.
    phones.splice(0).forEach((phone) => phone.network.setOnline(false));
  });
  afterAll(() => server.stop());

  /** Returns a person with an unused phone number and no account. */
  function createPerson(name: string) {
    personCount += 1;
    return buildPerson(name, personCount);
  }

  /** Creates the person's account, or revokes the auth token of her earlier sign-in. */
  async function signInPerson(person: TestPerson): Promise<TestUser> {
    return { ...person, ...(await signInUser(server.urls, person.phoneNumber, nodeFetch)) };
  }

  /** `options.platform` defaults to the Jest project's platform. */
  async function createPhone(options: PhoneOptions = {}) {
    const phone = await createFakePhone(
      { apiUrl: server.urls.apiUrl, fetch: nodeFetch, sqlJs: await initSqlJs(), baseClock: clock },
      { platform: Platform.OS as DevicePlatform, ...options },
    );
    phones.push(phone);
    return phone;
  }

  /** Advances the clocks of the server and of every phone. Timers do not fire sooner. */
  async function advanceTime(durationMs: number) {
    clock.setOffsetMs(clock.getOffsetMs() + durationMs);
    await control.setClockOffset(clock.getOffsetMs());
  }

  /** Advances every clock to the next occurrence of `utcTime`, which is `HH:mm` or `HH:mm:ss`. */
  function advanceToUtcTime(utcTime: string) {
    const elapsedMs = (clock.getTimeMs() - Date.parse(`1970-01-01T${utcTime}Z`)) % MS_PER_DAY;
    return advanceTime(MS_PER_DAY - elapsedMs);
  }

  /** Runs the server's due jobs, then returns every push that it has sent to `phone`. */
  async function collectPushes(phone: FakePhone) {
    const { sentPushes } = await control.runJobs();
    const pushToken = await phone.pushChannel.getPushToken();
    return sentPushes.filter((push) => push.pushToken === pushToken);
  }

  return {
    createPerson,
    signInPerson,
    createUser: (name: string) => signInPerson(createPerson(name)),
    createPhone,
    advanceTime,
    advanceToUtcTime,
    collectPushes,
    getDatabaseUrl: () => server.databaseUrl,
    getLatestCode: (phoneNumber: string) => getLatestCode(control, phoneNumber),
  };
}
