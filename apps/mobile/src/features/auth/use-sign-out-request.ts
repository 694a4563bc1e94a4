import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { useEffect, useRef } from 'react';

import { getErrorCode } from '../../errors/app-error';
import { useAccount, useAuthService } from './auth-context';
import type { SignOutReason } from './auth-service';

/**
 * Sends a request that revokes the auth token, then wipes the phone. If its response is lost, the
 * next `invalid_auth_token` (a retry's, or the poll's) completes it with the same `reason`.
 */
export function useSignOutRequest(
  reason: SignOutReason,
  sendRequest: () => Promise<void>,
): UseMutationResult<void, Error, void> {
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
      await sendRequest();
      await auth.clearAccount(authToken);
    },
    onError: (error) => {
      // The token was revoked before the first attempt, so the request had no effect.
      if (attemptCountRef.current === 1 && getErrorCode(error) === 'invalid_auth_token') {
        auth.setSignOutReason('tokenRevoked');
      }
    },
  });
}
