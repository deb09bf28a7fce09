import { describe, expect, it, vi } from 'vitest';
import { pass } from '../../../test/support/fakeClock';
import { openApp } from '../../../test/support/openApp';
import { NETWORK_KINDS } from '../../../test/support/standIns';

const timelineOf = (app) => app.connection().monitor.timeline.getState();
const kindsOf = (app) => timelineOf(app).map(({ kind }) => kind);
const JAM = { congestion: { level: 'red', detail: 'dl=200 sds=0' } };

describe.each(NETWORK_KINDS)('the timeline of a %s station', (kind) => {
    it('notes each change of level once, with its detail', async () => {
        const app = await openApp(kind);
        for (const trouble of [JAM, JAM, {}]) app.simulator.status.setTrouble(trouble);
        await pass();
        expect(timelineOf(app)).toMatchObject([
            { area: 'congestion', level: 'green' },
            { area: 'congestion', level: 'red', detail: 'dl=200 sds=0', wasFound: false },
            { kind: 'began' },
        ]);
    });

    it.each([
        [true, 42_000],
        [false, null],
    ])('times a BREW outage only if it saw all of it (%s)', async (staysOpen, outageMs) => {
        const app = await openApp(kind);
        app.simulator.status.change({ brew: 'down' });
        await pass();
        app.services.inForeground.setState(staysOpen);
        await pass(42_000);
        app.services.inForeground.setState(true);
        await pass();
        app.simulator.status.change({ brew: 'linked' });
        await pass();
        expect(timelineOf(app).filter((entry) => entry.kind === 'brew')).toMatchObject([
            { brew: 'linked', outageMs },
            { brew: 'down' },
        ]);
    });

    it('notes a restart and the gap around it', async () => {
        const app = await openApp(kind);
        app.simulator.power.restart(10_000);
        await pass(20_000);
        expect(timelineOf(app)).toMatchObject([
            { kind: 'restart' },
            { kind: 'gap', linkWasLost: true },
            { kind: 'began' },
        ]);
    });

    it("takes neither time in the background nor a jump of the phone's clock for a restart", async () => {
        const app = await openApp(kind);
        vi.setSystemTime(Date.now() + 100 * 3_600_000);
        app.simulator.status.change({});
        await pass();
        const leftAt = Date.now();
        app.services.inForeground.setState(false);
        await pass(90_000);
        app.services.inForeground.setState(true);
        await pass();
        expect(kindsOf(app)).toEqual(['gap', 'began']);
        expect(timelineOf(app)[0]).toEqual({ kind: 'gap', at: leftAt, until: leftAt + 90_000, linkWasLost: false });
    });

    it('outlives the app, and marks what changed while it was dead as found', async () => {
        const app = await openApp(kind);
        await pass(130_000);
        const killedAt = Date.now();
        app.kill();
        await pass(600_000);
        app.simulator.power.restart(1000);
        await pass(5000);
        app.simulator.status.setTrouble(JAM);

        expect(timelineOf(await app.relaunch())).toMatchObject([
            { kind: 'level', wasFound: true },
            { kind: 'restart', at: killedAt + 601_000 },
            { kind: 'gap', at: killedAt - 10_000 },
            { kind: 'began' },
        ]);
    });
});

it('keeps the newest 300 entries, until they are cleared', async () => {
    const app = await openApp('token');
    for (let change = 0; change <= 320; change++) app.simulator.status.setTrouble(change % 2 ? {} : JAM);
    await pass();
    expect(timelineOf(app)).toHaveLength(300);
    expect(timelineOf(app)[0].level).toBe('red');

    await app.connection().monitor.clear();
    expect(timelineOf(await app.relaunch())).toEqual([]);
});
