import type { ReactElement } from 'react';

import { DurationPicker } from './DurationPicker';

export function DefaultDurationSheet(): ReactElement {
  return (
    <DurationPicker title="Default duration" description="How long one tap shows that you’re up." />
  );
}
