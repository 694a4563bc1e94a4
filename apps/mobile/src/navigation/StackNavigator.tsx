import { DarkTheme, NavigationContainer, type Theme } from '@react-navigation/native';
import {
  createNativeStackNavigator,
  type NativeStackNavigationOptions,
} from '@react-navigation/native-stack';
import type { ReactElement, ReactNode } from 'react';
import { Platform, useWindowDimensions } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

import { useDependencies } from '../platform/dependencies-context';
import { colors, typography } from '../ui/theme';
import type { RouteParams } from './routes';

export const Stack = createNativeStackNavigator<RouteParams>();

const NAVIGATION_THEME: Theme = {
  ...DarkTheme,
  colors: {
    primary: colors.accent,
    background: colors.background,
    card: colors.backgroundTop,
    text: colors.text,
    border: colors.divider,
    notification: colors.accent,
  },
};

function useFullScreenOptions(): NativeStackNavigationOptions {
  const isMotionReduced = useReducedMotion();
  const { fontScale } = useWindowDimensions();
  // A header has one line. iOS never scales its title; Android would, and cut it off.
  const titleScale = Platform.OS === 'ios' ? 1 : fontScale;
  const { fontFamily, fontSize } = typography.heading;
  return {
    title: '',
    animation: isMotionReduced ? 'fade' : 'default',
    headerShown: true,
    headerShadowVisible: false,
    headerTintColor: colors.text,
    headerBackButtonDisplayMode: 'minimal',
    headerTitleStyle: { fontFamily, fontSize: Math.round(fontSize / titleScale) },
  };
}

interface StackNavigatorProps {
  /** `Stack.Screen` elements that are presented as sheets. */
  sheets?: ReactNode;
  children: ReactNode;
}

export function StackNavigator({ sheets, children }: StackNavigatorProps): ReactElement {
  const { sheetPresentation, systemUi } = useDependencies();
  const fullScreenOptions = useFullScreenOptions();
  return (
    <NavigationContainer theme={NAVIGATION_THEME} onReady={systemUi.hideSplashScreen}>
      <Stack.Navigator screenOptions={{ headerShown: false }}>
        <Stack.Group screenOptions={fullScreenOptions}>{children}</Stack.Group>
        <Stack.Group {...sheetPresentation}>{sheets}</Stack.Group>
      </Stack.Navigator>
    </NavigationContainer>
  );
}
