import { useStore } from 'zustand';

import { useServerTime } from '../../api/server-clock-context';
import { createRequiredContext } from '../../state/required-context';
import { useCircle } from '../circle/circle-context';
import type { AwakeSessionService } from './awake-session-service';
import { resolveOwnSessionState, type OwnSessionState } from './own-session-state';

export const [AwakeSessionContext, useAwakeSessionService] =
  createRequiredContext<AwakeSessionService>('AwakeSession');

export function useOwnSessionState(): OwnSessionState {
  const confirmedSession = useCircle().ownSession;
  const pendingActions = useStore(useAwakeSessionService().pendingActionStore);
  return useServerTime((timeMs) =>
    resolveOwnSessionState(confirmedSession, pendingActions, timeMs),
  );
}
