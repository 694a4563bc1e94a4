import type { SystemUi } from '@awake-now/mobile/src/platform/system-ui';

export interface FakeSystemUi extends SystemUi {
  sharedTexts: string[];
  /** Web pages, and `app-settings:` for each visit to the system settings. */
  openedUrls: string[];
  isSplashScreenVisible: boolean;
}

export function createFakeSystemUi(): FakeSystemUi {
  const systemUi: FakeSystemUi = {
    sharedTexts: [],
    openedUrls: [],
    isSplashScreenVisible: true,
    shareText: (text) => {
      systemUi.sharedTexts.push(text);
      return Promise.resolve();
    },
    openAppSettings: () => {
      systemUi.openedUrls.push('app-settings:');
      return Promise.resolve();
    },
    openWebPage: (url) => {
      systemUi.openedUrls.push(url);
      return Promise.resolve();
    },
    hideSplashScreen: () => {
      systemUi.isSplashScreenVisible = false;
    },
  };
  return systemUi;
}
