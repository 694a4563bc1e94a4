import { DarkTheme, NavigationContainer, type Theme } from '@react-navigation/native';
import {
  createNativeStackNavigator,
  type NativeStackNavigationOptions,
} from '@react-navigation/native-stack';
import type { ReactElement, ReactNode } from 'react';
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

const HEADER_OPTIONS: NativeStackNavigationOptions = {
  title: '',
  headerShadowVisible: false,
  headerTintColor: colors.text,
  headerBackButtonDisplayMode: 'minimal',
  headerTitleStyle: {
    fontFamily: typography.heading.fontFamily,
    fontSize: typography.heading.fontSize,
  },
};

interface StackNavigatorProps {
  /** `Stack.Screen` elements that are presented as sheets. */
  sheets?: ReactNode;
  children: ReactNode;
}

export function StackNavigator({ sheets, children }: StackNavigatorProps): ReactElement {
  const { sheetPresentation, systemUi } = useDependencies();
  const animation = useReducedMotion() ? 'fade' : 'default';
  return (
    <NavigationContainer theme={NAVIGATION_THEME} onReady={systemUi.hideSplashScreen}>
      <Stack.Navigator screenOptions={{ headerShown: false }}>
        <Stack.Group screenOptions={{ ...HEADER_OPTIONS, headerShown: true, animation }}>
          {children}
        </Stack.Group>
        <Stack.Group {...sheetPresentation}>{sheets}</Stack.Group>
      </Stack.Navigator>
    </NavigationContainer>
  );
}
