/** What the server stores about a user. docs/mobile-release.md maps each type to its data. */
const COLLECTED_DATA_TYPES = [
  'PhoneNumber',
  'Contacts',
  'UserID',
  'DeviceID',
  'ProductInteraction',
  'CustomerSupport',
  'OtherDiagnosticData',
];

/** The reason codes for the APIs that React Native and the Expo modules call. */
const REASON_CODES_BY_API_CATEGORY = {
  DiskSpace: ['E174.1'],
  FileTimestamp: ['C617.1'],
  SystemBootTime: ['35F9.1'],
  UserDefaults: ['CA92.1'],
};

export const PRIVACY_MANIFEST = {
  NSPrivacyTracking: false,
  NSPrivacyCollectedDataTypes: COLLECTED_DATA_TYPES.map((dataType) => ({
    NSPrivacyCollectedDataType: `NSPrivacyCollectedDataType${dataType}`,
    NSPrivacyCollectedDataTypeLinked: true,
    NSPrivacyCollectedDataTypeTracking: false,
    NSPrivacyCollectedDataTypePurposes: ['NSPrivacyCollectedDataTypePurposeAppFunctionality'],
  })),
  NSPrivacyAccessedAPITypes: Object.entries(REASON_CODES_BY_API_CATEGORY).map(
    ([category, reasonCodes]) => ({
      NSPrivacyAccessedAPIType: `NSPrivacyAccessedAPICategory${category}`,
      NSPrivacyAccessedAPITypeReasons: reasonCodes,
    }),
  ),
};
