import {
  circleResponseSchema,
  type AwakeSession,
  type CircleMember,
  type CircleResponse,
} from '@awake-now/protocol';
import { createStore, type StoreApi } from 'zustand/vanilla';

import type { ApiClient } from '../../api/api-client';
import type { ServerClock } from '../../api/server-clock';
import { openPersistentStore, type PersistentStore } from '../../database/persistent-store';
import type { StoredValue } from '../../database/stored-value';
import type { LocalDatabase } from '../../platform/database-provider';
import type { TaskScope } from '../../state/retrying-task';
import { startCirclePoll } from './poll-circle';

export interface Circle {
  ownSession: AwakeSession | null;
  /** Null until the circle has been read once. */
  members: CircleMember[] | null;
}

/** `connecting` until the first request since the app came to the foreground has an outcome. */
export type ConnectionStatus = 'connecting' | 'live' | 'offline';

const STORED_CIRCLE: StoredValue<Circle> = {
  key: 'circle_cache',
  schema: circleResponseSchema
    .pick({ ownSession: true })
    .extend({ members: circleResponseSchema.shape.members.nullable() }),
  defaultValue: { ownSession: null, members: null },
};

export interface CircleService {
  circleStore: PersistentStore<Circle>;
  connectionStore: StoreApi<ConnectionStatus>;
  /** Replaces any poll in flight with a fresh read. */
  startPolling: () => void;
  stopPolling: () => void;
  setOwnSession: (ownSession: AwakeSession | null) => void;
  /** Returns the linked user's id. */
  addLink: (phoneHash: string) => Promise<string>;
  removeLink: (userId: string) => Promise<void>;
  blockUser: (userId: string) => Promise<void>;
}

interface CircleServiceOptions {
  api: Pick<ApiClient, 'getCircle' | 'pollCircle' | 'addLink' | 'removeLink' | 'blockUser'>;
  database: LocalDatabase;
  serverClock: Pick<ServerClock, 'recordServerTime'>;
  scope: TaskScope;
}

export async function openCircleService({
  api,
  database,
  serverClock,
  scope,
}: CircleServiceOptions): Promise<CircleService> {
  const circleStore = await openPersistentStore(database, STORED_CIRCLE);
  const connectionStore = createStore<ConnectionStatus>(() => 'connecting');
  let pollController: AbortController | null = null;

  function storeResponse({ serverTime, ownSession, members }: CircleResponse): void {
    serverClock.recordServerTime(serverTime).catch(scope.recordError);
    circleStore.saveState({ ownSession, members }).catch(scope.recordError);
    connectionStore.setState('live');
  }

  function startPolling(): void {
    pollController?.abort();
    pollController = new AbortController();
    startCirclePoll({
      api,
      signal: pollController.signal,
      onCircle: storeResponse,
      onUnreachable: () => connectionStore.setState('offline'),
    });
  }

  function stopPolling(): void {
    pollController?.abort();
    pollController = null;
    connectionStore.setState('connecting');
  }

  /** Restarts the poll, because a reply that predates the write would undo it on screen. */
  function applyConfirmedWrite(change: Partial<Circle>): void {
    circleStore.saveState({ ...circleStore.getState(), ...change }).catch(scope.recordError);
    if (pollController) {
      startPolling();
    }
  }

  function updateMembers(update: (members: CircleMember[]) => CircleMember[]): void {
    const { members } = circleStore.getState();
    applyConfirmedWrite({ members: members && update(members) });
  }

  /** The poll may have reported the member already, and with more detail. */
  function addMember(userId: string): void {
    updateMembers((members) =>
      members.some((member) => member.userId === userId)
        ? members
        : [...members, { userId, isMutual: false, session: null }],
    );
  }

  function removeMember(userId: string): void {
    updateMembers((members) => members.filter((member) => member.userId !== userId));
  }

  return {
    circleStore,
    connectionStore,
    startPolling,
    stopPolling,
    setOwnSession: (ownSession) => applyConfirmedWrite({ ownSession }),
    addLink: async (phoneHash) => {
      const userId = await api.addLink(phoneHash);
      addMember(userId);
      return userId;
    },
    removeLink: async (userId) => {
      await api.removeLink(userId);
      removeMember(userId);
    },
    blockUser: async (userId) => {
      await api.blockUser(userId);
      removeMember(userId);
    },
  };
}
