import { randomBytes, randomUUID } from 'node:crypto';

import { hashPhoneNumber, type DevicePlatform } from '@awake-now/protocol';

import type { Deployment } from './deployment';
import { sendRequest, type Client } from './http-client';
import { waitUntil } from './wait-until';

/** Returns the response body, or throws if the status is an error. */
async function callApi(client: Client, route: string, requestBody?: object) {
  const { status, body } = await sendRequest(client, route, requestBody);
  if (status >= 400) {
    throw new Error(`${route} returned status ${status}: ${JSON.stringify(body)}`);
  }
  return body;
}

/** Requests a code for an unused phone number, and returns that number. */
export async function requestCode(deployment: Deployment, serverUrl: string) {
  const phoneNumber = deployment.allocatePhoneNumber();
  await callApi({ serverUrl }, 'POST /auth/request-code', { phoneNumber });
  return phoneNumber;
}

export function findCodeMail({ smtp }: Deployment, phoneNumber: string) {
  const gatewayAddress = `${phoneNumber.slice(1)}@sms.example.com`;
  return smtp.mails.find((mail) => mail.recipientAddresses.includes(gatewayAddress));
}

/** Signs a new user in with the code that reaches the SMTP server, and registers a push token. */
export async function signInUser(
  deployment: Deployment,
  serverUrl: string,
  platform: DevicePlatform = 'ios',
) {
  const phoneNumber = await requestCode(deployment, serverUrl);
  const mail = await waitUntil(() => findCodeMail(deployment, phoneNumber));
  const [verificationCode] = mail.body.match(/\d{6}/);
  const credentials = await callApi({ serverUrl }, 'POST /auth/verify', {
    phoneNumber,
    verificationCode,
  });

  const user = {
    ...credentials,
    serverUrl,
    phoneNumber,
    phoneHash: hashPhoneNumber(deployment.environment.PHONE_HASH_PEPPER, phoneNumber),
    pushToken: randomBytes(32).toString('hex'),
  };
  await callApi(user, 'PUT /me/device-token', { platform, pushToken: user.pushToken });
  return user;
}

export async function signInMutualUsers(
  deployment: Deployment,
  serverUrl: string,
  platform?: DevicePlatform,
) {
  const [firstUser, secondUser] = await Promise.all([
    signInUser(deployment, serverUrl, platform),
    signInUser(deployment, serverUrl, platform),
  ]);
  await callApi(firstUser, 'POST /links', { phoneHash: secondUser.phoneHash });
  await callApi(secondUser, 'POST /links', { phoneHash: firstUser.phoneHash });
  return [firstUser, secondUser];
}

export function startSession(client: Client) {
  return callApi(client, 'POST /sessions', { id: randomUUID(), durationMinutes: 30 });
}
