import { withEntitlementsPlist, withInfoPlist, type ConfigPlugin } from 'expo/config-plugins';

const withoutPush: ConfigPlugin = (config) =>
    withEntitlementsPlist(config, (entitlements) => {
        delete entitlements.modResults['aps-environment'];
        return entitlements;
    });

const withoutBackgroundFetch: ConfigPlugin = (config) =>
    withInfoPlist(config, (info) => {
        info.modResults.UIBackgroundModes = info.modResults.UIBackgroundModes?.filter((mode) => mode !== 'fetch');
        return info;
    });

/** Expo's libraries always ask iOS for push and for background fetch. Tetrode uses neither. */
export const withoutUnusedCapabilities: ConfigPlugin = (config) => withoutBackgroundFetch(withoutPush(config));
