import { ConfigError, type ConfigDocument } from '@/station/model/config';
import { parseConfig } from '../document';
import type { Shelf, ShelfEntry } from './shelf';

export const MAX_PROFILE_NAME_LENGTH = 40;

/** Named configs on the phone. An entry's label is its name. */
export interface Profiles extends Pick<Shelf, 'entries' | 'open'> {
    /** Saves the config as the operator sees it, unapplied edits included. */
    save(name: string): Promise<void>;
    rename(id: string, name: string): Promise<void>;
    remove(id: string): Promise<void>;
}

function freeName(typed: string, others: readonly ShelfEntry[]): string {
    const name = typed.normalize().replace(/\s+/g, ' ').trim();
    if (!name) throw new ConfigError({ kind: 'blankName' });
    if (others.some(({ label }) => label.toLowerCase() === name.toLowerCase()))
        throw new ConfigError({ kind: 'nameTaken' });
    return name;
}

export function keepProfiles(shelf: Shelf, configToSave: () => Promise<ConfigDocument>): Profiles {
    return {
        entries: shelf.entries,
        open: shelf.open,
        async save(name) {
            await shelf.ready;
            const label = freeName(name, shelf.entries.getState());
            const config = await configToSave();
            // A text that does not parse could never be loaded, so it is refused now.
            parseConfig(config);
            await shelf.add(label, config, (earlier) => earlier);
        },
        rename: (id, name) =>
            shelf.rearrange((entries) => {
                const label = freeName(
                    name,
                    entries.filter((entry) => entry.id !== id),
                );
                return entries.map((entry) => (entry.id === id ? { ...entry, label } : entry));
            }),
        remove: (id) => shelf.rearrange((entries) => entries.filter((entry) => entry.id !== id)),
    };
}
