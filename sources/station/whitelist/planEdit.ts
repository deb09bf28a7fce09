import { difference, isEqual } from 'es-toolkit';
import { ascendingSet } from '@/station/link/decoding';
import type { Issi } from '@/station/model/identity';
import type { Whitelist, WhitelistSetting } from '@/station/model/whitelist';

export interface WhitelistEdit {
    add?: readonly Issi[];
    remove?: readonly Issi[];
    enforced?: boolean;
}

/** What an edit does beyond the list itself. */
export interface WiderEffects {
    kicked: Issi[];
    barredAtRestart: Issi[];
    cell: 'opens' | 'closes' | null;
    needsRestart: boolean;
}

export const NO_EFFECTS: WiderEffects = { kicked: [], barredAtRestart: [], cell: null, needsRestart: false };

function cellChange(before: WhitelistSetting, after: WhitelistSetting): WiderEffects['cell'] {
    if (after.enforced) return after.entries.length === 0 ? 'closes' : null;
    return before.enforced ? 'opens' : null;
}

/** Gives null for an edit that changes nothing. */
export function planEdit(
    present: Whitelist,
    { add = [], remove = [], enforced: wanted = present.enforced }: WhitelistEdit,
    registered: readonly Issi[],
): { setting: WhitelistSetting; effects: WiderEffects } | null {
    const entries = ascendingSet(difference([...present.entries, ...add], remove));
    const enforced = wanted && (present.switching !== 'byEntries' || entries.length > 0);
    const isSwitched = enforced !== present.enforced;
    if (!isSwitched && isEqual(entries, present.entries)) return null;

    const setting = { entries, enforced };
    const unlisted = ascendingSet(difference(registered, entries));
    const effects = { ...NO_EFFECTS, cell: cellChange(present, setting) };

    if (present.switching !== 'atRestart') {
        if (enforced) effects.kicked = unlisted;
    } else if (!isSwitched) {
        // Such a station kicks nobody for an empty list, and only turns radios away from then on.
        if (present.inForce && entries.length > 0) effects.kicked = unlisted;
    } else if (enforced === present.inForce) {
        // This takes back a switch that never came into force.
        effects.cell = null;
    } else {
        effects.needsRestart = true;
        if (enforced) effects.barredAtRestart = unlisted;
    }
    return { setting, effects };
}
