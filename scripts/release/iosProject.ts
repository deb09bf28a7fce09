import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import path from 'node:path';
import plist from '@expo/plist';

const APP_GROUPS = { 'com.apple.security.application-groups': ['group.app.tetrode.console'] };

export function checkIosProject(root: string): void {
    const read = (file: string): string => readFileSync(path.join(root, file), 'utf8');
    const readPlist = (file: string) => structuredClone(plist.parse(read(file)));

    const project = read('Tetrode.xcodeproj/project.pbxproj');
    assert.match(project, /com\.apple\.product-type\.app-extension/);
    assert.match(project, /PRODUCT_BUNDLE_IDENTIFIER = "?app\.tetrode\.console\.widgets/);
    assert.match(read('ExpoWidgetsTarget/index.swift'), /StationWidget\(\)[^]*WidgetLiveActivity\(\)/);
    assert.match(
        read('ExpoWidgetsTarget/StationWidget.swift'),
        /\[\.systemSmall, \.systemMedium, \.accessoryCircular, \.accessoryRectangular, \.accessoryInline\]/,
    );

    assert.deepEqual(readPlist('ExpoWidgetsTarget/ExpoWidgetsTarget.entitlements'), APP_GROUPS);
    assert.deepEqual(readPlist('Tetrode/Tetrode.entitlements'), {
        ...APP_GROUPS,
        'com.apple.developer.usernotifications.time-sensitive': true,
    });

    const info = readPlist('Tetrode/Info.plist');
    assert.ok(info.CFBundleURLTypes[0].CFBundleURLSchemes.includes('tetrode'));
    assert.equal(info.NSSupportsLiveActivities, true);
    assert.equal(info.UIRequiresFullScreen, true);
    assert.equal(info.UISupportedInterfaceOrientations.length, 4);
    assert.deepEqual(info.NSAppTransportSecurity, { NSAllowsArbitraryLoads: true });
    assert.deepEqual(info.UIBackgroundModes, ['processing']);
    assert.deepEqual(info.BGTaskSchedulerPermittedIdentifiers, ['com.expo.modules.backgroundtask.processing']);
    assert.deepEqual(
        Object.keys(info).filter((key) => key.endsWith('UsageDescription')),
        ['NSLocalNetworkUsageDescription'],
    );
    assert.match(info.NSLocalNetworkUsageDescription, /base station/);

    const privacy = readPlist('Tetrode/PrivacyInfo.xcprivacy');
    assert.equal(privacy.NSPrivacyTracking, false);
    assert.deepEqual(privacy.NSPrivacyCollectedDataTypes, []);
}
