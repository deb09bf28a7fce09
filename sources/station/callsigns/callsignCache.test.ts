import { describe, expect, it, vi } from 'vitest';
import { createStore } from 'zustand/vanilla';
import { createMemoryStore } from '@/storage/memoryStore';
import { openRecords } from '@/storage/records';
import { pass } from '../../../test/support/fakeClock';
import { createCallsignCache } from './callsignCache';

const HOUR = 3_600_000;
const LISTED = { callsign: 'DL0ALFA', flag: null };

function setUp() {
    const store = createMemoryStore();
    const lookup = vi.fn(async () => LISTED);
    const link = { status: createStore(() => ({ phase: 'online' })) };
    const launch = () =>
        createCallsignCache({
            source: { lookup },
            records: openRecords(store),
            link,
            batch: (run) => run(),
            lifetime: new AbortController().signal,
        });
    async function wantAfter(ms, cache = launch()) {
        await pass(ms);
        cache.want(7);
        cache.want(7);
        await pass();
        return cache.getState().get(7);
    }
    return { lookup, link, launch, wantAfter };
}

describe('the callsign cache', () => {
    it('asks once in 30 days, across launches', async () => {
        const { lookup, wantAfter } = setUp();
        await wantAfter(0);
        expect(await wantAfter(30 * 24 * HOUR - 1)).toEqual(LISTED);
        expect(lookup).toHaveBeenCalledTimes(1);

        await wantAfter(1);
        expect(lookup).toHaveBeenCalledTimes(2);
    });

    it('leaves the bare ISSI after a failure, and does not retry for an hour', async () => {
        const { lookup, wantAfter } = setUp();
        lookup.mockRejectedValueOnce(new Error('directory offline'));
        expect(await wantAfter(0)).toBeUndefined();
        expect(await wantAfter(HOUR - 1)).toBeUndefined();
        expect(await wantAfter(1)).toEqual(LISTED);
    });

    it('does not count a lost link as a failure of the directory', async () => {
        const { lookup, link, launch, wantAfter } = setUp();
        const cache = launch();
        lookup.mockImplementationOnce(async () => {
            link.status.setState({ phase: 'offline' });
            throw new Error('cut');
        });
        await wantAfter(0, cache);

        link.status.setState({ phase: 'online' });
        await pass();
        expect(cache.getState().get(7)).toEqual(LISTED);
    });
});
