import type { ConfigValue } from '@/station/model/config';
import { isList, isTable } from '../document/values';
import type { KeySpec, KeyType } from '../rules/catalogue';
import { objectionTo, type Objection } from '../rules/valueRules';

// Each reader gives NaN for what it cannot read, which then fails the key's type.

const GROUPED = /^[+-]?[1-9]\d{0,2}([.,])\d{3}(\1\d{3})*$/;
const SINGLE_GROUP = /^[+-]?[1-9]\d{0,2}[.,]\d{3}$/;

const compacted = (typed: string): string =>
    typed
        .normalize('NFKC')
        .replace(/[\s_'’]/g, '')
        .replace(/^[−–]/, '-');

function readInteger(typed: string): number {
    const text = compacted(typed);
    if (GROUPED.test(text)) return Number(text.replace(/[.,]/g, ''));
    return /^([+-]?\d+|0x[\da-f]+)$/i.test(text) ? Number(text) + 0 : NaN;
}

function readFloat(typed: string): number {
    const text = compacted(typed);
    if (GROUPED.test(text) && !SINGLE_GROUP.test(text)) return readInteger(text);
    return /^[+-]?(\d+([.,]\d*)?|[.,]\d+)(e[+-]?\d+)?$/i.test(text) ? Number(text.replace(',', '.')) + 0 : NaN;
}

function itemsOf(typed: string, separator: RegExp): string[] {
    return typed
        .split(separator)
        .map((item) => item.trim())
        .filter(Boolean);
}

const numbersIn = (typed: string): string[] => itemsOf(typed, /[\s,;[\]]/);
const phrasesIn = (typed: string): string[] => itemsOf(typed, /[\n,;]/);

function readRange(typed: string): number[] {
    const ends = typed.split(/[-–]|\.\./).map(readInteger);
    return ends.length === 1 ? [...ends, ...ends] : ends;
}

function readRoutes(typed: string): ConfigValue {
    const pairs = phrasesIn(typed).map((pair): [string, number] => {
        const [code = '', ...identity] = itemsOf(pair, /[=:]/);
        return [code, readInteger(identity.join('='))];
    });
    const hasRepeats = new Set(pairs.map(([code]) => Number(code))).size < pairs.length;
    return hasRepeats ? NaN : Object.fromEntries(pairs);
}

const READERS: Record<KeyType, (typed: string) => ConfigValue> = {
    string: (typed) => typed,
    boolean: (typed) => typed === 'true',
    integer: readInteger,
    float: readFloat,
    'string[]': phrasesIn,
    'integer[]': (typed) => numbersIn(typed).map(readInteger),
    '[integer,integer][]': (typed) => phrasesIn(typed).map(readRange),
    'ric[]': (typed) => numbersIn(typed).map((code) => (/^[1-9]\d*$/.test(code) ? Number(code) : code)),
    'map<ric,integer>': readRoutes,
};

/** In these a space at either end can be meant. */
const FREE_TEXT = /text|prefix|title/;

export type Reading = { value: ConfigValue; objection?: undefined } | { objection: Objection };

/** Reads a value as people type it: with spaces, grouped digits, a decimal comma or any usual list separator. */
export function readTyped(typed: string, spec: KeySpec): Reading {
    const couldBeGrouped = spec.type === 'float' && typed.includes(',') && SINGLE_GROUP.test(compacted(typed));
    if (couldBeGrouped && !objectionTo(readInteger(typed), spec)) {
        return { objection: { kind: 'ambiguousComma' } };
    }
    const value = READERS[spec.type](FREE_TEXT.test(spec.key) ? typed : typed.trim());
    const objection = objectionTo(value, spec);
    return objection ? { objection } : { value };
}

/** A value as it is typed. */
export function typedFormOf(value: ConfigValue | undefined): string {
    if (isList(value))
        return value.map((item) => (isList(item) ? item.map(typedFormOf).join('-') : typedFormOf(item))).join(', ');
    if (isTable(value))
        return Object.entries(value)
            .map(([key, item]) => `${key} = ${typedFormOf(item)}`)
            .join(', ');
    return value instanceof Date ? value.toISOString() : value === undefined ? '' : String(value);
}
