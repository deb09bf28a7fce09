import { isString } from 'es-toolkit';
import { createStore } from 'zustand/vanilla';
import type { ConfigTable, ConfigValue, KeyPath, StationConfig } from '@/station/model/config';
import type { Readable } from '@/storage/readable';
import { parseConfig, patchConfig } from '../document';
import { isMask, isSecret } from '../document/secrets';
import { changesBetween, isList, isWithin, nameOf, valueAt, withEdits } from '../document/values';
import type { KeySpec } from '../rules/catalogue';
import { isTuningKey, retuning } from '../rules/frequencies';
import { newProblemsOf, type Problem } from '../rules/problems';
import type { Objection } from '../rules/valueRules';
import { newTable } from './outline';
import { readTyped } from './typing';

/** What stands in a field. With an objection, it has not reached the values. */
export interface Entry {
    path: KeyPath;
    text: string;
    objection?: Objection;
}

export interface FormState {
    /** The values of the draft's text. */
    written: ConfigTable;
    /** The same, with the form's edits. */
    values: ConfigTable;
    entries: ReadonlyMap<string, Entry>;
    problems: readonly Problem[];
}

export interface DraftState {
    base: StationConfig;
    text: string;
    /** Null while the text is what is being edited. */
    form: FormState | null;
}

/** Unapplied edits. A keystroke neither parses nor patches the text, so its cost does not grow with the file. */
export interface Draft extends Readable<DraftState> {
    /** Undefined removes the key or table. */
    set(path: KeyPath, value: ConfigValue | undefined): void;
    addTable(path: KeyPath): void;
    type(path: KeyPath, spec: KeySpec, text: string): void;
    typeText(text: string): void;
    /** These three throw a `ConfigError`. */
    toText(): string;
    showText(): void;
    showForm(): void;
    /** Drops every edit. */
    startOver(base: StationConfig): void;
}

export function mistypedIn({ form }: DraftState): Entry[] {
    return [...(form?.entries.values() ?? [])].filter(({ objection }) => objection);
}

export function hasEdits(state: DraftState): boolean {
    const { base, text, form } = state;
    return text !== base.text || mistypedIn(state).length > 0 || changesBetween(form?.written, form?.values).length > 0;
}

function formOf(values: ConfigTable, base: StationConfig): FormState {
    return { written: values, values, entries: new Map(), problems: newProblemsOf(values, base.values) };
}

function read(
    { path, text }: Entry,
    spec: KeySpec,
    written?: ConfigValue,
): { value?: ConfigValue; objection?: Objection } {
    // A secret's field starts empty, so an empty one stands for the secret that is there.
    if (spec.type === 'string' && isSecret(path)) {
        return isMask(text) ? { objection: { kind: 'looksMasked' } } : { value: text || written };
    }
    const isEmptyAValue = written === '' || (typeof written === 'object' && written !== null);
    if (text.trim() || isEmptyAValue) return readTyped(text, spec);
    return spec.required ? { objection: { kind: 'missing' } } : {};
}

export function createDraft(start: StationConfig): Draft {
    const { setState, ...readable } = createStore<DraftState>(() => ({
        base: start,
        text: start.text,
        form: start.values && formOf(start.values, start),
    }));

    function edit(path: KeyPath, value: ConfigValue | undefined, entry?: Entry): void {
        const { base, form } = readable.getState();
        if (!form) return;
        const edited = entry?.objection ? form.values : withEdits(form.values, [{ path, value }]);
        const moves = isTuningKey(path) ? retuning(edited) : [];
        const values = withEdits(edited, moves);

        // Removing an entry of a list moves the later ones, so what was typed in any of them no longer has a place.
        const isShift = typeof path.at(-1) === 'number' && value === undefined;
        const outdated = [isShift ? path.slice(0, -1) : path, ...moves.map((move) => move.path)];
        const entries = new Map(
            [...form.entries].filter(([, kept]) => !outdated.some((at) => isWithin(kept.path, at))),
        );
        if (entry) entries.set(nameOf(path), entry);
        setState({ form: { ...form, values, entries, problems: newProblemsOf(values, base.values) } });
    }

    function toText(): string {
        const { base, text, form } = readable.getState();
        return patchConfig({ syntax: base.syntax, text }, changesBetween(form?.written, form?.values));
    }

    return {
        ...readable,
        toText,
        set(path, value) {
            const list = valueAt(readable.getState().form?.values, path.slice(0, -1));
            const removesLastEntry = value === undefined && isList(list) && list.length === 1;
            edit(removesLastEntry ? path.slice(0, -1) : path, value);
        },
        addTable(path) {
            // A table that was removed by mistake comes back as it was.
            const written = path.every(isString) ? valueAt(readable.getState().form?.written, path) : undefined;
            edit(path, written ?? newTable(path));
        },
        type(path, spec, text) {
            const { value, objection } = read({ path, text }, spec, valueAt(readable.getState().form?.written, path));
            edit(path, value, { path, text, objection });
        },
        typeText: (text) => setState({ text, form: null }),
        showText: () => setState({ text: toText(), form: null }),
        showForm: () =>
            setState(({ base, text, form }) => ({
                form: form ?? formOf(parseConfig({ syntax: base.syntax, text }), base),
            })),
        startOver: (base) =>
            setState(({ form }) => ({ base, text: base.text, form: form && base.values && formOf(base.values, base) })),
    };
}
