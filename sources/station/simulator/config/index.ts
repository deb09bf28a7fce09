import { parseConfig, patchConfig, valuesOrNull } from '@/station/config/document';
import { withEdits } from '@/station/config/document/values';
import { VERSION_KEY } from '@/station/config/rules/catalogue';
import { carriersOf, retuning } from '@/station/config/rules/frequencies';
import type { ConfigDocument, ConfigEdit, ConfigSyntax, ConfigTable } from '@/station/model/config';
import { StationError } from '@/station/model/stationError';
import type { Cell } from '../cell';
import { FACTORY_CONFIG } from './factoryConfig';
import { verdictOn, type Verdict } from './verdict';

export interface SimulatedConfigOptions {
    /** What the station comes with, and falls back on when its file is broken. */
    factoryConfig?: ConfigDocument;
    /** Other text to start from, in the same syntax. */
    configText?: string;
    /** Made before the first boot. */
    configEdits?: readonly ConfigEdit[];
}

export interface SimulatedConfig {
    readonly syntax: ConfigSyntax;
    /** The stored file, with its secrets. Assigning to it checks nothing. */
    text: string;
    /** The file that the last `save` replaced. */
    previous: string | null;
    /** Other files beside it, by name. */
    readonly profiles: Map<string, string>;
    /** The stored values. Empty while the file does not parse. */
    values(): ConfigTable;
    /** The values read at the last boot. */
    running(): ConfigTable;
    /** Null for a text that the station would take. */
    verdictOn(text: string): Verdict | null;
    /** Replaces the file, or throws the station's refusal. */
    save(text: string): void;
    /** Saves the file with these keys changed. */
    patch(edits: readonly ConfigEdit[]): void;
}

function portableProfile(factory: ConfigDocument, values: ConfigTable): string {
    const edits = [
        { path: ['cell_info', 'main_carrier'], value: 1545 },
        { path: ['cell_info', 'location_area'], value: 3 },
    ];
    return patchConfig(factory, [...edits, ...retuning(withEdits(values, edits))]);
}

export function simulateConfig(
    { power, status }: Cell,
    { factoryConfig = FACTORY_CONFIG, configText = factoryConfig.text, configEdits = [] }: SimulatedConfigOptions,
): SimulatedConfig {
    const { syntax } = factoryConfig;
    const factoryValues = parseConfig(factoryConfig);
    let parsed = { text: factoryConfig.text, values: factoryValues };
    let running: ConfigTable | null = null;

    const config: SimulatedConfig = {
        syntax,
        text: patchConfig({ syntax, text: configText }, configEdits),
        previous: null,
        profiles: new Map([[`portable.${syntax}`, portableProfile(factoryConfig, factoryValues)]]),
        values() {
            if (parsed.text !== config.text) parsed = { text: config.text, values: valuesOrNull(config) ?? {} };
            return parsed.values;
        },
        running: () => running ?? config.values(),
        verdictOn: (text) => verdictOn({ syntax, text }, factoryValues[VERSION_KEY]),
        save(text) {
            const verdict = config.verdictOn(text);
            if (verdict) throw new StationError('refused', `config ${verdict.stage}: ${verdict.reason}`);
            config.previous = config.text;
            config.text = text;
        },
        patch: (edits) => config.save(valuesOrNull(config) ? patchConfig(config, edits) : config.text),
    };

    power.on('boot', () => {
        const verdict = config.verdictOn(config.text);
        running = verdict ? factoryValues : config.values();
        status.change({ carriers: carriersOf(running), fallback: verdict && { reason: verdict.reason } });
    });
    return config;
}
