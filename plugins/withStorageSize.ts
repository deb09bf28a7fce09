import { AndroidConfig, withGradleProperties, type ConfigPlugin } from 'expo/config-plugins';

/** AsyncStorage on Android holds 6 MB unless it is built for more, and a station's history outgrows that. */
export const withStorageSize: ConfigPlugin<{ megabytes: number }> = (config, { megabytes }) =>
    withGradleProperties(config, (gradle) => {
        AndroidConfig.BuildProperties.updateAndroidBuildProperty(
            gradle.modResults,
            'AsyncStorage_db_size_in_MB',
            String(megabytes),
        );
        return gradle;
    });
