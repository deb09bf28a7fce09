import { checkBundles } from './release/bundles';
import { checkIosLayouts } from './release/iosLayouts';
import { checkLicences } from './release/licences';
import { checkNativeProjects } from './release/nativeProjects';

const CHECKS = {
    projects: checkNativeProjects,
    layouts: checkIosLayouts,
    bundles: checkBundles,
    licences: checkLicences,
};

/** Checks the release as far as that can be done without Xcode or the Android SDK. Arguments pick single checks. */
async function checkRelease(picked: string[]): Promise<void> {
    const unknown = picked.find((name) => !Object.hasOwn(CHECKS, name));
    if (unknown) throw new Error(`"${unknown}" is not one of: ${Object.keys(CHECKS).join(', ')}.`);

    Object.assign(process.env, { APP_VARIANT: 'production', EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' });
    for (const [name, check] of Object.entries(CHECKS)) {
        if (picked.length > 0 && !picked.includes(name)) continue;
        await check();
        console.log(`✓ ${name}`);
    }
}

void checkRelease(process.argv.slice(2));
