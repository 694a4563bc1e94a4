import type { Region } from '@awake-now/protocol';

export type RouteParams = {
  Welcome: undefined;
  PhoneSignIn: { region: Region } | undefined;
  CountryPicker: { selectedRegion: Region };
  Code: { phoneNumber: string; region: Region };
  ContactsPermission: undefined;
  NotificationPermission: undefined;
  Home: undefined;
  AddPeople: undefined;
  Settings: undefined;
  DoNotDisturbGuide: undefined;
  Blocked: undefined;
  ReportNote: undefined;
  ReportPreview: undefined;
  FirstDuration: undefined;
  DefaultDuration: undefined;
  FriendDetail: { userId: string };
  CodeHelp: undefined;
  SignOut: undefined;
  DeleteAccount: undefined;
};

// Types `useNavigation` in the features, which may not import this directory.
declare global {
  namespace ReactNavigation {
    interface RootParamList extends RouteParams {}
  }
}
