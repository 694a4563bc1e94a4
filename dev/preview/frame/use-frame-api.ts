import type { DevicePlatform } from '@awake-now/protocol';
import { useEffect, useState } from 'react';
import initSqlJs from 'sql.js/dist/sql-wasm-inline.js';

import { createFakePhone, type FakePhone } from '../../fakes/fake-phone';
import { SERVER_URLS } from '../server-urls';
import { createFontScaleSetter } from './font-scale';
import { FRAME_READY_MESSAGE, type SafeAreaInsets } from './frame-api';

const DEFAULT_INSETS: Record<DevicePlatform, SafeAreaInsets> = {
  ios: { top: 47, bottom: 34 },
  android: { top: 40, bottom: 24 },
};

interface AppLaunch {
  launchId: string;
  phone: FakePhone;
  insets: SafeAreaInsets;
}

/** Defines the frame's API on `window`, and returns the latest launch requested through it. */
export function useFrameApi(): AppLaunch | undefined {
  const [launch, setLaunch] = useState<AppLaunch>();

  useEffect(() => {
    window.installApp = async (options) => {
      const environment = { apiUrl: SERVER_URLS.apiUrl, fetch, sqlJs: await initSqlJs() };
      const phone = await createFakePhone(environment, options);
      const insets = options.insets ?? DEFAULT_INSETS[options.platform];
      window.phone = phone;
      window.launchApp = () => setLaunch({ launchId: crypto.randomUUID(), phone, insets });
    };
    window.setInsets = (insets) => setLaunch((current) => current && { ...current, insets });
    window.setFontScale = createFontScaleSetter();
    window.parent.postMessage(FRAME_READY_MESSAGE);
  }, []);

  return launch;
}
