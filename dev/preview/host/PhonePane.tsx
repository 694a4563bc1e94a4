import type { DevicePlatform } from '@awake-now/protocol';
import { useRef, type ReactElement } from 'react';

import type { SeedPerson } from '../../seed/seed-people';
import type { ServerState } from '../../server/control-protocol';
import { FRAME_PATH } from '../frame/frame-api';
import { AccountHeading } from './AccountHeading';
import { PhoneRecords } from './PhoneRecords';
import { PhoneSwitches } from './PhoneSwitches';
import { useFramePhone } from './use-frame-phone';

interface PhonePaneProps {
  owner: SeedPerson;
  platform: DevicePlatform;
  serverState: ServerState | null | undefined;
}

/** One phone in an iframe, with its controls and what its fakes recorded. */
export function PhonePane({ owner, platform, serverState }: PhonePaneProps): ReactElement {
  const frameRef = useRef<HTMLIFrameElement>(null);
  const { phone, errorMessage, restartApp, reinstallApp } = useFramePhone(
    frameRef,
    owner,
    platform,
  );
  const title = `${owner.name}’s phone`;

  return (
    <section className="pane" aria-label={title}>
      <iframe ref={frameRef} src={FRAME_PATH} title={title} />
      <aside>
        {phone && <AccountHeading phone={phone} />}
        {errorMessage && <p role="alert">{errorMessage}</p>}
        <div className="actions">
          <button disabled={!phone} onClick={restartApp}>
            Restart app
          </button>
          <button onClick={reinstallApp}>Fresh install</button>
        </div>
        {phone && <PhoneSwitches phone={phone} />}
        {phone && serverState && <PhoneRecords phone={phone} serverState={serverState} />}
      </aside>
    </section>
  );
}
