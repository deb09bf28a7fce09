import type { Issi } from './identity';

export interface WhitelistSetting {
    /** Ascending, without repeats. */
    entries: readonly Issi[];
    enforced: boolean;
}

export interface Whitelist extends WhitelistSetting {
    /** Whether unlisted radios are turned away right now. It differs from `enforced` while a restart is pending. */
    inForce: boolean;
    /**
     * How enforcement is switched. A `byEntries` station enforces any list that is not empty, so while enforcement is
     * off the entries are kept on the phone.
     */
    switching: 'atOnce' | 'byEntries' | 'atRestart';
}

/** An `unsaved` change is in force, but will be lost at the next restart. */
export type WhitelistWrite = 'saved' | 'unsaved';

export interface WhitelistControl {
    read(): Promise<Whitelist>;
    /** Reads the list afresh and writes what `decide` makes of it. With null, nothing is written. */
    change(decide: (present: Whitelist) => WhitelistSetting | null): Promise<WhitelistWrite | null>;
}

export function isKeptOnPhone({ switching, enforced }: Pick<Whitelist, 'switching' | 'enforced'>): boolean {
    return switching === 'byEntries' && !enforced;
}
