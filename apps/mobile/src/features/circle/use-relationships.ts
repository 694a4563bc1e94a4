import { useCircle } from './circle-context';
import { useBlockedUserIds } from './use-blocks';

export type Relationship = 'mutual' | 'waiting' | 'blocked' | 'notAdded';

export const RELATIONSHIP_LABELS: Record<Relationship, string> = {
  mutual: 'In your circle',
  waiting: 'Waiting for them to add you',
  blocked: 'Blocked',
  notAdded: 'On the app',
};

/** Returns a function that gives the user's relationship to another user of the app. */
export function useRelationships(): (userId: string) => Relationship {
  const { members } = useCircle();
  const { data: blockedUserIds } = useBlockedUserIds();
  return (userId) => {
    const member = members?.find((candidate) => candidate.userId === userId);
    if (member) {
      return member.isMutual ? 'mutual' : 'waiting';
    }
    return blockedUserIds?.includes(userId) ? 'blocked' : 'notAdded';
  };
}
