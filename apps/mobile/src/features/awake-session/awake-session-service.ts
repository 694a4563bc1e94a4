import {
  durationMinutesSchema,
  type AwakeSession,
  type Clock,
  type DurationMinutes,
  type ErrorCode,
} from '@awake-now/protocol';
import dayjs from 'dayjs';
import { createStore, type StoreApi } from 'zustand/vanilla';

import type { ApiClient } from '../../api/api-client';
import { openPersistentStore, type PersistentStore } from '../../database/persistent-store';
import { AppError } from '../../errors/app-error';
import type { LocalDatabase } from '../../platform/database-provider';
import { createRetryingTask, type TaskScope } from '../../state/retrying-task';
import type { CircleService } from '../circle/circle-service';
import { getDurationMinutes, isSessionActive } from '../circle/session-time';
import { resolveOwnSessionState } from './own-session-state';
import { STORED_PENDING_ACTIONS, type PendingAction } from './pending-action';

/** A start that the server answers with one of these is dropped instead of retried. */
const REFUSAL_CODES: ErrorCode[] = ['session_finished', 'rate_limited', 'invalid_request'];

export interface AwakeSessionService {
  pendingActionStore: PersistentStore<PendingAction[]>;
  /** Why the server refused the latest start, or null. */
  refusalStore: StoreApi<{ error: AppError | null }>;
  /** Does nothing while a session is active. */
  startSession: (durationMinutes: DurationMinutes) => void;
  endSession: () => void;
  sendPendingActions: () => void;
}

interface AwakeSessionServiceOptions {
  api: Pick<ApiClient, 'startSession' | 'endSession'>;
  database: LocalDatabase;
  serverClock: Clock;
  circle: Pick<CircleService, 'circleStore' | 'setOwnSession'>;
  generateUuid: () => string;
  scope: TaskScope;
}

export async function openAwakeSessionService({
  api,
  database,
  serverClock,
  circle,
  generateUuid,
  scope,
}: AwakeSessionServiceOptions): Promise<AwakeSessionService> {
  const pendingActionStore = await openPersistentStore(database, STORED_PENDING_ACTIONS);
  const { getState: getActions, saveState: saveActions } = pendingActionStore;
  const refusalStore = createStore<{ error: AppError | null }>(() => ({ error: null }));

  const sendPendingActions = createRetryingTask(async () => {
    for (let action = getActions()[0]; action; action = getActions()[0]) {
      await (action.kind === 'start' ? sendStart(action) : sendEnd(action));
    }
  }, scope);

  async function sendStart(start: PendingAction): Promise<void> {
    const activeSession = await requestStart(start.session);
    const remainingActions = getActions().filter((action) => action !== start);
    if (!activeSession) {
      return saveActions(remainingActions);
    }
    circle.setOwnSession(activeSession);
    // The server may answer with a session that was already active; a queued end then ends that.
    return saveActions(
      remainingActions.map((action) =>
        action.session.id === start.session.id ? { ...action, session: activeSession } : action,
      ),
    );
  }

  /** Returns null if the duration has elapsed or the server refuses the start. */
  async function requestStart(session: AwakeSession): Promise<AwakeSession | null> {
    if (!isSessionActive(session, serverClock.getTimeMs())) {
      return null;
    }
    try {
      const durationMinutes = durationMinutesSchema.parse(getDurationMinutes(session));
      return await api.startSession({
        id: session.id,
        durationMinutes,
        tappedAt: session.startedAt,
      });
    } catch (error) {
      if (error instanceof AppError && REFUSAL_CODES.includes(error.errorCode)) {
        refusalStore.setState({ error });
        return null;
      }
      throw error;
    }
  }

  async function sendEnd(end: PendingAction): Promise<void> {
    // A late end would make the server record a session that it has already deleted.
    if (isSessionActive(end.session, serverClock.getTimeMs())) {
      await api.endSession(end.session.id);
    }
    if (getConfirmedSession()?.id === end.session.id) {
      circle.setOwnSession(null);
    }
    await saveActions(getActions().filter((action) => action !== end));
  }

  function getConfirmedSession(): AwakeSession | null {
    return circle.circleStore.getState().ownSession;
  }

  function getOwnSession(): AwakeSession | null {
    return resolveOwnSessionState(getConfirmedSession(), getActions(), serverClock.getTimeMs())
      .session;
  }

  function queueActions(actions: PendingAction[]): void {
    refusalStore.setState({ error: null });
    saveActions(actions).catch(scope.recordError).finally(sendPendingActions);
  }

  function startSession(durationMinutes: DurationMinutes): void {
    if (!getOwnSession()) {
      const tappedAt = dayjs(serverClock.getTimeMs());
      const endsAt = tappedAt.add(durationMinutes, 'minute').toISOString();
      const session = { id: generateUuid(), startedAt: tappedAt.toISOString(), endsAt };
      queueActions([...getActions(), { kind: 'start', session }]);
    }
  }

  /** Cancels a queued start and still queues the end, because that start may be in transit. */
  function endSession(): void {
    const session = getOwnSession();
    if (session) {
      const otherActions = getActions().filter((action) => action.session.id !== session.id);
      queueActions([...otherActions, { kind: 'end', session }]);
    }
  }

  return { pendingActionStore, refusalStore, startSession, endSession, sendPendingActions };
}
