import { range } from 'es-toolkit';
import { describe, expect, onTestFinished, test, vi } from 'vitest';
import { createMemoryStore } from '@/storage/memoryStore';
import { pass, settled } from '../../../test/support/fakeClock';
import { openApp } from '../../../test/support/openApp';
import { NETWORK_KINDS } from '../../../test/support/standIns';
import { kept, openAfter, say, textsOf, trafficOf, whileAway } from '../../../test/support/traffic';
import { LIMITS } from '../model/limits';

describe.each(NETWORK_KINDS)('history of a %s station', (kind) => {
    test('counts identical messages in one second, on both sides of a gap', async () => {
        const app = await openApp(kind);
        say(app, 'OK');
        await pass();
        await whileAway(app, () => ['OK', 'Bye', 'OK'].forEach((text) => say(app, text)));
        say(app, 'OK');
        await pass();
        expect(await textsOf(app)).toEqual(['OK', 'OK', 'Bye', 'OK', 'OK']);

        await whileAway(app, () => pass(5000));
        expect(await textsOf(await app.relaunch())).toEqual(['OK', 'OK', 'Bye', 'OK', 'OK']);
    });

    test('keeps one copy of a message that the log brings before the socket does', async () => {
        const app = await openApp(kind);
        const delays = { down: 600, request: 200 };
        app.services.network.conditions.carry = (leg, deliver) => setTimeout(deliver, delays[leg] ?? 0);
        await whileAway(app, () => undefined);
        while (app.connection().live.link.getState().phase !== 'online') await pass(10);
        say(app, 'overtaken');
        await pass(5000);

        expect(await textsOf(app)).toEqual(['overtaken']);
    });

    test('keeps what was typed through restarts of the app and the station, and shows it offline', async () => {
        const app = await openApp(kind);
        for (const text of ['Gerät', 'äöü']) await settled(app.connection().driver.messages.send(2620001, text));
        app.simulator.power.restart(1000);
        await pass(10_000);
        const again = await app.relaunch();
        expect(await textsOf(again)).toEqual(['Gerät', 'äöü']);
        expect(await kept(again, 'reports')).toEqual([]);

        app.simulator.power.halt();
        expect(await textsOf(await again.relaunch())).toEqual(['Gerät', 'äöü']);
    });

    test('learns of a failure that came while the app was closed', async () => {
        const app = await openApp(kind);
        app.simulator.calls.start({ caller: 2620001, peer: 2620002 });
        await settled(app.connection().driver.messages.send(2620001, 'Gerät'));
        app.kill();
        await pass(60_000);

        expect(await kept(await app.relaunch())).toMatchObject([{ text: 'Gerät', status: 'failed' }]);
    });

    test('counts incoming texts as unread, but not reports, own texts or the past', async () => {
        const app = await openAfter(kind, {}, (station) => say(station, 'from before'));
        say(app, 'live');
        app.simulator.traffic.transmit({ from: 2620001, content: 'position' });
        app.simulator.traffic.transmit({ from: 2620001, content: 'deliveryReport' });
        await settled(app.connection().driver.messages.send(2620001, 'own'));
        await whileAway(app, () => say(app, 'missed', 2620002));
        expect(trafficOf(app).unread.getState()).toBe(2);

        trafficOf(app).markRead(2620002);
        await pass();
        expect(trafficOf(await app.relaunch()).unread.getState()).toBe(1);
    });

    test('keeps one row per transmission across a gap, with the durations it saw', async () => {
        const app = await openApp(kind);
        const { calls } = app.simulator;
        const call = calls.start({ caller: 2620001, talkgroup: 91 });
        await pass(4000);
        calls.end(call);
        await pass();
        await whileAway(app, () => calls.start({ caller: 2620001, talkgroup: 91 }));

        expect(await kept(await app.relaunch(), 'heard')).toMatchObject([{ durationS: null }, { durationS: 4 }]);
    });

    test('does not bring cleared history back from the station', async () => {
        const app = await openApp(kind);
        app.simulator.traffic.transmit({ from: 2620001, to: 2620002, text: 'old' });
        await pass(1000);
        await settled(trafficOf(app).clear());
        await pass(1000);
        await whileAway(app, () => say(app, 'new'));

        const again = await app.relaunch();
        expect(await textsOf(again)).toEqual(['new']);
        expect(await kept(again, 'heard')).toEqual([]);
    });

    test('says that it is behind while the log cannot be read, and catches up', async () => {
        const app = await openApp(kind);
        const { answer } = app.standIn;
        app.standIn.answer = (request) => (request.path.includes('/sds') ? null : answer(request));
        await whileAway(app, () => say(app, 'missed'));
        await pass(2000);
        say(app, 'live');
        expect(trafficOf(app).isBehind.getState()).toBe(true);

        app.standIn.answer = answer;
        await pass(20_000);
        expect(trafficOf(app).isBehind.getState()).toBe(false);
        expect(await textsOf(app)).toEqual(['missed', 'live']);
    });

    test.each(range(6))('loses nothing when it is cut off after %i writes', async (allowed) => {
        const store = createMemoryStore();
        let left = Infinity;
        const set = async (key, value) => (!key.includes('traffic') || left-- > 0 ? store.set(key, value) : undefined);
        const app = await openApp(kind, {}, { storage: { ...store, set } });
        const texts = range(450).map(String);
        say(app, texts[0]);
        await pass();
        left = allowed;
        await whileAway(app, () => texts.slice(1).forEach((text) => say(app, text)));
        app.kill();
        left = Infinity;

        expect(await textsOf(await app.relaunch())).toEqual(texts);
    });

    test('joins the system log across a gap, and keeps its newest 2,000 lines', async () => {
        const app = await openApp(kind);
        const write = (from, to) => range(from, to).forEach((number) => app.simulator.log('info', 'Test', `${number}`));
        const numbers = () =>
            trafficOf(app)
                .log.getState()
                .lines.flatMap(({ source, text }) => (source === 'Test' ? Number(text) : []));
        write(0, 900);
        await pass(300);
        await whileAway(app, () => write(900, 1200));
        expect(numbers()).toEqual(range(1200).reverse());

        write(1200, 3300);
        await pass(300);
        expect(numbers()).toEqual(range(1300, 3300).reverse());
    });

    test('cuts an endless log line short', async () => {
        const app = await openApp(kind);
        app.simulator.log('info', 'Test', 'x'.repeat(100_000));
        await pass(300);
        expect(trafficOf(app).log.getState().lines[0].text).toBe(`${'x'.repeat(LIMITS.logLineCharacters - 1)}…`);
    });
});

test('position beacons never push a text out', async () => {
    const app = await openApp('token');
    say(app, 'still here');
    range(6000).forEach(() => app.simulator.traffic.transmit({ from: 2620003, content: 'position' }));
    await pass();

    expect((await kept(app, 'reports')).length).toBeLessThan(6000);
    expect(await textsOf(app)).toEqual(['still here']);
});

test('pages back through a station that pages, and keeps those pages', async () => {
    const texts = range(250).map(String);
    const app = await openAfter('token', {}, (station) => texts.forEach((text) => say(station, text)));
    expect(await textsOf(app)).toEqual(texts.slice(150));

    await settled(trafficOf(app).fetchOlder());
    const again = await app.relaunch();
    await settled(trafficOf(again).fetchOlder());
    expect(await textsOf(again)).toEqual(texts);
    expect(trafficOf(again).bookmarks.getState().older).toBeNull();
});

describe('FlowStation’s zoneless times', () => {
    test('cost no message after a clear when the station’s date is days behind', async () => {
        const app = await openApp('flowstation', { utcOffsetMinutes: -3 * 24 * 60 });
        say(app, 'old');
        await pass(120_000);
        await settled(trafficOf(app).clear());
        await whileAway(app, () => say(app, 'new'));
        expect(await textsOf(app)).toEqual(['new']);
    });

    const HOUR_MS = 3_600_000;
    const skip = (ms) => vi.setSystemTime(Date.now() + ms);

    /** Over a day and a half, so that every zone has a midnight in it. */
    function writeNowAndThen(times) {
        return ({ simulator }) => {
            for (const text of ['one', 'two', 'three']) {
                times.unshift(simulator.traffic.transmit({ from: 2620001, to: 2620002, text }).at);
                skip(13 * HOUR_MS);
            }
        };
    }

    async function timesIn(app) {
        const lines = trafficOf(app)
            .log.getState()
            .lines.filter(({ source }) => source === 'SDS');
        const heard = (await kept(app, 'heard')).filter(({ activity }) => activity === 'sds');
        return [await kept(app), heard, lines].map((entries) => entries.map(({ at }) => at));
    }

    test.each([
        [-480, 'a registration', ({ simulator }) => simulator.radios.register(2620099)],
        [345, 'a call', ({ simulator }) => simulator.calls.start({ caller: 2620001, talkgroup: 91 })],
        [780, 'the app’s login', ({ journal }) => journal.write('INFO', 'Dashboard: login OK (user: admin)')],
    ])('are right %i minutes from UTC, as told by %s', async (utcOffsetMinutes, _clue, leaveClue) => {
        const times = [];
        const app = await openAfter('flowstation', { utcOffsetMinutes, login: null }, (station) => {
            writeNowAndThen(times)(station);
            leaveClue(station);
        });
        expect(await timesIn(app)).toEqual([times, times, times]);
    });

    test('are put right by the first live line where the snapshot gives no clue', async () => {
        const times = [];
        const options = { utcOffsetMinutes: -345, radioCount: 0, login: null };
        const app = await openAfter('flowstation', options, writeNowAndThen(times));
        expect(await timesIn(app)).not.toEqual([times, times, times]);

        app.simulator.log('info', 'MM', 'anything');
        await pass(300);
        expect(await timesIn(app)).toEqual([times, times, times]);
    });

    test.each([
        ['forward', 60, 120],
        ['back', 120, 60],
    ])('are right from before the clocks went %s', async (_, before, after) => {
        const changeAt = Date.now() + 2 * HOUR_MS;
        const offsetAt = (at) => (at < changeAt ? before : after);
        const phoneZone = vi.spyOn(Date.prototype, 'getTimezoneOffset').mockImplementation(function () {
            return -offsetAt(this.getTime());
        });
        onTestFinished(() => phoneZone.mockRestore());

        const times = [];
        const app = await openAfter('flowstation', { utcOffsetMinutes: after }, (station) => {
            station.journal.localTime = (at) => new Date(at + offsetAt(at) * 60_000).toISOString().replace('T', ' ');
            writeNowAndThen(times)(station);
        });
        expect((await timesIn(app)).slice(0, 2)).toEqual([times, times]);
    });

    test('do not pass a daily message off as yesterday’s, once that has left the station’s log', async () => {
        const app = await openApp('flowstation');
        say(app, 'Radio check');
        await pass();
        await whileAway(app, () => {
            skip(24 * HOUR_MS);
            range(500).forEach(() => app.simulator.traffic.transmit({ from: 2620003, content: 'position' }));
            say(app, 'Radio check');
        });
        expect(await textsOf(app)).toEqual(['Radio check', 'Radio check']);
    });
});
