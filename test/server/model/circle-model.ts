import { MS_PER_MINUTE, type AwakeSession } from '@awake-now/protocol';

interface Account {
  id: string;
  isSignedIn: boolean;
  linkTargetIds: Set<string>;
  latestSession: AwakeSession | null;
}

export type CircleModel = ReturnType<typeof createCircleModel>;

/** The rules for accounts, links, blocks and sessions. It shares no code with the server. */
export function createCircleModel(getTimeMs: () => number) {
  const accounts = new Map<string, Account>();
  /** Oldest first. */
  let blocks: { blockerId: string; blockedId: string }[] = [];

  /** If two users have blocked each other, only the earlier block is in effect. */
  function findBlockerId(...userIds: [string, string]) {
    return blocks.find(
      ({ blockerId, blockedId }) => userIds.includes(blockerId) && userIds.includes(blockedId),
    )?.blockerId;
  }

  function listOtherIds(userId: string) {
    return [...accounts.keys()].filter((id) => id !== userId).sort();
  }

  function hasLink(ownerId: string, targetId: string) {
    return accounts.get(ownerId)?.linkTargetIds.has(targetId) ?? false;
  }

  function isMutual(userId: string, otherId: string) {
    return hasLink(userId, otherId) && hasLink(otherId, userId) && !findBlockerId(userId, otherId);
  }

  function getActiveSession(userId: string) {
    const session = accounts.get(userId)?.latestSession;
    return session && Date.parse(session.endsAt) > getTimeMs() ? session : null;
  }

  function signIn(id: string) {
    const newAccount = { id, linkTargetIds: new Set<string>(), latestSession: null };
    accounts.set(id, { ...(accounts.get(id) ?? newAccount), isSignedIn: true });
  }

  function signOut(account: Account) {
    account.isSignedIn = false;
    account.latestSession = null;
  }

  /** Returns the error code of a refusal. */
  function addLink(account: Account, targetId: string) {
    if (!accounts.has(targetId) || findBlockerId(account.id, targetId)) {
      return 'user_not_found';
    }
    account.linkTargetIds.add(targetId);
  }

  function removeLink(account: Account, targetId: string) {
    account.linkTargetIds.delete(targetId);
  }

  function blockUser(account: Account, blockedId: string) {
    blocks.push({ blockerId: account.id, blockedId });
    account.linkTargetIds.delete(blockedId);
    accounts.get(blockedId)?.linkTargetIds.delete(account.id);
  }

  function unblockUser({ id }: Account, targetId: string) {
    blocks = blocks.filter(
      ({ blockerId, blockedId }) => blockerId !== id || blockedId !== targetId,
    );
  }

  /** Returns whether a new session started. */
  function startSession(account: Account, { id, durationMinutes, tappedAt }) {
    if (getActiveSession(account.id)) {
      return false;
    }
    const startedAt = new Date(Math.min(Date.parse(tappedAt), getTimeMs()));
    const endsAt = new Date(startedAt.getTime() + durationMinutes * MS_PER_MINUTE);
    account.latestSession = {
      id,
      startedAt: startedAt.toISOString(),
      endsAt: endsAt.toISOString(),
    };
    return true;
  }

  function endSession(account: Account) {
    account.latestSession = null;
  }

  function getCircle(viewerId: string) {
    const otherIds = listOtherIds(viewerId);
    return {
      ownSession: getActiveSession(viewerId),
      members: otherIds
        .filter((userId) => hasLink(viewerId, userId))
        .map((userId) => ({
          userId,
          isMutual: isMutual(viewerId, userId),
          session: isMutual(viewerId, userId) ? getActiveSession(userId) : null,
        })),
    };
  }

  function getVisibleUsers(viewerId: string) {
    const otherIds = listOtherIds(viewerId);
    return {
      blockedIds: otherIds.filter((userId) => findBlockerId(viewerId, userId) === viewerId),
      matchedIds: otherIds.filter((userId) => findBlockerId(viewerId, userId) !== userId),
    };
  }

  return {
    accounts,
    isMutual,
    getActiveSession,
    getCircle,
    getVisibleUsers,
    signIn,
    signOut,
    addLink,
    removeLink,
    blockUser,
    unblockUser,
    startSession,
    endSession,
  };
}
