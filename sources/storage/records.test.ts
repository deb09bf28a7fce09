import { describe, expect, it, vi } from 'vitest';
import { z } from 'zod';
import { keepValue } from './keptValue';
import { createMemoryStore } from './memoryStore';
import { openRecords } from './records';

const numbers = { version: 1, schema: z.array(z.number()) };

function setUp(store = createMemoryStore()) {
    const faults = [];
    return { store, faults, records: openRecords(store, (error) => faults.push(error.fault)) };
}

describe('records', () => {
    it('opens what an earlier launch wrote', async () => {
        const { store, records } = setUp();
        await records.folder('a').write('list', numbers, [1, 2]);
        expect(await setUp(store).records.folder('a').read('list', numbers)).toEqual([1, 2]);
    });

    it.each(['{"version":1,"data":[1,', '{"version":1,"data":["x"]}'])('sets %s aside before a write', async (text) => {
        const { store, records, faults } = setUp();
        await store.set('list', text);
        await records.write('list', numbers, [3]);

        expect(await Promise.all((await store.keys()).map(store.get))).toContain(text);
        expect(await records.names()).toEqual(['list']);
        expect(faults).toEqual(['damaged']);
    });

    it('leaves a record from a newer version untouched', async () => {
        const { store, records } = setUp();
        await store.set('list', '{"version":2,"data":{}}');

        expect(await records.read('list', numbers)).toBeNull();
        await expect(records.write('list', numbers, [])).rejects.toMatchObject({ fault: 'newer' });
        expect(await store.get('list')).toBe('{"version":2,"data":{}}');
    });

    it('keeps the old record when the new one is too large for Android to read back', async () => {
        const { records } = setUp();
        const text = { version: 1, schema: z.string() };
        await records.write('note', text, 'x'.repeat(1_000_000));
        await expect(records.write('note', text, '€'.repeat(700_000))).rejects.toMatchObject({ fault: 'notSaved' });
        expect(await records.read('note', text)).toHaveLength(1_000_000);
    });

    it('estimates the size of a long history from a few reads', async () => {
        const { store, records } = setUp();
        for (let chunk = 0; chunk < 250; chunk++) await store.set(`a/texts/${chunk}`, 'x'.repeat(1000));
        await store.set('a/names', 'x'.repeat(7));
        const reads = vi.spyOn(store, 'get');

        expect(await records.folder('a').size()).toBe(250_007);
        expect(reads).toHaveBeenCalledTimes(4);
    });

    it('clears one folder, and drops what a closed handle writes afterwards', async () => {
        const { store, records } = setUp();
        const deleted = records.folder('a');
        const inner = deleted.folder('inner');
        await inner.write('list', numbers, [1]);
        await records.folder('ab').write('list', numbers, [2]);

        deleted.close();
        await records.folder('a').clear();
        await inner.write('late', numbers, [3]);

        expect(await store.keys()).toEqual(['ab/list']);
    });
});

describe('a kept value', () => {
    it('applies overlapping updates one after the other', async () => {
        const kept = keepValue(setUp().records, 'list', numbers, []);
        await Promise.all([1, 2, 3].map((added) => kept.update((list) => [...list, added])));
        expect(kept.getState()).toEqual([1, 2, 3]);
    });

    it('stays as it was when the save fails, and reports it', async () => {
        const { records, faults } = setUp({ ...createMemoryStore(), set: () => Promise.reject(new Error('full')) });
        const kept = keepValue(records, 'list', numbers, []);

        await expect(kept.update(() => [1])).rejects.toMatchObject({ fault: 'notSaved' });
        expect(kept.getState()).toEqual([]);
        expect(faults).toEqual(['notSaved']);
    });

    it('builds on the stored value even if its first read failed', async () => {
        const { store, records } = setUp();
        await records.write('list', numbers, [1]);
        let reads = 0;
        const flaky = { ...store, get: (key) => (reads++ === 0 ? Promise.reject(new Error('busy')) : store.get(key)) };
        const kept = keepValue(setUp(flaky).records, 'list', numbers, []);

        await kept.update((list) => [...list, 2]);
        expect(kept.getState()).toEqual([1, 2]);
    });
});
