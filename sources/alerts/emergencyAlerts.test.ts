import { describe, expect, it } from 'vitest';
import { pass, settled } from '../../test/support/fakeClock';
import { launch } from '../../test/support/openApp';
import { openWatch } from '../../test/support/openWatch';
import { NETWORK_KINDS } from '../../test/support/standIns';

const RADIO = 2620004;

describe.each(NETWORK_KINDS)('emergency alerts on a %s station', (kind) => {
    it('alerts at once, naming the radio and the station', async () => {
        const app = await openWatch(kind);
        await app.raise(RADIO);
        expect(app.notified).toMatchObject([{ issi: RADIO, isReminder: false, isDemo: false }]);
        expect(app.notified[0].title).toMatch(/^Emergency from 2620004.* · Hilltop$/);
    });

    it('repeats once after 60 s if it is still active', async () => {
        const app = await openWatch(kind);
        await app.raise(RADIO, 59_999);
        expect(app.notified).toHaveLength(1);
        await pass(1);
        expect(app.notified[1]).toMatchObject({ id: app.notified[0].id, isReminder: true });
        await pass(130_000);
        expect(app.notified).toHaveLength(2);
    });

    it('does not repeat one that has ended', async () => {
        const app = await openWatch(kind);
        await app.raise(RADIO, 59_000);
        await app.end(RADIO, 'timeout', 70_000);
        expect(app.notified).toHaveLength(1);
    });

    it('holds the repeat while the link is down, until the station says it is still active', async () => {
        const app = await openWatch(kind);
        await app.raise(RADIO);
        await app.whileAway(async () => {
            await pass(90_000);
            expect(app.notified).toHaveLength(1);
        });
        expect(app.notified.map(({ isReminder }) => isReminder)).toEqual([false, true]);
    });

    it('alerts on one first seen in a snapshot, but not again on a reconnect or a relaunch', async () => {
        const app = await openWatch(kind);
        await app.whileAway(() => app.raise(RADIO, 20_000));
        await app.whileAway(() => pass(20_000));
        expect(app.notified).toHaveLength(1);

        const again = await app.relaunch();
        expect(again.notified).toEqual([]);
        expect(again.attention()).toMatchObject([{ id: app.notified[0].id, end: null }]);
    });

    it('takes repeats within 60 s of a timeout as one incident, and a later one as new', async () => {
        const app = await openWatch(kind);
        await app.raise(RADIO, 5000);
        await app.end(RADIO, 'timeout', 60_000);
        await app.raise(RADIO, 5000);
        expect(app.attention()).toMatchObject([{ episodes: 2, end: null }]);
        expect(app.notified.map(({ isReminder }) => isReminder)).toEqual([false, true]);

        await app.end(RADIO, 'timeout', 60_001);
        await app.raise(RADIO);
        expect(app.attention()).toMatchObject([{ episodes: 1, end: null }, { episodes: 2 }]);
        expect(app.notified[2].isReminder).toBe(false);
    });

    it('takes the notification down at a Clear, and alerts again if the radio goes on', async () => {
        const app = await openWatch(kind);
        await app.raise(RADIO, 1000);
        await settled(app.incidents().clear(app.attention()[0].id));
        expect(app.phone.showing.size).toBe(0);
        await app.raise(RADIO);
        expect(app.notified.map(({ isReminder }) => isReminder)).toEqual([false, false]);
        expect(app.history()).toMatchObject([{ end: { reason: 'clearedHere' } }]);
    });

    it.each(['cleared', 'radio'])('alerts again straight after an ending of the kind "%s"', async (reason) => {
        const app = await openWatch(kind);
        await app.raise(RADIO, 1000);
        await app.end(RADIO, reason, 1000);
        await app.raise(RADIO);
        expect(app.notified).toHaveLength(2);
    });

    it('alerts once on a call at emergency priority, and on no other call', async () => {
        const app = await openWatch(kind);
        const { calls } = app.simulator;
        calls.start({ caller: 2620001, talkgroup: 91, priority: 14 });
        const id = calls.start({ caller: RADIO, talkgroup: 9, priority: 15 });
        await pass(15_000);
        calls.passFloor(id, 2620002);
        await app.whileAway();
        expect(app.notified).toMatchObject([{ issi: RADIO, title: expect.stringContaining('Emergency call') }]);

        const again = await app.relaunch();
        calls.end(id);
        await pass();
        await again.whileAway();
        expect(again.notified).toEqual([]);
        expect(again.attention()).toMatchObject([
            { episodes: 1, call: { talkgroup: 9 }, end: { reason: 'callEnded' } },
        ]);
    });
});

describe('emergency alerts', () => {
    it('tries again when the phone could not show one', async () => {
        const app = await openWatch('token');
        const { notify } = app.phone;
        app.phone.notify = () => Promise.reject(new Error('busy'));
        await app.raise(RADIO);
        app.phone.notify = notify;
        await pass(60_000);
        expect(app.notified).toMatchObject([{ issi: RADIO, isReminder: false }]);
    });

    it('is settled only once the notification is out and that is on record', async () => {
        const app = await openWatch('token');
        const { notify } = app.phone;
        app.phone.notify = (alert) => new Promise((resolve) => setTimeout(resolve, 2000)).then(() => notify(alert));
        await app.raise(RADIO);
        await settled(app.runtime.alerts.settled().then(app.kill));
        expect(app.notified).toHaveLength(1);
        expect((await app.relaunch()).notified).toEqual([]);
    });

    it('marks the demo’s as demo, and takes them down with it', async () => {
        const { runtime, services, connection } = await launch();
        await settled(runtime.switchboard.openDemo());
        await settled(connection().driver.emergencies.simulate());
        expect(services.alerts.notified).toMatchObject([{ isDemo: true, title: expect.stringMatching(/^Demo: /) }]);

        await runtime.switchboard.leaveDemo();
        await pass(61_000);
        expect(services.alerts.showing.size).toBe(0);
        expect(services.alerts.notified).toHaveLength(1);
    });

    it('gives a test alert with no station open', async () => {
        const { runtime, services } = await launch();
        await runtime.alerts.test();
        expect(services.alerts.notified).toMatchObject([{ title: 'Test alert' }]);
    });
});
