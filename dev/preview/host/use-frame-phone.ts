import type { Account } from '@awake-now/mobile/src/features/auth/account';
import type { DevicePlatform } from '@awake-now/protocol';
import { useEffect, useEffectEvent, useState, type RefObject } from 'react';

import type { FakePhone } from '../../fakes/fake-phone';
import { buildAddressBook, type SeedPerson } from '../../seed/seed-people';
import { signInUser } from '../../server/api-user';
import { FRAME_READY_MESSAGE } from '../frame/frame-api';
import { SERVER_URLS } from '../server-urls';

interface FramePhone {
  phone: FakePhone | undefined;
  errorMessage: string | undefined;
  restartApp: () => void;
  /** Starts the app with no account, stored data or permissions. */
  reinstallApp: () => void;
}

/** Starts the app, signed in as `owner`, each time that the iframe in `frameRef` loads. */
export function useFramePhone(
  frameRef: RefObject<HTMLIFrameElement | null>,
  owner: SeedPerson,
  platform: DevicePlatform,
): FramePhone {
  const [state, setState] = useState<{ phone?: FakePhone; errorMessage?: string }>({});

  async function startApp(account?: Account): Promise<void> {
    const frame = frameRef.current?.contentWindow;
    const { timeZone } = Intl.DateTimeFormat().resolvedOptions();
    await frame?.installApp({ platform, timeZone, account, contacts: buildAddressBook(owner) });
    frame?.launchApp();
    setState({ phone: frame?.phone });
  }

  function showError(error: unknown): void {
    setState({ errorMessage: String(error) });
  }

  const handleMessage = useEffectEvent(({ source, data }: MessageEvent) => {
    if (source === frameRef.current?.contentWindow && data === FRAME_READY_MESSAGE) {
      signInUser(SERVER_URLS, owner.phoneNumber)
        .then(({ account }) => startApp(account))
        .catch(showError);
    }
  });

  useEffect(() => {
    const listener = (event: MessageEvent): void => handleMessage(event);
    window.addEventListener('message', listener);
    return () => window.removeEventListener('message', listener);
  }, []);

  return {
    phone: state.phone,
    errorMessage: state.errorMessage,
    restartApp: () => frameRef.current?.contentWindow?.launchApp(),
    reinstallApp: () => void startApp().catch(showError),
  };
}
