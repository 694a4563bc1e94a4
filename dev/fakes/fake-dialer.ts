import type { Dialer } from '@awake-now/mobile/src/platform/dialer';

export interface FakeDialer extends Dialer {
  dialedNumbers: string[];
  /** An unavailable dialer does not open, as on a tablet or after a cancelled prompt. */
  setAvailable: (isAvailable: boolean) => void;
}

export function createFakeDialer(): FakeDialer {
  const dialedNumbers: string[] = [];
  let isAvailable = true;
  return {
    dialedNumbers,
    dialNumber: (phoneNumber) => {
      if (isAvailable) {
        dialedNumbers.push(phoneNumber);
      }
      return Promise.resolve(isAvailable);
    },
    setAvailable: (isNowAvailable) => {
      isAvailable = isNowAvailable;
    },
  };
}
