/** The union of the reason codes in the manifests of React Native, the Expo modules and Sentry. */
const REASON_CODES_BY_API_CATEGORY = {
  UserDefaults: ['CA92.1'],
  FileTimestamp: ['0A2A.1', '3B52.1', 'C617.1'],
  DiskSpace: ['85F4.1', 'E174.1'],
  SystemBootTime: ['35F9.1'],
};

function describeCollectedData(dataType: string, { isLinkedToUser }: { isLinkedToUser: boolean }) {
  return {
    NSPrivacyCollectedDataType: `NSPrivacyCollectedDataType${dataType}`,
    NSPrivacyCollectedDataTypeLinked: isLinkedToUser,
    NSPrivacyCollectedDataTypeTracking: false,
    NSPrivacyCollectedDataTypePurposes: ['NSPrivacyCollectedDataTypePurposeAppFunctionality'],
  };
}

/** Apple's privacy manifest. Bets stay on the phone, so they are not collected data. */
export const privacyManifest = {
  NSPrivacyTracking: false,
  NSPrivacyCollectedDataTypes: [
    describeCollectedData('UserID', { isLinkedToUser: true }),
    describeCollectedData('CrashData', { isLinkedToUser: false }),
    describeCollectedData('OtherDiagnosticData', { isLinkedToUser: false }),
  ],
  NSPrivacyAccessedAPITypes: Object.entries(REASON_CODES_BY_API_CATEGORY).map(
    ([category, reasonCodes]) => ({
      NSPrivacyAccessedAPIType: `NSPrivacyAccessedAPICategory${category}`,
      NSPrivacyAccessedAPITypeReasons: reasonCodes,
    }),
  ),
};
