import { parse as parseToml, patch as patchToml } from '@decimalturn/toml-patch';
import { attempt } from 'es-toolkit';
import {
    ConfigError,
    MAX_CONFIG_BYTES,
    type ConfigDocument,
    type ConfigEdit,
    type ConfigSyntax,
    type ConfigTable,
} from '@/station/model/config';
import { withCommentsOf } from './comments';
import { withReadableMasks } from './secrets';
import { syntaxErrorOf } from './syntaxError';
import { changesBetween, isTable, withEdits } from './values';

interface Syntax {
    parse(text: string): unknown;
    rewrite(text: string, values: ConfigTable): string;
}

// FlowStation finds secrets and settings line by line under their header, so new tables are never inline.
const TOML_FORMAT = { inlineTableStart: 8, trailingComma: false, bracketSpacing: false };

const SYNTAXES: Record<ConfigSyntax, Syntax> = {
    toml: {
        parse: (text) => parseToml(withReadableMasks(text)),
        rewrite: (text, values) => withCommentsOf(text, patchToml(withReadableMasks(text), values, TOML_FORMAT)),
    },
    json: {
        parse: (text) => JSON.parse(text),
        rewrite: (text, values) =>
            JSON.stringify(values, null, /^[ \t]+/m.exec(text)?.[0]) + text.slice(text.trimEnd().length),
    },
};

export function requireWithinLimit(text: string): void {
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

    const [, patched] = attempt(() => SYNTAXES[syntax].rewrite(text, wanted));
    if (patched !== null) requireWithinLimit(patched);
    if (patched === null || changesBetween(valuesOrNull({ syntax, text: patched }), wanted).length > 0) {
        throw new ConfigError({ kind: 'unpatchable' });
    }
    return patched;
}
