import type { DevicePlatform } from '@awake-now/protocol';

import { addMutualLinks } from '../../../dev/server/api-user';
import { completeSignIn } from '../server/test-users';
import { waitUntil } from '../wait-until';
import type { Deployment } from './deployment';
import { createHttpApi } from './http-client';

export function findCodeMail({ smtp }: Deployment, phoneNumber: string) {
  const gatewayAddress = `${phoneNumber.slice(1)}@sms.example.com`;
  return smtp.mails.find((mail) => mail.recipientAddresses.includes(gatewayAddress));
}

/** Signs a new user in with the code that reaches the SMTP server. */
export async function signInUser(
  deployment: Deployment,
  serverUrl: string,
  platform: DevicePlatform = 'ios',
) {
  const phoneNumber = deployment.allocatePhoneNumber();
  await createHttpApi(serverUrl).requestCode(phoneNumber);
  const mail = await waitUntil(() => findCodeMail(deployment, phoneNumber));
  const [verificationCode] = mail.body.match(/\d{6}/);
  return completeSignIn(
    (authToken) => createHttpApi(serverUrl, authToken),
    { phoneNumber, verificationCode },
    platform,
  );
}

export async function signInMutualUsers(
  deployment: Deployment,
  serverUrl: string,
  platform?: DevicePlatform,
) {
  const users = await Promise.all([
    signInUser(deployment, serverUrl, platform),
    signInUser(deployment, serverUrl, platform),
  ]);
  await addMutualLinks(...users);
  return users;
}
