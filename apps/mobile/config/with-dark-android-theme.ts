import { AndroidConfig, withAndroidStyles, type ConfigPlugin } from 'expo/config-plugins';

import { colors } from '../src/ui/theme';

const { assignStylesValue, getAppThemeGroup } = AndroidConfig.Styles;

const THEME_ATTRIBUTES = {
  // Text cursors, selection handles and the time picker dialog.
  colorAccent: colors.accent,
  'android:colorBackgroundFloating': colors.surface,
  // React Native styles the navigation bar before Expo applies `userInterfaceStyle`, so on a phone
  // in light mode the three-button bar would get a white scrim.
  'android:enforceNavigationBarContrast': 'false',
  'android:windowLightNavigationBar': 'false',
};

/** Applies the app's colors to the parts of the screen that Android draws. */
const withDarkAndroidTheme: ConfigPlugin = (appConfig) =>
  withAndroidStyles(appConfig, (config) => {
    const parent = getAppThemeGroup();
    for (const [name, value] of Object.entries(THEME_ATTRIBUTES)) {
      config.modResults = assignStylesValue(config.modResults, { add: true, parent, name, value });
    }
    return config;
  });

export default withDarkAndroidTheme;
