import { listRegions } from '@awake-now/protocol';
import { z } from 'zod';

import type { SecureStorage } from '../../platform/secure-storage';

const STORAGE_KEY = 'account';

const accountSchema = z.object({
  authToken: z.string(),
  userId: z.string(),
  pepper: z.string(),
  phoneNumber: z.string(),
  /** The default region for address-book numbers that have no country code. */
  region: z.literal(listRegions().map(({ region }) => region)),
  hasCompletedOnboarding: z.boolean(),
});
export type Account = z.infer<typeof accountSchema>;

export async function loadAccount(secureStorage: SecureStorage): Promise<Account | null> {
  const json = await secureStorage.getItem(STORAGE_KEY);
  return json === null ? null : accountSchema.parse(JSON.parse(json));
}

export function saveAccount(secureStorage: SecureStorage, account: Account): Promise<void> {
  return secureStorage.setItem(STORAGE_KEY, JSON.stringify(account));
}

export function deleteStoredAccount(secureStorage: SecureStorage): Promise<void> {
  return secureStorage.deleteItem(STORAGE_KEY);
}
