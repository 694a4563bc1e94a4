import { useState } from 'react';

import { useErrorLog } from '../../errors/error-log';
import { useDependencies } from '../../platform/dependencies-context';
import type { MatchedContact } from '../contacts/contact-directory';

interface Call {
  callContact: (contact: MatchedContact) => void;
  /** Set if the dialer did not open, so that the user can dial the number herself. */
  undialedNumber: string | null;
}

export function useCall(onDialerOpened?: () => void): Call {
  const { dialer } = useDependencies();
  const { recordError } = useErrorLog();
  const [undialedNumber, setUndialedNumber] = useState<string | null>(null);
  return {
    undialedNumber,
    callContact: ({ dialNumber }) => {
      dialer.dialNumber(dialNumber).then((hasOpened) => {
        setUndialedNumber(hasOpened ? null : dialNumber);
        if (hasOpened) {
          onDialerOpened?.();
        }
      }, recordError);
    },
  };
}
