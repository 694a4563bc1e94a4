import type { ReactElement } from 'react';

import { AddPeopleScreen } from '../features/add-people/AddPeopleScreen';
import { DeleteAccountSheet, SignOutSheet } from '../features/auth/SignOutSheets';
import { FirstDurationSheet } from '../features/awake-session/FirstDurationSheet';
import { BlockedScreen } from '../features/circle/BlockedScreen';
import { FriendDetailSheet } from '../features/friend-detail/FriendDetailSheet';
import { HomeScreen } from '../features/home/HomeScreen';
import { DoNotDisturbGuideScreen } from '../features/notifications/DoNotDisturbGuideScreen';
import { ReportNoteScreen } from '../features/problem-report/ReportNoteScreen';
import { ReportPreviewScreen } from '../features/problem-report/ReportPreviewScreen';
import { DefaultDurationSheet } from '../features/settings/DefaultDurationSheet';
import { SettingsScreen } from '../features/settings/SettingsScreen';
import { Stack, StackNavigator } from './StackNavigator';

export function MainNavigator(): ReactElement {
  return (
    <StackNavigator
      sheets={
        <>
          <Stack.Screen name="FirstDuration" component={FirstDurationSheet} />
          <Stack.Screen name="DefaultDuration" component={DefaultDurationSheet} />
          <Stack.Screen name="FriendDetail" component={FriendDetailSheet} />
          <Stack.Screen name="SignOut" component={SignOutSheet} />
          <Stack.Screen name="DeleteAccount" component={DeleteAccountSheet} />
        </>
      }
    >
      <Stack.Screen
        name="Home"
        component={HomeScreen}
        options={{ title: 'Home', headerShown: false }}
      />
      <Stack.Screen
        name="AddPeople"
        component={AddPeopleScreen}
        options={{ title: 'Add people' }}
      />
      <Stack.Screen name="Settings" component={SettingsScreen} options={{ title: 'Settings' }} />
      <Stack.Screen
        name="DoNotDisturbGuide"
        component={DoNotDisturbGuideScreen}
        options={{ title: 'Do Not Disturb' }}
      />
      <Stack.Screen name="Blocked" component={BlockedScreen} options={{ title: 'Blocked' }} />
      <Stack.Group screenOptions={{ title: 'Report a problem' }}>
        <Stack.Screen name="ReportNote" component={ReportNoteScreen} />
        <Stack.Screen name="ReportPreview" component={ReportPreviewScreen} />
      </Stack.Group>
    </StackNavigator>
  );
}
