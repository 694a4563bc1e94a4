import { useStore } from 'zustand';

import { useServerTime } from '../../api/server-clock-context';
import { createRequiredContext } from '../../state/required-context';
import { useCircle } from '../circle/circle-context';
import type { AwakeSessionService } from './awake-session-service';
import { resolveOwnStatus, type OwnStatus } from './own-status';

export const [AwakeSessionContext, useAwakeSessionService] =
  createRequiredContext<AwakeSessionService>('AwakeSession');

export function useOwnStatus(): OwnStatus {
  const confirmedSession = useCircle().ownSession;
  const pendingActions = useStore(useAwakeSessionService().pendingActionStore);
  return useServerTime((timeMs) => resolveOwnStatus(confirmedSession, pendingActions, timeMs));
}
