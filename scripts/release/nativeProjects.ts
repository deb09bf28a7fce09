import { execFileSync } from 'node:child_process';
import { copyFileSync, mkdtempSync, rmSync, symlinkSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { PROJECT_ROOT } from '../../dev/preview/expoCli';
import { checkAndroidProject } from './androidProject';
import { checkIosProject } from './iosProject';

/** Generates both projects in a mirror of this one, which leaves package.json and a developer's own ios/ and android/ alone. */
export async function checkNativeProjects(): Promise<void> {
    const mirror = mkdtempSync(path.join(tmpdir(), 'tetrode-'));
    process.once('exit', () => rmSync(mirror, { recursive: true }));
    const pathsOf = (name: string): [string, string] => [path.join(PROJECT_ROOT, name), path.join(mirror, name)];
    for (const file of ['package.json', 'app.config.ts']) copyFileSync(...pathsOf(file));
    for (const folder of ['node_modules', 'plugins', 'sources']) symlinkSync(...pathsOf(folder), 'junction');

    // The Android widget's plugin writes to the working directory, whichever project Expo is given.
    execFileSync(process.execPath, [require.resolve('expo/bin/cli'), 'prebuild', '--no-install'], {
        cwd: mirror,
        stdio: 'inherit',
    });
    checkIosProject(path.join(mirror, 'ios'));
    await checkAndroidProject(path.join(mirror, 'android'));
}
