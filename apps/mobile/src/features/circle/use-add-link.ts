import { useMutation, type UseMutationResult } from '@tanstack/react-query';

import { useApi } from '../../api/api-context';
import { getErrorCode } from '../../errors/app-error';
import type { MatchedContact } from '../contacts/contact-directory';
import { useContactDirectory } from '../contacts/contacts-context';
import { useCircleService } from './circle-context';

/** The mutation corrects the contact cache with the server's answer. */
export function useAddLink(): UseMutationResult<void, Error, MatchedContact> {
  const api = useApi();
  const { addLink } = useCircleService();
  const { recordMatch, clearInvite } = useContactDirectory();

  function isPossiblyBlocked(userId: string): Promise<boolean> {
    return api.listBlocks().then(
      (blocks) => blocks.some((block) => block.userId === userId),
      () => true,
    );
  }

  return useMutation({
    mutationFn: async ({ phoneHash }) => {
      const userId = await addLink(phoneHash);
      await recordMatch(phoneHash, userId);
      await clearInvite(userId);
    },
    onError: async (error, { phoneHash, userId }) => {
      // A user whom she blocked cannot be added either, but the Blocked list needs her name.
      if (getErrorCode(error) === 'user_not_found' && !(await isPossiblyBlocked(userId))) {
        await recordMatch(phoneHash, null);
      }
    },
  });
}
