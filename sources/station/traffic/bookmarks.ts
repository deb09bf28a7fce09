import { z } from 'zod';
import { keepValue, type KeptValue } from '@/storage/keptValue';
import type { Records } from '@/storage/records';

const schema = z.object({
    /** The newest entry of the station's message log when it was last read. Null before the first read. */
    readUpTo: z.string().nullable(),
    /** When that read began. */
    readAt: z.number().optional(),
    /** Asks the station for messages from before the oldest on the device. */
    older: z.string().nullable(),
    /** The time of a clear that left no traces. Only stored records have one. */
    clearedAt: z.number().nullable(),
});

/** Where the device stands in the station's logs. Each moves only after the entries that it covers are saved. */
export type Bookmarks = KeptValue<z.output<typeof schema>>;

export function keepBookmarks(records: Records): Bookmarks {
    return keepValue(records, 'bookmarks', { version: 1, schema }, { readUpTo: null, older: null, clearedAt: null });
}
