/** Apple's reason codes, gathered from the libraries' own manifests. 1C8F.1 is the widgets' app group. */
const REASONS = {
    UserDefaults: ['CA92.1', '1C8F.1'],
    FileTimestamp: ['C617.1', '3B52.1'],
    SystemBootTime: ['35F9.1'],
    DiskSpace: ['E174.1'],
};

export const PRIVACY_MANIFEST = {
    NSPrivacyTracking: false,
    NSPrivacyTrackingDomains: [],
    NSPrivacyCollectedDataTypes: [],
    NSPrivacyAccessedAPITypes: Object.entries(REASONS).map(([category, reasons]) => ({
        NSPrivacyAccessedAPIType: `NSPrivacyAccessedAPICategory${category}`,
        NSPrivacyAccessedAPITypeReasons: reasons,
    })),
};
