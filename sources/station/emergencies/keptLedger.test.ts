import { describe, expect, it } from 'vitest';
import { pass, settled } from '../../../test/support/fakeClock';
import { openWatch } from '../../../test/support/openWatch';
import { MAX_INCIDENTS } from './ledger';

const issisOf = (incidents) => incidents.map(({ issi }) => issi);

/** An app with one cleared emergency on record, whose next reads of that record go through `read`. */
async function withTroubledRecord(read) {
    const app = await openWatch('flowstation');
    await app.raise(2620001);
    await settled(app.incidents().clear(app.attention()[0].id));
    app.simulator.power.halt();
    app.simulator.power.boot();

    const { storage } = app.services;
    const { get } = storage;
    storage.get = (key) => (key.includes('emergencies') ? read(() => get(key)) : get(key));
    return app;
}

describe('the record of emergencies', () => {
    it('can be read with the station off', async () => {
        const first = await withTroubledRecord((read) => read());
        first.simulator.power.halt();
        expect(issisOf((await first.relaunch()).history())).toEqual([2620001]);
    });

    it('holds up neither the banner nor the alert while it is slow to load', async () => {
        const first = await withTroubledRecord((read) =>
            new Promise((resolve) => setTimeout(resolve, 5000)).then(read),
        );
        const app = await first.relaunch();
        await first.raise(2620002);
        expect(issisOf(app.attention())).toEqual([2620002]);
        await pass(1000);
        expect([app.notified.length, app.history().length]).toEqual([1, 0]);

        await pass(5000);
        expect([app.attention(), app.history(), app.notified].map(issisOf)).toEqual([[2620002], [2620001], [2620002]]);
    });

    it('is not overwritten after a read that failed', async () => {
        let isReadable = false;
        const first = await withTroubledRecord((read) => (isReadable ? read() : Promise.reject(new Error('I/O'))));
        const app = await first.relaunch();
        await first.raise(2620002);
        expect(issisOf(app.notified)).toEqual([2620002]);

        isReadable = true;
        await app.incidents().saved();
        const again = await app.relaunch();
        expect([again.attention(), again.history(), again.notified].map(issisOf)).toEqual([[2620002], [2620001], []]);
    });

    it('alerts once on a full disk, says so, and catches up when there is room', async () => {
        const app = await openWatch('flowstation');
        const { storage } = app.services;
        const { set } = storage;
        storage.set = () => Promise.reject(new Error('disk full'));
        await app.raise(2620002, 5000);
        await app.end(2620002, 'timeout');
        expect([app.attention(), app.notified].map(issisOf)).toEqual([[2620002], [2620002]]);
        expect(app.runtime.storageProblem.getState()).toMatchObject({ fault: 'notSaved' });

        storage.set = set;
        await app.whileAway();
        app.simulator.power.halt();
        expect(issisOf((await app.relaunch()).attention())).toEqual([2620002]);
    });

    it('drops the oldest acknowledged one at its limit, and keeps what needs attention', async () => {
        const app = await openWatch('token');
        const { emergencies } = app.simulator;
        for (let issi = 1; issi <= MAX_INCIDENTS; issi++) {
            emergencies.raise(issi);
            emergencies.end(issi, 'radio');
        }
        await pass();
        app.incidents().dismiss(...app.attention().flatMap(({ id, issi }) => (issi > 1 ? id : [])));
        await app.raise(2620002);
        expect(issisOf(app.attention())).toEqual([2620002, 1]);
        expect([app.history().length, app.history().at(-1).issi]).toEqual([MAX_INCIDENTS - 2, 3]);

        await app.incidents().clearHistory();
        expect([app.attention().length, app.history().length]).toEqual([2, 0]);
    });
});
