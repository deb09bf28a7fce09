import { z } from 'zod';
import { keepValue, type KeptValue } from '@/storage/keptValue';
import type { Records } from '@/storage/records';

const schema = z.object({
    keepWatching: z.boolean(),
    wifiOnly: z.boolean(),
    screenAwake: z.boolean(),
    /** The Dashboard has made its one offer, and had an answer. */
    offerAnswered: z.boolean(),
});

export type WatchChoices = z.infer<typeof schema>;

export interface WatchPreferences extends KeptValue<WatchChoices> {
    choose(change: Partial<WatchChoices>): Promise<void>;
}

const DEFAULTS: WatchChoices = { keepWatching: false, wifiOnly: true, screenAwake: false, offerAnswered: false };

export function keepWatchPreferences(preferences: Records): WatchPreferences {
    const kept = keepValue(preferences, 'watching', { version: 1, schema }, DEFAULTS);
    return { ...kept, choose: (change) => kept.update((choices) => ({ ...choices, ...change })) };
}
