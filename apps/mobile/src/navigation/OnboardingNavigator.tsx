import type { ReactElement } from 'react';

import { ContactsPermissionScreen } from '../features/onboarding/ContactsPermissionScreen';
import { NotificationPermissionScreen } from '../features/onboarding/NotificationPermissionScreen';
import { Stack, StackNavigator } from './StackNavigator';

export function OnboardingNavigator(): ReactElement {
  return (
    <StackNavigator>
      <Stack.Group screenOptions={{ headerShown: false }}>
        <Stack.Screen name="ContactsPermission" component={ContactsPermissionScreen} />
        <Stack.Screen name="NotificationPermission" component={NotificationPermissionScreen} />
      </Stack.Group>
    </StackNavigator>
  );
}
