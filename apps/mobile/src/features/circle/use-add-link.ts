import { useMutation, type UseMutationResult } from '@tanstack/react-query';

import { getErrorCode } from '../../errors/app-error';
import { useContactDirectory } from '../contacts/contacts-context';
import { useCircleService } from './circle-context';

/** The mutation takes a phone hash, and corrects the contact cache with the server's answer. */
export function useAddLink(): UseMutationResult<void, Error, string> {
  const { addLink } = useCircleService();
  const { recordMatch, clearInvite } = useContactDirectory();
  return useMutation({
    mutationFn: async (phoneHash) => {
      const userId = await addLink(phoneHash);
      await recordMatch(phoneHash, userId);
      await clearInvite(userId);
    },
    onError: async (error, phoneHash) => {
      if (getErrorCode(error) === 'user_not_found') {
        await recordMatch(phoneHash, null);
      }
    },
  });
}
