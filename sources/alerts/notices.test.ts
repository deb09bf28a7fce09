import { describe, expect, it } from 'vitest';
import { pass } from '../../test/support/fakeClock';
import { openWatch } from '../../test/support/openWatch';
import { NETWORK_KINDS } from '../../test/support/standIns';
import { WATCH_PAUSE_MS } from './notices';

const RADIO = 2620004;

const watchListOf = (app) => app.runtime.alerts.watchListOf(app.connection());
const turn = (app, kind, isOn) => app.runtime.alerts.wanted.update((kinds) => ({ ...kinds, [kind]: isOn }));

async function speak({ simulator: { calls } }, caller) {
    const id = calls.start({ caller, talkgroup: 9 });
    await pass(1000);
    calls.end(id);
    await pass(1000);
}

describe.each(NETWORK_KINDS)('notices from a %s station', (kind) => {
    it('tells when a starred radio is heard, and then not for a while', async () => {
        const app = await openWatch(kind);
        await watchListOf(app).set(RADIO, true);
        for (const caller of [2620001, RADIO, RADIO]) await speak(app, caller);
        expect(app.phone.informed).toMatchObject([
            { kind: 'watch', body: 'Heard in a group call', path: '/radios/2620004' },
        ]);

        await app.whileAway(() => pass(WATCH_PAUSE_MS));
        await speak(app, RADIO);
        expect(app.phone.informed).toHaveLength(2);
    });

    it('tells when a starred radio registers, but not when it was there all along', async () => {
        const app = await openWatch(kind);
        await watchListOf(app).set(RADIO, true);
        await watchListOf(app).set(2620099, true);
        await app.whileAway();
        app.simulator.radios.register(2620099);
        await pass();
        expect(app.phone.informed).toMatchObject([{ body: 'Registered on the station', path: '/radios/2620099' }]);
    });

    it('tells of an incoming text only once that is switched on, and never of an outgoing one', async () => {
        const app = await openWatch(kind);
        app.simulator.traffic.transmit({ from: RADIO, text: 'Unwanted' });
        await pass();
        await turn(app, 'messages', true);
        app.simulator.traffic.transmit({ from: RADIO, text: 'On site' });
        void app.connection().driver.messages.send(RADIO, 'Thanks');
        await pass(3000);
        expect(app.phone.informed).toMatchObject([{ kind: 'messages', body: 'On site', path: '/messages/2620004' }]);
    });

    it('tells once when the station has been lost for 30 s, and takes that back when it returns', async () => {
        const app = await openWatch(kind);
        app.simulator.power.halt();
        await pass(29_000);
        expect(app.phone.informed).toEqual([]);
        await pass(90_000);
        expect(app.phone.informed).toMatchObject([{ kind: 'link', title: 'Station lost · Hilltop' }]);

        app.simulator.power.boot();
        await pass(31_000);
        expect(app.phone.showing.size).toBe(0);
    });
});

describe('notices', () => {
    it('does not call a station lost because the app went to the background', async () => {
        const app = await openWatch('token');
        app.simulator.power.halt();
        await pass(2000);
        app.simulator.power.boot();
        await app.whileAway(() => pass(120_000));
        expect(app.phone.informed).toEqual([]);
    });

    it('keeps the stars and the switches across launches', async () => {
        const first = await openWatch('token');
        await watchListOf(first).set(RADIO, true);
        await watchListOf(first).set(2620001, true);
        await watchListOf(first).set(2620001, false);
        await turn(first, 'watch', false);

        const app = await first.relaunch();
        await speak(first, RADIO);
        expect(watchListOf(app).getState()).toEqual([RADIO]);
        expect(app.phone.informed).toEqual([]);
    });
});
