import { isPlainObject } from 'es-toolkit';
import { describeError } from '@/hooks/describeError';
import { words } from '@/text';

export const BROKEN_TEXT = /undefined|NaN|Infinity|Invalid Date|\[object/;
const INSTANT_KEY = /(\.at|At)$/;

function partsOf(value) {
    if (value instanceof Error) return [['text', describeError(value)]];
    if (value?.getState) return [['state', value.getState()]];
    if (value instanceof Map || Array.isArray(value) || ArrayBuffer.isView(value)) return value.entries();
    return isPlainObject(value) ? Object.entries(value) : [];
}

function isFlawed(value, path) {
    if (value instanceof Error) return describeError(value) === words.faults.unexpected;
    if (typeof value === 'string') return BROKEN_TEXT.test(value);
    // What a table gives when a station's word, such as "constructor", is looked up in it.
    if (value === Object || value === Object.prototype) return true;
    return typeof value === 'number' && !Number.isFinite(INSTANT_KEY.test(path) ? new Date(value).getTime() : value);
}

/** Lists whatever could not be shown in a value, in its stores or in the wording of its errors. */
export function flawsIn(value, path = '', flaws = []) {
    if (isFlawed(value, path)) flaws.push(`${path}: ${String(value.stack ?? value).slice(0, 400)}`);
    for (const [key, part] of partsOf(value)) flawsIn(part, `${path}.${key}`, flaws);
    return flaws;
}
