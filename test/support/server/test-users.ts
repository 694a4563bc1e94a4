import { randomBytes } from 'node:crypto';

import { hashPhoneNumber, type DevicePlatform, type VerifyCodeRequest } from '@awake-now/protocol';

import type { ApiClient } from '../../../apps/mobile/src/api/api-client';
import { addMutualLinks } from '../../../dev/server/api-user';
import { createTestApi } from './requests';
import { TEST_SECRETS } from './test-secrets';
import type { TestServer } from './test-server';

export type TestUser = Awaited<ReturnType<typeof createUser>>;

interface UserOptions {
  /** Defaults to a number that has not signed in on this server. */
  phoneNumber?: string;
  /** With null, the user registers no device token. */
  platform?: DevicePlatform | null;
}

export function buildPhoneNumber(index: number) {
  return `+447700900${String(index).padStart(3, '0')}`;
}

export function buildPhoneHash(phoneNumber: string) {
  return hashPhoneNumber(TEST_SECRETS.phoneHashPepper, phoneNumber);
}

/** Requests a code and returns it. Each request has its own IP address, to stay within the limit. */
export async function requestCode(server: TestServer, phoneNumber: string) {
  const { sentMessages } = server.codeMailer;
  const messageIndex = sentMessages.length;
  const response = await server.app.inject({
    method: 'POST',
    url: '/auth/request-code',
    body: { phoneNumber },
    remoteAddress: `2001:db8:${messageIndex}::1`,
  });
  if (response.statusCode !== 204) {
    throw new Error(`POST /auth/request-code returned ${response.body}`);
  }
  return sentMessages[messageIndex].verificationCode;
}

/** Signs a user in through the API. Calls on one server must not overlap. */
export async function createUser(server: TestServer, options: UserOptions = {}) {
  const {
    phoneNumber = buildPhoneNumber(server.codeMailer.sentMessages.length),
    platform = 'ios',
  } = options;
  const verificationCode = await requestCode(server, phoneNumber);
  return completeSignIn(
    (authToken) => createTestApi(server, authToken),
    { phoneNumber, verificationCode },
    platform,
  );
}

/** Verifies the code, then registers a device token unless `platform` is null. */
export async function completeSignIn(
  createApi: (authToken?: string) => ApiClient,
  { phoneNumber, verificationCode }: VerifyCodeRequest,
  platform: DevicePlatform | null,
) {
  const { authToken, userId } = await createApi().verifyCode({ phoneNumber, verificationCode });
  const api = createApi(authToken);
  const pushToken = randomBytes(32).toString('hex');
  if (platform) {
    await api.registerDeviceToken({ platform, pushToken });
  }
  return {
    id: userId,
    phoneNumber,
    phoneHash: buildPhoneHash(phoneNumber),
    authToken,
    pushToken,
    api,
  };
}

export async function createUsers(server: TestServer, userCount: number) {
  const users: TestUser[] = [];
  while (users.length < userCount) {
    users.push(await createUser(server));
  }
  return users;
}

/** The first user is mutual with each of the others. */
export async function createMutualUsers(server: TestServer, userCount = 2) {
  const users = await createUsers(server, userCount);
  for (const member of users.slice(1)) {
    await addMutualLinks(users[0], member);
  }
  return users;
}

export async function getMembers(user: TestUser) {
  const { members } = await user.api.getCircle();
  return members;
}
