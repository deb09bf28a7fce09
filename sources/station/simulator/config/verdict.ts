import { attempt } from 'es-toolkit';
import { parseConfig } from '@/station/config/document';
import { isTable, nameOf, valueAt } from '@/station/config/document/values';
import { keySpecAt, tableSpecAt, VERSION_KEY } from '@/station/config/rules/catalogue';
import { problemsOf, type Problem } from '@/station/config/rules/problems';
import type { ConfigDocument, ConfigError, ConfigTable, KeyPath } from '@/station/model/config';

/** Why a station will not take a config, in FlowStation's words. */
export interface Verdict {
    stage: 'does not parse' | 'is invalid';
    reason: string;
    /** FlowStation's parser panics on this one, where it should have refused. */
    panics?: boolean;
}

const INVALID: Partial<Record<Problem['kind'], string>> = {
    noSpacing: 'Invalid cell info frequency settings',
    sameCarrier: 'cell.secondary_carrier must differ from cell.main_carrier',
    needsSampleRate:
        'dual carrier requires phy_io.soapysdr.sample_rate to be set so the secondary carrier can be proven to fit the SDR passband',
    outsidePassband: 'configured TX center/sample-rate do not cover all BS downlink carriers',
};

const unparsed = (reason: string): Verdict => ({ stage: 'does not parse', reason });

function verdictFor({ kind, path }: Problem): Verdict {
    const key = String(path.at(-1));
    const mistuned = `PhyIo ${key === 'tx_freq' ? 'Dl' : 'Ul'}Frequency does not match computed FreqInfo`;
    const reason = kind === 'mistuned' ? mistuned : INVALID[kind];
    if (reason) return { stage: 'is invalid', reason };
    if (kind === 'missing') return unparsed(`missing field \`${key}\``);
    const panics = kind === 'overlap' || key.includes('_gain_') || (kind === 'range' && key === 'duplex_spacing');
    return { ...unparsed(`invalid value for key \`${nameOf(path)}\``), panics };
}

function unknownFields(table: ConfigTable, at: KeyPath): Verdict[] {
    const unknown = Object.keys(table).filter((key) => !keySpecAt([...at, key]) && !tableSpecAt([...at, key]));
    if (unknown.length > 0 && tableSpecAt(at)?.unknown_keys === 'rejected') {
        const place = at.length > 0 ? `fields in ${nameOf(at)}` : 'top-level fields';
        return [unparsed(`Unrecognized ${place}: ${JSON.stringify(unknown)}`)];
    }
    return Object.entries(table).flatMap(([key, child]) => (isTable(child) ? unknownFields(child, [...at, key]) : []));
}

/** The station saves these without complaint, and then misbehaves or fails to start. */
function goesUnnoticed({ kind, path }: Problem, values: ConfigTable): boolean {
    if (nameOf(path) === 'phy_io.backend') return valueAt(values, path) === 'None';
    return (kind === 'range' || kind === 'choice') && keySpecAt(path)?.out_of_range === 'unchecked';
}

/** Only a TOML station is strict about keys that it does not know. */
export function verdictOn(config: ConfigDocument, schemaVersion: unknown): Verdict | null {
    const [error, values] = attempt<ConfigTable, ConfigError>(() => parseConfig(config));
    if (error) {
        const { fault } = error;
        return unparsed(fault.kind === 'syntax' ? `${fault.reason} at line ${fault.line ?? 1}` : 'too large');
    }
    const noticed = problemsOf(values).filter((problem) => !goesUnnoticed(problem, values));
    const [verdict] = [...(config.syntax === 'toml' ? unknownFields(values, []) : []), ...noticed.map(verdictFor)];
    return verdict ?? (values[VERSION_KEY] === schemaVersion ? null : unparsed('Unrecognized config_version'));
}
