import type { AwakeSession } from '@awake-now/protocol';

import { isSessionActive } from '../circle/session-time';
import type { PendingAction } from './pending-action';

export interface OwnSessionState {
  /** Null if the user is not up. */
  session: AwakeSession | null;
  /** False while the circle may still see an earlier state. */
  isConfirmed: boolean;
}

/** Returns the state that the user will have once `pendingActions` have been sent. */
export function resolveOwnSessionState(
  confirmedSession: AwakeSession | null,
  pendingActions: PendingAction[],
  timeMs: number,
): OwnSessionState {
  const latestAction = pendingActions
    .filter(({ session }) => isSessionActive(session, timeMs))
    .pop();
  if (!latestAction) {
    const isActive = isSessionActive(confirmedSession, timeMs);
    return { session: isActive ? confirmedSession : null, isConfirmed: true };
  }
  if (latestAction.kind === 'end') {
    return { session: null, isConfirmed: false };
  }
  // The poll confirms a start whose own response was lost.
  const isConfirmed = latestAction.session.id === confirmedSession?.id;
  return { session: latestAction.session, isConfirmed };
}
