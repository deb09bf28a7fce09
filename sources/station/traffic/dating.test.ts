import { range } from 'es-toolkit';
import { describe, expect, onTestFinished, test, vi } from 'vitest';
import { pass } from '../../../test/support/fakeClock';
import { openApp } from '../../../test/support/openApp';
import { kept, openAfter, say, textsOf, whileAway } from '../../../test/support/traffic';

const HOUR_MS = 3_600_000;
const BEHIND = { errorMs: -77 * HOUR_MS };

/** To a whole second, as the station's stamps are. */
const skipHours = (hours) => vi.setSystemTime(Math.ceil(Date.now() / 1000) * 1000 + hours * HOUR_MS);
const datesOf = async (app, name) => (await kept(app, name)).map(({ at }) => at);
const doubtsIn = async (app, name) => (await kept(app, name)).map((entry) => entry.isRoughlyDated ?? false);

async function logAnything({ simulator }) {
    simulator.log('info', 'MM', 'anything');
    await pass(300);
}

describe('a FlowStation whose date is days behind', () => {
    async function openBehind() {
        const app = await openAfter('flowstation', { radioCount: 0 }, ({ journal }) => journal.setClock(BEHIND));
        await logAnything(app);
        return app;
    }

    test('is found out by its registrations and uptime', async () => {
        let sent, startedAt;
        const app = await openAfter('flowstation', {}, async (station) => {
            station.journal.setClock(BEHIND);
            station.simulator.power.restart(0);
            startedAt = Date.now();
            await pass(5000);
            sent = say(station, 'missed');
            skipHours(30);
        });
        await logAnything(app);

        expect(await datesOf(app)).toEqual([sent.at]);
        expect(app.connection().live.radios.getState().get(2620001).registeredAt).toBeCloseTo(startedAt, -4);
    });

    test('is found out by a live message, which dates earlier and later ones', async () => {
        const app = await openBehind();
        const times = [];
        const sayInLongGap = () => {
            skipHours(120);
            times.unshift(say(app, 'missed').at);
            skipHours(30);
        };
        await whileAway(app, sayInLongGap);
        times.unshift(say(app, 'live').at);
        await pass(300);
        expect(await datesOf(app)).toEqual(times);

        app.kill();
        await pass();
        sayInLongGap();
        expect(await datesOf(await app.relaunch())).toEqual(times);
    });

    test('cannot date a missed message before the gap', async () => {
        const app = await openBehind();
        let sent;
        await whileAway(app, () => {
            skipHours(5);
            sent = say(app, 'missed');
            skipHours(5);
        });
        expect(await kept(app)).toMatchObject([{ at: sent.at, isRoughlyDated: true }]);
    });

    test('keeps missed messages in the gap and in order when its clock is put right', async () => {
        const app = await openBehind();
        const leftAt = Date.now() - 1000;
        let sent;
        await whileAway(app, () => {
            skipHours(1);
            say(app, 'before');
            skipHours(1);
            app.standIn.journal.setClock({ errorMs: 0 });
            sent = say(app, 'after');
            skipHours(1);
        });
        await logAnything(app);

        const [after, before] = await kept(app);
        expect([after.at, before.isRoughlyDated]).toEqual([sent.at, true]);
        expect(before.at).toBeGreaterThan(leftAt);
        expect(before.at).toBeLessThanOrEqual(after.at);
    });

    test('does not pass a daily message off as yesterday’s', async () => {
        const app = await openBehind();
        say(app, 'Hello');
        await pass();
        say(app, 'Radio check');
        await pass();
        await whileAway(app, () => {
            skipHours(24);
            range(500).forEach(() => app.simulator.traffic.transmit({ from: 2620003, content: 'position' }));
            say(app, 'Radio check');
        });
        expect(await textsOf(app)).toEqual(['Hello', 'Radio check', 'Radio check']);
    });
});

describe('what was missed on a FlowStation', () => {
    async function missAcross(before, after) {
        const app = await openApp('flowstation', { utcOffsetMinutes: before });
        const transmit = (text) => app.simulator.traffic.transmit({ from: 2620001, to: 2620002, text });
        transmit('live');
        await logAnything(app);
        await whileAway(app, () => {
            skipHours(2);
            transmit('missed');
            skipHours(2);
            app.standIn.journal.setClock({ utcOffsetMinutes: after });
            skipHours(2);
        });
        await logAnything(app);
        const again = await app.relaunch();
        return { texts: await doubtsIn(again, 'texts'), heard: await doubtsIn(again, 'heard') };
    }

    test.each([
        ['forward', -300, -240],
        ['back', -240, -300],
    ])('in another zone is marked as roughly dated when its clocks went %s', async (_, before, after) => {
        expect(await missAcross(before, after)).toEqual({ texts: [true, false], heard: [true, false] });
    });

    test('is not marked when its clock ran on', async () => {
        expect(await missAcross(-300, -300)).toEqual({ texts: [false, false], heard: [false, false] });
    });

    test('is not marked when its clocks changed with the phone’s', async () => {
        const changeAt = Date.now() + 4 * HOUR_MS;
        const phoneZone = vi.spyOn(Date.prototype, 'getTimezoneOffset').mockImplementation(function () {
            return this.getTime() < changeAt ? -60 : -120;
        });
        onTestFinished(() => phoneZone.mockRestore());
        expect(await missAcross(60, 120)).toEqual({ texts: [false, false], heard: [false, false] });
    });
});
