import type { ReactElement } from 'react';

import { CodeHelpSheet } from '../features/auth/CodeHelpSheet';
import { CodeScreen } from '../features/auth/CodeScreen';
import { CountryPickerScreen } from '../features/auth/CountryPickerScreen';
import { PhoneSignInScreen } from '../features/auth/PhoneSignInScreen';
import { WelcomeScreen } from '../features/onboarding/WelcomeScreen';
import { Stack, StackNavigator } from './StackNavigator';

export function SignInNavigator(): ReactElement {
  return (
    <StackNavigator sheets={<Stack.Screen name="CodeHelp" component={CodeHelpSheet} />}>
      <Stack.Screen name="Welcome" component={WelcomeScreen} options={{ headerShown: false }} />
      <Stack.Screen name="PhoneSignIn" component={PhoneSignInScreen} />
      <Stack.Screen
        name="CountryPicker"
        component={CountryPickerScreen}
        options={{ title: 'Country' }}
      />
      <Stack.Screen name="Code" component={CodeScreen} />
    </StackNavigator>
  );
}
