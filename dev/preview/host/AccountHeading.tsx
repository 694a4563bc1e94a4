import { loadAccount } from '@awake-now/mobile/src/features/auth/account';
import { formatPhoneNumber } from '@awake-now/protocol';
import type { ReactElement } from 'react';

import type { FakePhone } from '../../fakes/fake-phone';
import { SEED_PEOPLE } from '../../seed/seed-people';
import { usePolledValue } from '../use-polled-value';

/** Names the user who is signed in on `phone`. */
export function AccountHeading({ phone }: { phone: FakePhone }): ReactElement {
  const phoneNumber = usePolledValue(phone.secureStorage, loadAccount)?.phoneNumber;
  const person = Object.values(SEED_PEOPLE).find((seed) => seed.phoneNumber === phoneNumber);
  return (
    <hgroup>
      <h2>{person?.name ?? 'New user'}</h2>
      <p>{phoneNumber ? formatPhoneNumber(phoneNumber) : 'Not signed in'}</p>
      <p>{phone.deviceInfo.deviceModel}</p>
    </hgroup>
  );
}
