import { range } from 'es-toolkit';
import { describe, expect, test } from 'vitest';
import { createMemoryStore } from '@/storage/memoryStore';
import { pass, settled } from '../../../test/support/fakeClock';
import { openApp } from '../../../test/support/openApp';
import { jumpClock } from '../../../test/support/openWatch';
import { NETWORK_KINDS } from '../../../test/support/standIns';
import { kept, say, textsOf, trafficOf, whileAway } from '../../../test/support/traffic';

const DAY_MS = 86_400_000;
const clear = (app) => settled(trafficOf(app).clear());

test('a clear made offline costs no message when FlowStation’s date is days behind', async () => {
    const app = await openApp('flowstation');
    app.standIn.journal.setClock({ errorMs: -3 * DAY_MS });
    say(app, 'old');
    await pass(120_000);
    await whileAway(app, async () => {
        await clear(app);
        await pass(120_000);
        say(app, 'new');
    });
    expect(await textsOf(app)).toEqual(['new']);
    expect(await textsOf(await app.relaunch())).toEqual(['new']);
});

describe.each(NETWORK_KINDS)('clearing the history of a %s station', (kind) => {
    test('removes only what the device had, even among identical messages and when done twice', async () => {
        const app = await openApp(kind);
        say(app, 'OK');
        await pass();
        await whileAway(app, async () => {
            say(app, 'never seen');
            await clear(app);
            await clear(app);
            say(app, 'OK');
        });
        expect(await textsOf(await app.relaunch())).toEqual(['never seen', 'OK']);
    });

    test('costs nothing that comes after the clocks are set back', async () => {
        const app = await openApp(kind);
        await whileAway(app, async () => {
            await clear(app);
            jumpClock(-3_600_000);
            app.simulator.traffic.transmit({ from: 2620001, to: 2620002, text: 'new' });
        });
        expect(await textsOf(app)).toEqual(['new']);
        expect(await kept(app, 'heard')).toHaveLength(1);
    });

    test('brings nothing back after a long watch, and its traces hold no text', async () => {
        const app = await openApp(kind);
        range(1500).forEach((number) => say(app, `private ${number}`));
        await pass(1000);
        await whileAway(app, async () => {
            await clear(app);
            await pass(1000);
            say(app, 'new');
        });
        expect(await textsOf(app)).toEqual(['new']);

        const { storage } = app.services;
        const stored = await Promise.all((await storage.keys()).map(storage.get));
        expect(stored.filter((record) => record.includes('private'))).toEqual([]);
    });

    test('still holds, and costs no message, where only its time was stored', async () => {
        const app = await openApp(kind);
        await whileAway(app, () => say(app, 'old'));
        app.kill();
        const { storage } = app.services;
        for (const key of await storage.keys()) {
            if (key.includes('traffic/texts')) await storage.remove(key);
            if (!key.endsWith('traffic/bookmarks')) continue;
            const { readUpTo } = JSON.parse(await storage.get(key)).data;
            const clearedAt = Date.now() + 3 * DAY_MS;
            const data = { readUpTo, older: null, clearedAt, messagesClearedAt: clearedAt };
            await storage.set(key, JSON.stringify({ version: 1, data }));
        }
        say(app, 'new');
        expect(await textsOf(await app.relaunch())).toEqual(['new']);
    });
});

test.each(['killed', 'full'])('a clear holds when the phone is %s', async (trouble) => {
    const store = createMemoryStore();
    let isWritable = true;
    const storage = {
        ...store,
        set: async (key, text) => (isWritable ? store.set(key, text) : Promise.reject(new Error(trouble))),
        remove: (key) => store.remove(key).then(() => (isWritable = trouble === 'full')),
    };
    const app = await openApp('flowstation', {}, { storage });
    isWritable = true;
    say(app, 'private');
    await pass(1000);

    isWritable = trouble === 'killed';
    await Promise.allSettled([clear(app)]);
    isWritable = true;
    expect(await textsOf(await app.relaunch())).toEqual([]);
});
