import { afterEach, beforeEach, vi } from 'vitest';

export const resetClock = () => void vi.useRealTimers().useFakeTimers({ now: new Date('2027-03-10T12:00:00Z') });

// Importing this file puts every test of the importing file on a fake clock.
beforeEach(resetClock);
afterEach(() => void vi.clearAllTimers().useRealTimers());

export const pass = (ms = 0) => vi.advanceTimersByTimeAsync(ms);

/** Moves the clock on until the promise settles. */
export async function settled(promise, withinMs = 60_000) {
    let isDone = false;
    void Promise.allSettled([promise]).then(() => (isDone = true));
    await pass();
    for (let waited = 0; !isDone; waited += 50) {
        if (waited > withinMs) throw new Error(`Still pending after ${withinMs} ms`);
        await pass(50);
    }
    return promise;
}
