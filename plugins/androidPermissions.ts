const system = (name: string): string => `android.permission.${name}`;

export const USED_PERMISSIONS = [
    'INTERNET',
    'VIBRATE',
    'POST_NOTIFICATIONS',
    // Tells Wi-Fi from mobile data.
    'ACCESS_NETWORK_STATE',
    // Android 14 starts a `connectedDevice` service only for an app that holds this.
    'CHANGE_NETWORK_STATE',
].map(system);

/** ShortcutBadger, inside expo-notifications, asks each maker's launcher for leave to put a count on the icon. */
const LAUNCHER_BADGES = [
    system('READ_APP_BADGE'),
    'com.anddoes.launcher.permission.UPDATE_COUNT',
    'com.htc.launcher.permission.READ_SETTINGS',
    'com.htc.launcher.permission.UPDATE_SHORTCUT',
    'com.huawei.android.launcher.permission.CHANGE_BADGE',
    'com.huawei.android.launcher.permission.READ_SETTINGS',
    'com.huawei.android.launcher.permission.WRITE_SETTINGS',
    'com.majeur.launcher.permission.UPDATE_BADGE',
    'com.oppo.launcher.permission.READ_SETTINGS',
    'com.oppo.launcher.permission.WRITE_SETTINGS',
    'com.sec.android.provider.badge.permission.READ',
    'com.sec.android.provider.badge.permission.WRITE',
    'com.sonyericsson.home.permission.BROADCAST_BADGE',
    'com.sonymobile.home.permission.PROVIDER_INSERT_BADGE',
    'me.everything.badger.permission.BADGE_COUNT_READ',
    'me.everything.badger.permission.BADGE_COUNT_WRITE',
];

/** What the project template and the libraries ask for, on behalf of features that Tetrode does not have. */
export const UNUSED_PERMISSIONS = [
    ...[
        'READ_EXTERNAL_STORAGE',
        'WRITE_EXTERNAL_STORAGE',
        'SYSTEM_ALERT_WINDOW',
        'SCHEDULE_EXACT_ALARM',
        'ACCESS_NOTIFICATION_POLICY',
        'ACCESS_WIFI_STATE',
    ].map(system),
    'com.google.android.c2dm.permission.RECEIVE',
    'com.google.android.finsky.permission.BIND_GET_INSTALL_REFERRER_SERVICE',
    ...LAUNCHER_BADGES,
];
