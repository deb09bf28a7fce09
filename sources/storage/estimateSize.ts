import { groupBy, meanBy, range } from 'es-toolkit';
import type { KeyValueStore } from './stores';

const SAMPLES = 3;

function spreadOver(keys: readonly string[]): string[] {
    const places = range(SAMPLES).map((sample) => Math.floor(((sample + 0.5) * keys.length) / SAMPLES));
    return keys.filter((_, place) => places.includes(place));
}

/** Keys that differ only in their last number are the chunks of one history, so a few stand for all of them. */
export async function estimateSize(store: KeyValueStore, keys: readonly string[]): Promise<number> {
    let total = 0;
    for (const alike of Object.values(groupBy(keys, (key) => key.replace(/\d+$/, '')))) {
        const texts = await Promise.all(spreadOver(alike).map((key) => store.get(key)));
        total += alike.length * meanBy(texts, (text) => text?.length ?? 0);
    }
    return Math.round(total);
}
