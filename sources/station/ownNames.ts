import { omit } from 'es-toolkit';
import { z } from 'zod';
import { keepValue } from '@/storage/keptValue';
import type { Readable } from '@/storage/readable';
import type { Records } from '@/storage/records';

export const MAX_NAME_LENGTH = 40;

const namesById = z.record(z.string(), z.string());
const schema = z.object({ radios: namesById, talkgroups: namesById });
export type NameBook = z.infer<typeof schema>;

/** What the operator calls radios and talkgroups. These names stay on the phone. */
export interface OwnNames extends Readable<NameBook> {
    /** A blank name removes it. */
    rename(of: keyof NameBook, id: number, name: string): Promise<void>;
}

export function keepOwnNames(records: Records): OwnNames {
    const kept = keepValue(records, 'names', { version: 1, schema }, { radios: {}, talkgroups: {} });
    return {
        ...kept,
        rename(of, id, typed) {
            const name = typed.replace(/\s+/g, ' ').trim();
            return kept.update((book) => ({
                ...book,
                [of]: name ? { ...book[of], [id]: name } : omit(book[of], [String(id)]),
            }));
        },
    };
}
