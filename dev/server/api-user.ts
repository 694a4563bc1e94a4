import { createApiClient, type ApiClient } from '@awake-now/mobile/src/api/api-client';
import type { Account } from '@awake-now/mobile/src/features/auth/account';
import type { Fetch } from '@awake-now/mobile/src/platform/app-dependencies';
import { getPhoneNumberRegion, hashPhoneNumber } from '@awake-now/protocol';

import { createControlClient, type ControlClient } from './control-client';
import type { DevServerUrls } from './control-protocol';

/** A user who acts through the HTTP API. */
export interface ApiUser {
  /** Shares its auth token with `api`, so a fake phone and `api` can act as the same user. */
  account: Account;
  api: ApiClient;
  phoneHash: string;
}

type LinkableUser = Pick<ApiUser, 'api' | 'phoneHash'>;

/** Signs `phoneNumber` in through the real routes, which revokes its earlier auth token. */
export async function signInUser(
  { apiUrl, controlUrl }: DevServerUrls,
  phoneNumber: string,
  baseFetch: Fetch = fetch,
): Promise<ApiUser> {
  const anonymousApi = createApiClient({ apiUrl, fetch: baseFetch });
  await anonymousApi.requestCode(phoneNumber);
  const control = createControlClient(controlUrl, baseFetch);
  const verificationCode = await getLatestCode(control, phoneNumber);
  const { authToken, userId } = await anonymousApi.verifyCode({ phoneNumber, verificationCode });

  const api = createApiClient({ apiUrl, fetch: baseFetch, authToken });
  const pepper = await api.getPepper();
  const region = getPhoneNumberRegion(phoneNumber) ?? 'US';
  return {
    account: { authToken, userId, pepper, phoneNumber, region, hasCompletedOnboarding: true },
    api,
    phoneHash: hashPhoneNumber(pepper, phoneNumber),
  };
}

export async function getLatestCode(control: ControlClient, phoneNumber: string): Promise<string> {
  const { sentCodes } = await control.getState();
  const sentCode = sentCodes.findLast((code) => code.phoneNumber === phoneNumber);
  if (!sentCode) {
    throw new Error('The server sent no verification code to phoneNumber');
  }
  return sentCode.verificationCode;
}

export async function addMutualLinks(
  firstUser: LinkableUser,
  secondUser: LinkableUser,
): Promise<void> {
  await firstUser.api.addLink(secondUser.phoneHash);
  await secondUser.api.addLink(firstUser.phoneHash);
}
