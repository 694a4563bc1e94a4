import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { useEffect, useRef } from 'react';

import { createApiClient, type ApiClient } from '../../api/api-client';
import { getErrorCode } from '../../errors/app-error';
import { useDependencies } from '../../platform/dependencies-context';
import { useAccount, useAuthService } from './auth-context';
import type { SignOutReason } from './auth-service';

/**
 * Sends a request that revokes the auth token, then wipes the phone. If its response is lost, the
 * next `invalid_auth_token` (a retry's, or the poll's) completes it with the same `reason`.
 */
export function useSignOutRequest(
  reason: SignOutReason,
  sendRequest: (api: ApiClient) => Promise<void>,
): UseMutationResult<void, Error, void> {
  const { configuration, fetch } = useDependencies();
  const { authToken } = useAccount();
  const auth = useAuthService();
  const attemptCountRef = useRef(0);

  useEffect(
    () => () => {
      if (auth.store.getState().account) {
        auth.setSignOutReason('tokenRevoked');
      }
    },
    [auth],
  );

  return useMutation({
    mutationFn: async () => {
      attemptCountRef.current += 1;
      auth.setSignOutReason(reason);
      // The app's own client would wipe the phone before `onError` has set the reason.
      await sendRequest(createApiClient({ apiUrl: configuration.apiUrl, fetch, authToken }));
      await auth.clearAccount(authToken);
    },
    onError: async (error) => {
      if (getErrorCode(error) === 'invalid_auth_token') {
        // A token that is invalid at the first attempt was revoked by something else.
        auth.setSignOutReason(attemptCountRef.current === 1 ? 'tokenRevoked' : reason);
        await auth.clearAccount(authToken);
      }
    },
  });
}
