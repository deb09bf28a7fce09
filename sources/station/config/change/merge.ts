import { applyPatch, structuredPatch } from 'diff';
import { difference, union } from 'es-toolkit';
import type { ConfigEdit, ConfigValue, KeyPath, StationConfig } from '@/station/model/config';
import { parseConfig, writeOnto } from '../document';
import { MAX_DIFFERING_LINES } from '../document/lines';
import { commentsOf } from '../document/toml/tokens';
import { changesBetween, isTable, nameOf, valueAt, withEdits } from '../document/values';

type Slot = ConfigValue | undefined;

/** A key that was changed both here and on the station, to different values. */
export interface Clash {
    path: KeyPath;
    mine: Slot;
    theirs: Slot;
}

export type Side = 'mine' | 'theirs';

/** The operator's answer to each clash, by the name of its key. */
export type Choices = Readonly<Partial<Record<string, Side>>>;

export interface Merged {
    text: string;
    clashes: Clash[];
    /** Comments typed here, in a place that has since changed on the station. */
    lostComments: string[];
}

const differ = (a: Slot, b: Slot): boolean => changesBetween(a, b).length > 0;

/** What was changed here and is not yet so on the station. */
function ownChanges(base: Slot, mine: Slot, theirs: Slot, path: KeyPath): (Clash & { clashes: boolean })[] {
    if (!differ(base, mine) || !differ(mine, theirs)) return [];
    if (!isTable(mine) || !isTable(theirs)) return [{ path, mine, theirs, clashes: differ(base, theirs) }];
    return union(Object.keys(mine), Object.keys(theirs)).flatMap((key) =>
        ownChanges(valueAt(base, [key]), valueAt(mine, [key]), valueAt(theirs, [key]), [...path, key]),
    );
}

/** Carries over each edited passage that still fits, which is how comments and layout travel. */
function withOwnLines(base: string, mine: string, theirs: string): string {
    const patch = structuredPatch('', '', base, mine, '', '', { context: 1, maxEditLength: MAX_DIFFERING_LINES });
    return (
        patch?.hunks.reduceRight((text, hunk) => applyPatch(text, { ...patch, hunks: [hunk] }) || text, theirs) ??
        theirs
    );
}

/** Brings the edits that led from `base` to `text` onto the config that the station has now. */
export function mergeOnto(present: StationConfig, base: StationConfig, text: string, choices: Choices): Merged {
    const { syntax } = present;
    if (present.text === base.text || !present.values) return { text, clashes: [], lostComments: [] };

    const changes = ownChanges(base.values, parseConfig({ syntax, text }), present.values, []);
    const edits = changes.flatMap(({ path, mine, clashes }): ConfigEdit[] =>
        clashes && choices[nameOf(path)] !== 'mine' ? [] : [{ path, value: mine }],
    );
    const merged = writeOnto(withOwnLines(base.text, text, present.text), withEdits(present.values, edits), present);
    return {
        text: merged,
        clashes: changes.filter(({ clashes }) => clashes),
        lostComments: difference(commentsOf(text), [...commentsOf(base.text), ...commentsOf(merged)]),
    };
}
