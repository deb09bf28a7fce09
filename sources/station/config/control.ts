import { isEqual } from 'es-toolkit';
import {
    ConfigError,
    type ConfigControl,
    type ConfigSyntax,
    type KeyPath,
    type StationConfig,
    type StationProfile,
} from '@/station/model/config';
import { createSerialQueue } from '@/storage/serialQueue';
import { parseConfig, patchConfig, valuesOrNull } from './document';
import { isSecret, maskedSecretsOf } from './document/secrets';
import { nameOf, valueAt } from './document/values';
import { VERSION_KEY } from './rules/catalogue';

/** A station's bare config routes. */
interface ConfigRoutes extends Pick<ConfigControl, 'listProfiles'> {
    syntax: ConfigSyntax;
    fetch(): Promise<string>;
    schemaVersion(values: StationConfig['values']): string | Promise<string>;
    savesUnchecked?(): boolean;
    store(text: string): Promise<unknown>;
    fetchProfile(name: string): Promise<string>;
    copyProfile(name: string): Promise<unknown>;
    /** For a station that does not simply put each secret back by its path. */
    misplacedMasks?(text: string, replacing: StationConfig): KeyPath[];
    /** For a station whose profiles can hold masks, or a login of their own. */
    judgeProfile?(text: string, present: StationConfig): Pick<StationProfile, 'isSafeToCopy' | 'ownSecrets'>;
}

/** Puts the same guards before every station's config routes. */
export function guardConfig(routes: ConfigRoutes): ConfigControl {
    const { syntax } = routes;
    const inTurn = createSerialQueue();

    async function read(): Promise<StationConfig> {
        const text = await routes.fetch();
        const values = valuesOrNull({ syntax, text });
        const savesUnchecked = routes.savesUnchecked?.() ?? false;
        return { syntax, text, values, savesUnchecked, schemaVersion: await routes.schemaVersion(values) };
    }

    function strandedMasks(text: string, replacing: StationConfig): KeyPath[] {
        if (routes.misplacedMasks) return routes.misplacedMasks(text, replacing);
        const values = parseConfig({ syntax, text });
        return maskedSecretsOf(values).filter((path) => {
            const own = valueAt(replacing.values, path);
            // No station puts a secret back into an address.
            return isSecret(path) ? !own : !isEqual(own, valueAt(values, path));
        });
    }

    async function store(text: string, replacing: StationConfig): Promise<void> {
        const keys = strandedMasks(text, replacing).map(nameOf);
        if (keys.length > 0) throw new ConfigError({ kind: 'strandedMasks', keys });
        await routes.store(text);
    }

    const unlessChanged = (replacing: StationConfig, send: () => Promise<unknown>): Promise<void> =>
        inTurn(async () => {
            if ((await routes.fetch()) !== replacing.text) throw new ConfigError({ kind: 'changedMeanwhile' });
            await send();
        });

    return {
        read,
        strandedMasks,
        listProfiles: routes.listProfiles,
        write: (text, replacing) => unlessChanged(replacing, () => store(text, replacing)),
        activateProfile: (name, replacing) => unlessChanged(replacing, () => routes.copyProfile(name)),
        change: (editsFor) =>
            inTurn(async () => {
                const present = await read();
                // An empty reply parses too, and patching it would replace the whole file with these keys.
                if (!present.values?.[VERSION_KEY]) throw new ConfigError({ kind: 'brokenOnStation' });
                const text = patchConfig(present, editsFor(present.values));
                if (text !== present.text) await store(text, present);
            }),
        async readProfile(name, present) {
            const text = await routes.fetchProfile(name);
            return { name, text, isSafeToCopy: true, ownSecrets: [], ...routes.judgeProfile?.(text, present) };
        },
    };
}
