import { useStore } from 'zustand';

import { createRequiredContext } from '../../state/required-context';
import type { Circle, CircleService, ConnectionStatus } from './circle-service';

export const [CircleContext, useCircleService] = createRequiredContext<CircleService>('Circle');

/** Returns the cached circle, whose sessions may have expired, or null before the first read. */
export function useCircle(): Circle | null {
  return useStore(useCircleService().circleStore);
}

export function useConnectionStatus(): ConnectionStatus {
  return useStore(useCircleService().connectionStore);
}
