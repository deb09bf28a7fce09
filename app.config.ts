// Lets Expo load the TypeScript files imported below.
import 'tsx/cjs';
import type { ExpoConfig } from 'expo/config';
import { version } from './package.json';
import { UNUSED_PERMISSIONS, USED_PERMISSIONS } from './plugins/androidPermissions';
import { PRIVACY_MANIFEST } from './plugins/privacyManifest';
import { withoutUnusedCapabilities } from './plugins/withoutUnusedCapabilities';
import { withoutSocketRedirects } from './plugins/withoutSocketRedirects';
import { withStorageSize } from './plugins/withStorageSize';
import { SCHEME, WIDGET_NAME } from './sources/glance/nativeNames';
import { common } from './sources/text/en/common';
import { glance } from './sources/text/en/glance';
import { darkPalette, lightPalette } from './sources/theme/palettes';

const VARIANTS = new Map([
    ['development', { name: `${common.appName} Dev`, id: 'app.tetrode.console.dev' }],
    ['preview', { name: `${common.appName} Preview`, id: 'app.tetrode.console.preview' }],
    ['production', { name: common.appName, id: 'app.tetrode.console' }],
]);

const variant = VARIANTS.get(process.env.APP_VARIANT ?? 'development');
if (!variant) throw new Error(`APP_VARIANT must be one of: ${[...VARIANTS.keys()].join(', ')}.`);

const image = (name: string): string => `./sources/assets/images/${name}.png`;

const iosWidget = {
    name: WIDGET_NAME,
    displayName: glance.widget.name,
    description: glance.widget.description,
    ios: {
        supportedFamilies: [
            'systemSmall',
            'systemMedium',
            'accessoryCircular',
            'accessoryRectangular',
            'accessoryInline',
        ],
    },
};

const androidWidget = {
    name: WIDGET_NAME,
    label: glance.widget.name,
    description: glance.widget.description,
    minWidth: '250dp',
    minHeight: '110dp',
    targetCellWidth: 4,
    targetCellHeight: 2,
    resizeMode: 'horizontal|vertical',
    updatePeriodMillis: 30 * 60_000,
};

const splash = {
    image: image('splash-light'),
    imageWidth: 112,
    backgroundColor: lightPalette.colors.page,
    dark: { image: image('splash-dark'), backgroundColor: darkPalette.colors.page },
};

const config: ExpoConfig = {
    name: variant.name,
    slug: 'tetrode',
    version,
    scheme: SCHEME,
    platforms: ['ios', 'android'],
    orientation: 'default',
    userInterfaceStyle: 'automatic',
    icon: image('icon'),
    ios: {
        bundleIdentifier: variant.id,
        appleTeamId: process.env.APPLE_TEAM_ID,
        supportsTablet: true,
        requireFullScreen: true,
        config: { usesNonExemptEncryption: false },
        // Lets an emergency through a Focus.
        entitlements: { 'com.apple.developer.usernotifications.time-sensitive': true },
        privacyManifests: PRIVACY_MANIFEST,
        infoPlist: {
            NSLocalNetworkUsageDescription: glance.localNetworkReason,
            // Stations serve plain HTTP under any name. NSAllowsLocalNetworking would override this key.
            NSAppTransportSecurity: { NSAllowsArbitraryLoads: true },
        },
    },
    android: {
        package: variant.id,
        allowBackup: false,
        permissions: USED_PERMISSIONS,
        blockedPermissions: UNUSED_PERMISSIONS,
        adaptiveIcon: {
            foregroundImage: image('launcher-foreground'),
            monochromeImage: image('launcher-themed'),
            backgroundColor: lightPalette.colors.button,
        },
    },
    plugins: [
        'expo-background-task',
        ['expo-build-properties', { android: { usesCleartextTraffic: true } }],
        ['expo-notifications', { icon: image('notification'), color: lightPalette.tones.brand.solid }],
        ['expo-secure-store', { faceIDPermission: false }],
        ['expo-splash-screen', splash],
        [
            'expo-widgets',
            { bundleIdentifier: `${variant.id}.widgets`, groupIdentifier: `group.${variant.id}`, widgets: [iosWidget] },
        ],
        ['react-native-android-widget', { widgets: [androidWidget] }],
        ['react-native-notify-kit', { android: { foregroundService: { types: ['connectedDevice'] } } }],
    ],
};

// The plugin applied first edits the native files last, so these have the final word over the libraries'.
export default withStorageSize(withoutSocketRedirects(withoutUnusedCapabilities(config)), { megabytes: 256 });
