import { range } from 'es-toolkit';
import { describe, expect, it } from 'vitest';
import { json } from '../../dev/stations/standIn';
import { pass, settled } from '../support/fakeClock';
import { openVersion } from './otherVersions';

async function openBusy() {
    const app = await openVersion('Bost');
    app.simulator.calls.start({ caller: 2620001, talkgroup: 91 });
    await pass(300);
    return app;
}

const shutDown = (app) => settled(app.connection().driver.maintenance.shutDown());

function expectOffTheAir({ connection }) {
    const { link, radios, calls, status } = connection().live;
    expect([link.getState().phase, radios.getState().size, calls.getState().size]).toEqual(['online', 0, 0]);
    expect(status.getState()).toMatchObject({ isStandingBy: true, brew: 'down', carriers: [] });
    expect(status.getState().health.areas).toEqual({ core: { level: 'red', detail: null } });
}

describe('the Bost fork in standby', () => {
    it('has nothing on the air, on the screens or outside the app, until it is restarted', async () => {
        const app = await openBusy();
        const { live, restarts } = app.connection();
        await app.runtime.glance.follower.follow([...live.calls.getState().keys()][0]);
        await shutDown(app);
        await pass(1000);
        app.simulator.status.change({ brew: 'linked' });
        await pass(6000);
        expectOffTheAir(app);
        expect(app.services.glance.call).toBeNull();
        expect(app.services.glance.summaries.at(-1).reading).toMatchObject({ radios: 0, calls: 0, brew: 'down' });

        await settled(restarts.restart());
        await pass(10_000);
        expect(restarts.current.getState().outcome).toBe('done');
        expect(live.status.getState()).toMatchObject({ isStandingBy: false, carriers: [{ number: 1521 }] });
        expect(live.radios.getState().size).toBeGreaterThan(0);
    });

    it('is known at launch, after its log has moved on', async () => {
        const app = await openBusy();
        await shutDown(app);
        app.kill();
        await pass(1000);
        range(500).forEach(() => app.standIn.journal.write('INFO', 'Dashboard: login OK'));
        const again = await app.relaunch();
        await pass(300);

        expectOffTheAir(again);
        expect(again.connection().monitor.vitals.getState().gauges).not.toHaveProperty('sdrTemperature');
    });

    it('is known when it begins between the sign-in and the snapshot', async () => {
        const app = await openBusy();
        app.standIn.route('GET /api/service/status', () => json({ state: 'running' }));
        await shutDown(app);
        await pass(1000);
        expectOffTheAir(app);
    });

    it.each([
        ['saw', true],
        ['missed', false],
    ])('keeps an emergency that the app %s on the banner as ended, and alerts once', async (_, isWatching) => {
        const app = await openBusy();
        await shutDown(app);
        app.services.inForeground.setState(isWatching);
        await pass();
        app.simulator.emergencies.raise(2620003);
        await pass(1000);
        app.services.inForeground.setState(true);
        await pass(1000);
        app.connection().driver.link.retryNow();
        await pass(1000);

        expect(app.connection().incidents.attention.getState()).toMatchObject([
            { issi: 2620003, end: { reason: 'unknown' }, isAcknowledged: false },
        ]);
        expect(app.services.alerts.notified).toMatchObject([{ issi: 2620003 }]);
    });
});

it.each([500, 503])('a Bost station whose standby route answers %i still raises emergencies', async (status) => {
    const { connection, simulator, standIn } = await openVersion('Bost');
    standIn.route('GET /api/service/status', () => ({ ...json({}), status }));
    connection().driver.link.retryNow();
    await pass(300);
    simulator.emergencies.raise(2620003);
    await pass();
    expect(connection().incidents.attention.getState()).toMatchObject([{ issi: 2620003, end: null }]);
});
