import { attempt } from 'es-toolkit';
import {
    ConfigError,
    MAX_CONFIG_BYTES,
    type ConfigDocument,
    type ConfigEdit,
    type ConfigSyntax,
    type ConfigTable,
} from '@/station/model/config';
import { parseJsonConfig, rewriteJson } from './json';
import { syntaxErrorOf } from './syntaxError';
import { parseToml, rewriteToml } from './toml';
import { changesBetween, isTable, withEdits } from './values';

interface Syntax {
    parse(text: string): unknown;
    rewrite(text: string, values: ConfigTable, before: ConfigTable): string;
}

const SYNTAXES: Record<ConfigSyntax, Syntax> = {
    toml: { parse: parseToml, rewrite: rewriteToml },
    json: { parse: parseJsonConfig, rewrite: rewriteJson },
};

function requireWithinLimit(text: string): void {
    if (text.length > MAX_CONFIG_BYTES || new TextEncoder().encode(text).length > MAX_CONFIG_BYTES) {
        throw new ConfigError({ kind: 'tooLarge', what: 'config' });
    }
}

/** Throws a `ConfigError` that says where the text stops making sense. */
export function parseConfig({ syntax, text }: ConfigDocument): ConfigTable {
    requireWithinLimit(text);
    const [error, values] = attempt(() => SYNTAXES[syntax].parse(text));
    if (!isTable(values)) throw syntaxErrorOf(error, text);
    return values;
}

export function valuesOrNull(config: ConfigDocument): ConfigTable | null {
    return attempt(() => parseConfig(config))[1];
}

/** Gives the text with only these values changed. The result is read back, so that a slip never reaches a station. */
export function patchConfig({ syntax, text }: ConfigDocument, edits: readonly ConfigEdit[]): string {
    if (edits.length === 0) return text;
    const before = parseConfig({ syntax, text });
    const wanted = withEdits(before, edits);
    if (changesBetween(before, wanted).length === 0) return text;

    const [, patched] = attempt(() => SYNTAXES[syntax].rewrite(text, wanted, before));
    if (patched !== null) requireWithinLimit(patched);
    if (patched === null || changesBetween(valuesOrNull({ syntax, text: patched }), wanted).length > 0) {
        throw new ConfigError({ kind: 'unpatchable' });
    }
    return patched;
}

/** Gives `layout` with its values set to `wanted`. Where that text does not parse, `fallback` is patched in its place. */
export function writeOnto(layout: string, wanted: ConfigTable, fallback: ConfigDocument): string {
    const laidOut = { syntax: fallback.syntax, text: layout };
    const values = valuesOrNull(laidOut);
    return patchConfig(values ? laidOut : fallback, changesBetween(values ?? parseConfig(fallback), wanted));
}
