import { describe, expect, it } from 'vitest';
import { pass, settled } from '../../../test/support/fakeClock';
import { jumpClock, openWatch } from '../../../test/support/openWatch';
import { NETWORK_KINDS } from '../../../test/support/standIns';

const RADIO = 2620004;
const HOUR_MS = 3_600_000;

describe.each(NETWORK_KINDS)('incidents on a %s station', (kind) => {
    it.each(['timeout', 'radio', 'cleared'])('keeps one that ends as "%s" until it is dismissed', async (reason) => {
        const first = await openWatch(kind);
        await first.raise(RADIO, 5000);
        await first.end(RADIO, reason);

        const app = await first.relaunch();
        expect(app.attention()).toMatchObject([{ issi: RADIO, end: { reason } }]);
        app.incidents().dismiss(app.attention()[0].id);
        await app.whileAway();
        expect([app.attention().length, app.history().length]).toEqual([0, 1]);
    });

    it('lists active ones first, and lets none of them be dismissed', async () => {
        const app = await openWatch(kind);
        await app.raise(2620001, 1000);
        await app.raise(2620002, 1000);
        await app.end(2620002, 'timeout');
        expect(app.attention().map(({ issi }) => issi)).toEqual([2620001, 2620002]);
        app.incidents().dismiss(...app.attention().map(({ id }) => id));
        expect(app.attention()).toMatchObject([{ issi: 2620001 }]);
    });

    it('changes nothing until the station confirms a Clear', async () => {
        const app = await openWatch(kind);
        await app.raise(RADIO);
        const { conditions } = app.services.network;
        const { carry } = conditions;
        conditions.carry = (leg, deliver) => leg !== (kind === 'token' ? 'request' : 'up') && carry(leg, deliver);

        await expect(settled(app.incidents().clear(app.attention()[0].id))).rejects.toMatchObject({
            fault: 'noAnswer',
        });
        expect(app.attention()).toMatchObject([{ end: null }]);
    });

    it('does not let a Clear that was meant for one incident reach the radio’s next', async () => {
        const app = await openWatch(kind);
        await app.raise(RADIO, 1000);
        const [{ id }] = app.attention();
        await app.end(RADIO, 'radio', 1000);
        await app.raise(RADIO);
        await settled(app.incidents().clear(id));
        expect(app.attention()).toMatchObject([{ end: null }]);
        expect(app.simulator.emergencies.active.size).toBe(1);
    });

    it('keeps one that the station forgot in a restart', async () => {
        const app = await openWatch(kind);
        await app.raise(RADIO);
        app.simulator.power.halt();
        await pass(2000);
        app.simulator.power.boot();
        await pass(10_000);
        expect(app.attention()).toMatchObject([{ issi: RADIO, end: { reason: 'unseen' } }]);
    });

    it('recovers one that began and ended while the app was away, once', async () => {
        const app = await openWatch(kind);
        const raisedAt = Date.now();
        await app.whileAway(async () => {
            for (let tries = 0; tries < 3; tries++) {
                await app.raise(RADIO, 5000);
                await app.end(RADIO, 'timeout', 20_000);
            }
        });
        expect(app.attention()).toMatchObject([
            { issi: RADIO, episodes: 3, wasMissed: true, end: { reason: 'timeout' } },
        ]);
        // FlowStation's zone shows only in its first live log line.
        app.simulator.calls.start({ caller: 2620001, talkgroup: 9 });
        await pass();
        expect(Math.abs(app.attention()[0].at - raisedAt)).toBeLessThan(1500);
        expect(app.notified).toMatchObject([{ body: expect.stringContaining('Timed out') }]);

        app.incidents().dismiss(app.attention()[0].id);
        await app.incidents().clearHistory();
        const again = await app.relaunch();
        expect([...again.attention(), ...again.history(), ...again.notified]).toEqual([]);
    });

    it('tells a radio’s new emergency from the one it had when the app left', async () => {
        const app = await openWatch(kind);
        await app.raise(RADIO, 1000);
        await app.whileAway(async () => {
            await app.end(RADIO, 'cleared', 1000);
            await app.raise(RADIO);
        });
        expect(app.attention()).toMatchObject([{ end: null }, { end: { reason: 'cleared' } }]);
        expect(app.notified).toHaveLength(2);
    });

    it('counts nothing twice when every frame comes twice', async () => {
        const app = await openWatch(kind);
        const { conditions } = app.services.network;
        const { carry } = conditions;
        conditions.carry = (leg, deliver) => [carry(leg, deliver), leg === 'down' && carry(leg, deliver)];

        for (const reason of ['timeout', 'radio', 'timeout']) {
            await app.raise(RADIO, 1000);
            await app.end(RADIO, reason, 1000);
        }
        await app.whileAway();
        expect(app.attention().map(({ episodes }) => episodes)).toEqual([1, 2]);
        expect(app.notified).toHaveLength(2);
    });

    it.each([HOUR_MS, -HOUR_MS])('neither doubles nor loses one when the clock jumps by %d ms', async (jump) => {
        const app = await openWatch(kind);
        await app.raise(RADIO, 1000);
        jumpClock(jump);
        await app.whileAway();
        await app.end(RADIO, 'timeout', 1000);
        await app.raise(RADIO, 1000);
        expect(app.attention()).toMatchObject([{ episodes: 2, end: null }]);

        await app.end(RADIO, 'timeout', 61_000);
        jumpClock(jump);
        await app.raise(RADIO);
        expect(app.attention()).toMatchObject([{ episodes: 1, end: null }, { episodes: 2 }]);
        expect(app.notified.filter(({ isReminder }) => !isReminder)).toHaveLength(2);
    });
});
