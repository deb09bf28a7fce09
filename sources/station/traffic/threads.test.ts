import { range } from 'es-toolkit';
import { expect, test, vi } from 'vitest';
import { createMemoryStore } from '@/storage/memoryStore';
import { pass, settled } from '../../../test/support/fakeClock';
import { openApp } from '../../../test/support/openApp';
import { kept, say, trafficOf } from '../../../test/support/traffic';
import { inConversationWith } from './filters';
import { createSearch } from './search';

const QUIET = 2620009;
const QUIET_TEXTS = ['3999', '1500', '3'];

/** 4,000 texts in 20 chunks, three of them from the quiet radio. */
async function afterLongHistory() {
    const storage = createMemoryStore();
    vi.spyOn(storage, 'get');
    const app = await openApp('flowstation', {}, { storage });
    for (const number of range(4000)) {
        say(app, `${number}`, QUIET_TEXTS.includes(`${number}`) ? QUIET : 2620001);
        if (number % 100 === 99) await pass(1000);
    }
    return app.relaunch();
}

async function openThread(app, issi, wanted = 60) {
    await pass(1000);
    const reads = app.services.storage.get.mockClear();
    const thread = trafficOf(app).threadWith(issi);
    const search = createSearch([thread], inConversationWith(issi));
    const shown = { current: search.find(wanted) };
    search.subscribe(() => (shown.current = search.find(wanted)));
    await settled(search.load(wanted, new AbortController().signal));
    const chunksRead = reads.mock.calls.filter(([key]) => /texts\/\d/.test(key)).length;
    return { chunksRead, extent: shown.current.extent, texts: () => shown.current.entries.map(({ text }) => text) };
}

test('a conversation reads only the chunks that its radio is in', async () => {
    const app = await afterLongHistory();

    const quiet = await openThread(app, QUIET);
    expect([quiet.texts(), quiet.extent, quiet.chunksRead]).toEqual([QUIET_TEXTS, 'all', 2]);

    const stranger = await openThread(app, 262000);
    expect([stranger.texts(), stranger.extent, stranger.chunksRead]).toEqual([[], 'all', 0]);

    const busy = await openThread(app, 2620001, 900);
    expect([busy.texts(), busy.extent, busy.chunksRead]).toEqual([range(3998, 3098, -1).map(String), 'more', 1]);
});

test('a history without an index is read whole once', async () => {
    const app = await afterLongHistory();
    const { storage } = app.services;
    await storage.remove((await storage.keys()).find((key) => key.endsWith('texts/radios')));

    const [first, second] = [await openThread(app, QUIET), await openThread(app, QUIET)];
    expect([first.texts(), first.chunksRead]).toEqual([QUIET_TEXTS, 16]);
    expect([second.texts(), second.chunksRead]).toEqual([QUIET_TEXTS, 2]);
});

test('old texts in a conversation count as read, show once beside a search, and go with a clear', async () => {
    const app = await afterLongHistory();
    const thread = await openThread(app, QUIET);
    trafficOf(app).markRead(QUIET);

    trafficOf(app).texts.hold();
    const read = (await kept(app)).filter(({ isUnread }) => !isUnread);
    expect(read.map(({ text }) => text)).toEqual(QUIET_TEXTS);
    expect(thread.texts()).toEqual(QUIET_TEXTS);

    await settled(trafficOf(app).clear());
    expect(thread.texts()).toEqual([]);
    expect((await app.services.storage.keys()).filter((key) => key.includes('traffic/texts/'))).toEqual([]);
});
