import type { ReactElement } from 'react';

import { DurationPicker } from '../settings/DurationPicker';
import { useAwakeSessionService } from './awake-session-context';

export function FirstDurationSheet(): ReactElement {
  const { startSession } = useAwakeSessionService();
  return (
    <DurationPicker
      title="Show you’re up for…"
      description="It ends by itself. Next time it’s one tap."
      onSelect={startSession}
    />
  );
}
