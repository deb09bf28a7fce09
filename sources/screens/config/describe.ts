import type { Objection } from '@/station/config/rules/valueRules';
import type { KeyPath } from '@/station/model/config';
import { words } from '@/text';

const { objections, types, tableTitle, keyTitle } = words.config.form;

export function describeObjection(objection: Objection): string {
    switch (objection.kind) {
        case 'type':
            return types[objection.type];
        case 'range': {
            const { min, max, min_exclusive, also_allowed } = objection.spec;
            return objections.range(min, max, min_exclusive, also_allowed);
        }
        case 'choice':
            return objections.choice(objection.choices);
        case 'mistuned':
            return objections.mistuned(objection.expectedHz);
        default:
            return objections[objection.kind];
    }
}

export function titleOfKey(path: KeyPath): string {
    return keyTitle(String(path.at(-1)));
}

/** An entry of a list of tables is numbered from 1. */
export function titleOfTable(path: KeyPath): string {
    const last = path.at(-1) ?? '';
    return typeof last === 'number' ? `${titleOfTable(path.slice(0, -1))} ${last + 1}` : tableTitle(last);
}
