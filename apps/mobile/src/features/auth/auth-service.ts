import { createStore, type StoreApi } from 'zustand/vanilla';

import { createApiClient } from '../../api/api-client';
import type { AppDependencies } from '../../platform/app-dependencies';
import { deleteStoredAccount, loadAccount, saveAccount, type Account } from './account';

export type SignOutReason = 'signedOut' | 'accountDeleted' | 'tokenRevoked';

interface AuthState {
  account: Account | null;
  /** Why the account was cleared or, while signed in, would be. Null on a signed-out launch. */
  signOutReason: SignOutReason | null;
}

export interface AuthService {
  store: StoreApi<AuthState>;
  /** Fetches the pepper and stores the account. */
  signIn: (identity: Omit<Account, 'pepper' | 'hasCompletedOnboarding'>) => Promise<void>;
  completeOnboarding: (account: Account) => Promise<void>;
  /**
   * A sign-out or deletion calls this first, because another request may find the auth token
   * revoked before the one that revoked it returns.
   */
  setSignOutReason: (reason: SignOutReason) => void;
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
  const store = createStore<AuthState>(() => ({
    account: storedAccount,
    signOutReason: storedAccount ? 'tokenRevoked' : null,
  }));

  function isCurrentToken(authToken: string): boolean {
    return store.getState().account?.authToken === authToken;
  }

  async function setAccount(account: Account): Promise<void> {
    await saveAccount(secureStorage, account);
    store.setState({ account, signOutReason: 'tokenRevoked' });
  }

  return {
    store,
    signIn: async (identity) => {
      const api = createApiClient({ apiUrl, fetch, authToken: identity.authToken });
      const pepper = await api.getPepper();
      await setAccount({ ...identity, pepper, hasCompletedOnboarding: false });
    },
    completeOnboarding: async (account) => {
      if (isCurrentToken(account.authToken)) {
        await setAccount({ ...account, hasCompletedOnboarding: true });
      }
    },
    setSignOutReason: (signOutReason) => store.setState({ signOutReason }),
    clearAccount: async (authToken) => {
      if (isCurrentToken(authToken)) {
        store.setState({ account: null });
        await Promise.all([deleteStoredAccount(secureStorage), databaseProvider.deleteDatabase()]);
      }
    },
  };
}
