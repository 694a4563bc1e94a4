import { usePreventRemove } from '@react-navigation/native';
import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { useEffect } from 'react';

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
  const { setExpectedSignOutReason, clearAccount } = useAuthService();
  const request = useMutation({
    mutationFn: async () => {
      setExpectedSignOutReason(reason);
      await sendRequest();
      await clearAccount(authToken);
    },
  });

  // The sheet stays open while the request is pending, so that a failure is seen.
  usePreventRemove(request.isPending, () => undefined);
  useEffect(() => () => setExpectedSignOutReason(null), [setExpectedSignOutReason]);

  return request;
}
