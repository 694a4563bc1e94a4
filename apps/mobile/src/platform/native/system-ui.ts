import * as SplashScreen from 'expo-splash-screen';
import { Linking, Share } from 'react-native';

import type { SystemUi } from '../system-ui';

/** Keeps the splash screen visible until `hideSplashScreen`. Call it before the first render. */
export function createSystemUi(): SystemUi {
  void SplashScreen.preventAutoHideAsync();

  return {
    shareText: async (text) => {
      await Share.share({ message: text });
    },
    openAppSettings: () => Linking.openSettings(),
    openWebPage: (url) => Linking.openURL(url),
    hideSplashScreen: SplashScreen.hide,
  };
}
