import { chunk, delay } from 'es-toolkit';
import type { Callsign, CallsignSource } from '@/station/model/callsign';
import type { Issi } from '@/station/model/identity';
import { StationError } from '@/station/model/stationError';

/** Null is not listed. An ISSI with no entry is one that the station is still looking up. */
export type CallsignAnswers = Record<Issi, Callsign | null | undefined>;

const GATHER_MS = 100;
const BATCH_SIZE = 200;
const ASK_AGAIN_MS = 4000;
const MAX_FRUITLESS_ROUNDS = 8;

interface Waiter {
    resolve(callsign: Callsign | null): void;
    reject(error: unknown): void;
}

/** Turns single look-ups into few requests, and keeps asking for as long as the station makes progress. */
export function createBatchedSource(
    ask: (issis: Issi[]) => Promise<CallsignAnswers>,
    signal: AbortSignal,
): CallsignSource {
    const waiting = new Map<Issi, Waiter[]>();
    let draining = false;

    async function askOnce(): Promise<boolean> {
        let progressed = false;
        for (const batch of chunk([...waiting.keys()], BATCH_SIZE)) {
            const answers = await ask(batch);
            for (const issi of batch) {
                const answer = answers[issi];
                if (answer === undefined) continue;
                waiting.get(issi)?.forEach((waiter) => waiter.resolve(answer));
                waiting.delete(issi);
                progressed = true;
            }
        }
        return progressed;
    }

    async function drain(): Promise<void> {
        draining = true;
        try {
            await delay(GATHER_MS, { signal });
            for (let fruitless = 0; waiting.size > 0;) {
                fruitless = (await askOnce()) ? 0 : fruitless + 1;
                if (fruitless >= MAX_FRUITLESS_ROUNDS) throw new StationError('noAnswer');
                if (waiting.size > 0) await delay(ASK_AGAIN_MS, { signal });
            }
        } catch (error) {
            [...waiting.values()].flat().forEach((waiter) => waiter.reject(error));
            waiting.clear();
        }
        draining = false;
    }

    return {
        lookup: (issi) =>
            new Promise((resolve, reject) => {
                waiting.set(issi, [...(waiting.get(issi) ?? []), { resolve, reject }]);
                if (!draining) void drain();
            }),
    };
}
