import { useStore } from 'zustand';

import { createRequiredContext } from '../../state/required-context';
import type { Circle, CircleService, ConnectionStatus } from './circle-service';

export const [CircleContext, useCircleService] = createRequiredContext<CircleService>('Circle');

/** Returns the cached circle, whose sessions may have expired. */
export function useCircle(): Circle {
  return useStore(useCircleService().circleStore);
}

export function useConnectionStatus(): ConnectionStatus {
  return useStore(useCircleService().connectionStore);
}
