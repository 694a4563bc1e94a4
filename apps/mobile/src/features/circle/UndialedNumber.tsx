import { formatPhoneNumber } from '@awake-now/protocol';
import type { ReactElement } from 'react';

import { Message } from '../../ui/Message';

/** Not an error: iOS reports a cancelled call prompt and a missing dialer alike. */
export function UndialedNumber({
  phoneNumber,
}: {
  phoneNumber: string | null;
}): ReactElement | null {
  if (phoneNumber === null) {
    return null;
  }
  return <Message tone="info" text={`The number is\n${formatPhoneNumber(phoneNumber)}`} />;
}
