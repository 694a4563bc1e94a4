import { createStore, type StoreApi } from 'zustand/vanilla';

import { createApiClient } from '../../api/api-client';
import type { AppDependencies } from '../../platform/app-dependencies';
import { deleteStoredAccount, loadAccount, saveAccount, type Account } from './account';

export type SignOutReason = 'signedOut' | 'accountDeleted' | 'tokenRevoked';

interface AuthState {
  account: Account | null;
  signOutReason: SignOutReason | null;
}

export interface AuthService {
  store: StoreApi<AuthState>;
  /** Fetches the pepper and stores the account. */
  signIn: (identity: Omit<Account, 'pepper' | 'hasCompletedOnboarding'>) => Promise<void>;
  completeOnboarding: (account: Account) => Promise<void>;
  /**
   * Sets the reason that the next `clearAccount` reports. A sign-out or deletion revokes the auth
   * token, and another request may learn of that before the one that caused it returns.
   */
  setExpectedSignOutReason: (reason: SignOutReason | null) => void;
  /** Wipes all local data, unless `authToken` belongs to an earlier sign-in. */
  clearAccount: (authToken: string) => Promise<void>;
}

type AuthDependencies = Pick<
  AppDependencies,
  'configuration' | 'fetch' | 'secureStorage' | 'databaseProvider'
>;

export async function openAuthService({
  configuration: { apiUrl },
  fetch,
  secureStorage,
  databaseProvider,
}: AuthDependencies): Promise<AuthService> {
  const storedAccount = await loadAccount(secureStorage);
  if (!storedAccount) {
    // Completes a wipe that a kill interrupted.
    await databaseProvider.deleteDatabase();
  }
  const store = createStore<AuthState>(() => ({ account: storedAccount, signOutReason: null }));
  let expectedSignOutReason: SignOutReason | null = null;

  async function setAccount(account: Account): Promise<void> {
    await saveAccount(secureStorage, account);
    store.setState({ account, signOutReason: null });
  }

  return {
    store,
    signIn: async (identity) => {
      const api = createApiClient({ apiUrl, fetch, authToken: identity.authToken });
      const pepper = await api.getPepper();
      await setAccount({ ...identity, pepper, hasCompletedOnboarding: false });
    },
    completeOnboarding: (account) => setAccount({ ...account, hasCompletedOnboarding: true }),
    setExpectedSignOutReason: (reason) => {
      expectedSignOutReason = reason;
    },
    clearAccount: async (authToken) => {
      if (store.getState().account?.authToken === authToken) {
        store.setState({ account: null, signOutReason: expectedSignOutReason ?? 'tokenRevoked' });
        await Promise.all([deleteStoredAccount(secureStorage), databaseProvider.deleteDatabase()]);
      }
    },
  };
}
