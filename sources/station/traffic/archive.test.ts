import { range, sumBy } from 'es-toolkit';
import { expect, test } from 'vitest';
import { z } from 'zod';
import { createMemoryStore } from '@/storage/memoryStore';
import { openRecords } from '@/storage/records';
import { pass } from '../../../test/support/fakeClock';
import { openArchive } from './archive';
import { openChunkFiles } from './chunkFiles';
import { createSearch, findAll } from './search';

const FORMAT = { version: 1, schema: z.object({ at: z.number() }).array() };
const entries = (from, to) => range(from, to).map((at) => ({ at }));
const inMemory = (archive) => sumBy(archive.getState().chunks, (chunk) => chunk.length);
const everything = async (archive) => [...(await findAll([archive]))].reverse();

function createDevice() {
    const store = createMemoryStore();
    const device = { store, read: 0, written: 0, isFull: false, faults: [] };
    const metered = {
        ...store,
        async get(key) {
            const text = await store.get(key);
            device.read += text?.length ?? 0;
            return text;
        },
        async set(key, text) {
            if (device.isFull) throw new Error('disk full');
            device.written += text.length;
            await store.set(key, text);
        },
    };
    async function open(capacity = 50_000) {
        const records = openRecords(metered, ({ fault }) => device.faults.push(fault));
        const files = openChunkFiles(records, FORMAT, new AbortController().signal);
        const archive = openArchive(files, capacity, (publish) => publish());
        await archive.opened;
        return archive;
    }
    return Object.assign(device, { open });
}

async function deviceWith(count, capacity?) {
    const device = createDevice();
    const archive = await device.open(capacity);
    archive.append(entries(0, count));
    await archive.saved();
    return device;
}

test('opens and appends at the same cost with 50,000 entries as with 1,000', async () => {
    const costs = [];
    for (const count of [1050, 50_050]) {
        const device = Object.assign(await deviceWith(count), { read: 0, written: 0 });
        const archive = await device.open();
        archive.append([{ at: count }]);
        await archive.saved();
        costs.push(device);
    }
    expect(costs[1].read).toBeLessThan(costs[0].read * 1.2);
    expect(costs[1].written).toBeLessThan(costs[0].written * 1.2);
});

test('keeps at least its capacity, and drops the oldest beyond it', async () => {
    const device = await deviceWith(2001, 1000);
    expect(await everything(await device.open(1000))).toEqual(entries(1000, 2001));
});

test('holds the whole history in memory only while it is being searched', async () => {
    const archive = await (await deviceWith(5000)).open();
    const search = createSearch([archive], ({ at }) => at % 2000 === 0);
    expect(search.find(10)).toEqual({ entries: [], extent: 'searching' });

    const release = archive.hold();
    await search.load(10, new AbortController().signal);
    expect(search.find(10)).toEqual({ entries: [{ at: 4000 }, { at: 2000 }, { at: 0 }], extent: 'all' });
    expect(search.find(2).extent).toBe('more');
    release();
    expect(inMemory(archive)).toBe(800);
});

test('reads no further back than a search needs', async () => {
    const archive = await (await deviceWith(5000)).open();
    archive.hold();
    await createSearch([archive], ({ at }) => at < 4000).load(60, new AbortController().signal);
    expect(inMemory(archive)).toBe(1200);
});

test('loses only the chunk that is damaged', async () => {
    const device = await deviceWith(500);
    await device.store.set((await device.store.keys())[1], '{"version":1,"data":[{"at"');
    const archive = await device.open();
    archive.append([{ at: 500 }]);

    expect(await everything(archive)).toEqual([...entries(0, 200), ...entries(400, 501)]);
    expect(device.faults).toEqual(['damaged']);
});

test('leaves a chunk from a newer version as it is', async () => {
    const device = await deviceWith(10);
    const [key] = await device.store.keys();
    await device.store.set(key, '{"version":2}');
    const archive = await device.open();
    archive.append([{ at: 10 }]);
    await archive.saved();

    expect(await device.store.get(key)).toBe('{"version":2}');
    expect(await everything(await device.open())).toEqual([{ at: 10 }]);
});

test('keeps what a full disk refused, and saves it once there is room', async () => {
    const device = await deviceWith(100);
    const archive = await device.open();
    device.isFull = true;
    archive.append(entries(100, 1500));
    await expect(archive.saved()).rejects.toMatchObject({ fault: 'notSaved' });
    expect(await everything(archive)).toEqual(entries(0, 1500));

    device.isFull = false;
    await pass(60_000);
    expect(await everything(await device.open())).toEqual(entries(0, 1500));
});
