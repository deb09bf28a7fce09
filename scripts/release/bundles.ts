import assert from 'node:assert/strict';
import { readFileSync, statSync } from 'node:fs';
import path from 'node:path';
import { sumBy, uniq } from 'es-toolkit';
import { runExpo } from '../../dev/preview/expoCli';
import { freshOutput } from './output';

interface Exported {
    bundle: string;
    assets: { path: string }[];
}

const HERMES_MAGIC = 0x1f1903c103bc1fc6n;

/** Libraries that are not linked on a platform, and would throw there as they load. */
const OTHER_PLATFORMS = {
    ios: /node_modules\/(react-native-notify-kit|react-native-android-widget)\//,
    android: /node_modules\/(expo-widgets|@expo\/ui)\//,
};

const inMegabytes = (bytes: number): string => `${(bytes / 1e6).toFixed(2)} MB`;

export async function checkBundles(): Promise<void> {
    const output = freshOutput('bundles');
    await runExpo(['export', '--platform', 'ios', '--platform', 'android', '--source-maps', '--output-dir', output]);
    const read = (file: string): Buffer => readFileSync(path.join(output, file));
    const { fileMetadata } = JSON.parse(read('metadata.json').toString());

    for (const [platform, foreign] of Object.entries(OTHER_PLATFORMS)) {
        const { bundle, assets }: Exported = fileMetadata[platform];
        const sources: string[] = JSON.parse(read(`${bundle}.map`).toString()).sources;
        const bytecode = read(bundle);

        assert.equal(bytecode.readBigUInt64LE(), HERMES_MAGIC, `The ${platform} bundle is not Hermes bytecode`);
        assert.ok(sources.includes(`/sources/device/glance/surfaces.${platform}.ts`), 'The real services are missing');
        assert.deepEqual(
            sources.filter((source) => /^\/(dev|test)\/|^\/sources\/.*\.test\./.test(source)),
            [],
        );
        assert.deepEqual(
            sources.filter((source) => foreign.test(source)),
            [],
        );

        const files = uniq(assets.map((asset) => asset.path));
        const assetBytes = sumBy(files, (file) => statSync(path.join(output, file)).size);
        console.log(
            `${platform}: ${inMegabytes(bytecode.length)} of bytecode, ${inMegabytes(assetBytes)} in ${files.length} assets`,
        );
    }
}
