import type { ReactElement } from 'react';
import { useStore } from 'zustand';

import { AuthContext, useAuthService } from '../features/auth/auth-context';
import { openAuthService } from '../features/auth/auth-service';
import { useDependencies } from '../platform/dependencies-context';
import { SignedInApp } from './SignedInApp';
import { SignedOutApp } from './SignedOutApp';
import { useAsyncResource } from './use-async-resource';

/** Reads the stored account, then shows the signed-in or the signed-out app. */
export function AuthGate(): ReactElement | null {
  const dependencies = useDependencies();
  const auth = useAsyncResource(() => openAuthService(dependencies));
  return (
    auth && (
      <AuthContext value={auth}>
        <AccountSwitch />
      </AuthContext>
    )
  );
}

function AccountSwitch(): ReactElement {
  const account = useStore(useAuthService().store, (state) => state.account);
  return account ? <SignedInApp key={account.authToken} account={account} /> : <SignedOutApp />;
}
