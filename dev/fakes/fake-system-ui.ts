import type { SystemUi } from '@awake-now/mobile/src/platform/system-ui';

export interface FakeSystemUi extends SystemUi {
  sharedTexts: string[];
  /** Web pages, and `app-settings:` for each visit to the system settings. */
  openedUrls: string[];
}

export function createFakeSystemUi(): FakeSystemUi {
  const sharedTexts: string[] = [];
  const openedUrls: string[] = [];
  return {
    sharedTexts,
    openedUrls,
    shareText: (text) => {
      sharedTexts.push(text);
      return Promise.resolve();
    },
    openAppSettings: () => {
      openedUrls.push('app-settings:');
      return Promise.resolve();
    },
    openWebPage: (url) => {
      openedUrls.push(url);
      return Promise.resolve();
    },
    hideSplashScreen: () => undefined,
  };
}
