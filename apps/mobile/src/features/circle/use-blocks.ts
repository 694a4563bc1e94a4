import {
  useMutation,
  useQuery,
  useQueryClient,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';

import { useApi } from '../../api/api-context';
import { useContactDirectory } from '../contacts/contacts-context';
import { useCircleService, useConnectionStatus } from './circle-context';

const QUERY_KEY = ['blockedUserIds'];
const RETRY_INTERVAL_MS = 5000;

export function useBlockedUserIds(): UseQueryResult<string[]> {
  const api = useApi();
  const isLive = useConnectionStatus() === 'live';
  return useQuery({
    queryKey: QUERY_KEY,
    queryFn: async () => (await api.listBlocks()).map(({ userId }) => userId),
    refetchInterval: ({ state }) =>
      isLive && state.status === 'error' ? RETRY_INTERVAL_MS : false,
  });
}

export function useBlockUser(userId: string): UseMutationResult<void, Error, void> {
  const { blockUser } = useCircleService();
  const { clearInvite } = useContactDirectory();
  const updateBlockedUserIds = useBlockedUserIdsUpdate();
  return useMutation({
    mutationFn: async () => {
      await blockUser(userId);
      updateBlockedUserIds((userIds) => [...new Set([userId, ...userIds])]);
      await clearInvite(userId);
    },
  });
}

export function useUnblockUser(userId: string): UseMutationResult<void, Error, void> {
  const api = useApi();
  const updateBlockedUserIds = useBlockedUserIdsUpdate();
  return useMutation({
    mutationFn: async () => {
      await api.unblockUser(userId);
      updateBlockedUserIds((userIds) => userIds.filter((id) => id !== userId));
    },
  });
}

/** Shows a confirmed change at once, and replaces any read that predates it. */
function useBlockedUserIdsUpdate(): (update: (userIds: string[]) => string[]) => void {
  const queryClient = useQueryClient();
  return (update) => {
    queryClient.setQueryData<string[]>(QUERY_KEY, (userIds) => userIds && update(userIds));
    void queryClient.invalidateQueries({ queryKey: QUERY_KEY });
  };
}
