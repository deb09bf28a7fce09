import assert from 'node:assert/strict';
import { existsSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { AndroidConfig, type AndroidManifest } from 'expo/config-plugins';
import { difference, partition, uniq } from 'es-toolkit';
import { PROJECT_ROOT } from '../../dev/preview/expoCli';
import { dependencies } from '../../package.json';

const { getMainApplicationOrThrow, readAndroidManifestAsync } = AndroidConfig.Manifest;

const PERMISSIONS = [
    'ACCESS_NETWORK_STATE',
    'CHANGE_NETWORK_STATE',
    'FOREGROUND_SERVICE',
    'FOREGROUND_SERVICE_CONNECTED_DEVICE',
    'INTERNET',
    'POST_NOTIFICATIONS',
    'RECEIVE_BOOT_COMPLETED',
    'VIBRATE',
    'WAKE_LOCK',
];

/** What is left once the app's manifest is merged with those of its npm dependencies. */
async function mergedPermissions(app: AndroidManifest): Promise<string[]> {
    const files = Object.keys(dependencies)
        .map((name) => path.join(PROJECT_ROOT, 'node_modules', name, 'android/src/main/AndroidManifest.xml'))
        .filter((file) => existsSync(file) && readFileSync(file, 'utf8').includes('uses-permission'));
    const manifests = [app, ...(await Promise.all(files.map(readAndroidManifestAsync)))];
    const entries = manifests.flatMap(({ manifest }) => manifest['uses-permission'] ?? []);
    const [removed = [], asked = []] = partition(entries, ({ $ }) => $['tools:node'] === 'remove').map((group) =>
        group.map(({ $ }) => $['android:name'].replace('android.permission.', '')),
    );
    return uniq(difference(asked, removed)).sort();
}

export async function checkAndroidProject(root: string): Promise<void> {
    const main = path.join(root, 'app/src/main');
    const read = (file: string): string => readFileSync(path.join(main, file), 'utf8');
    const manifest = await readAndroidManifestAsync(path.join(main, 'AndroidManifest.xml'));
    const application = getMainApplicationOrThrow(manifest);

    assert.deepEqual(await mergedPermissions(manifest), PERMISSIONS);
    assert.ok(AndroidConfig.Scheme.hasScheme('tetrode', manifest));
    assert.equal(application.$['android:usesCleartextTraffic'], 'true');
    assert.equal(application.$['android:allowBackup'], 'false');
    assert.equal(application.$['android:dataExtractionRules'], '@xml/secure_store_data_extraction_rules');

    const service = application.service?.find(({ $ }) => $['android:name'] === 'app.notifee.core.ForegroundService');
    assert.equal(service?.$['android:foregroundServiceType'], 'connectedDevice');
    assert.ok(application.receiver?.some(({ $ }) => $['android:name'] === '.widget.StationWidget'));
    assert.match(read('res/xml/widgetprovider_stationwidget.xml'), /updatePeriodMillis="1800000"/);

    assert.ok(existsSync(path.join(main, 'res/drawable-xxxhdpi/notification_icon.png')));
    assert.match(read('res/mipmap-anydpi-v26/ic_launcher.xml'), /<foreground[^]*<monochrome/);
    assert.match(read('java/app/tetrode/console/MainApplication.kt'), /followRedirects\(false\)/);
    assert.match(readFileSync(path.join(root, 'gradle.properties'), 'utf8'), /^AsyncStorage_db_size_in_MB=256$/m);
}
