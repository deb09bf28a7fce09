import { describe, expect, it, vi } from 'vitest';
import { DONE } from '../../../dev/stations/token/tokenServer';
import { pass, settled } from '../../../test/support/fakeClock';
import { launch, openApp } from '../../../test/support/openApp';
import { NETWORK_KINDS } from '../../../test/support/standIns';

async function open(kind) {
    const app = await openApp(kind);
    const { restarts, live } = app.connection();
    return { ...app, restarts, live, followed: restarts.current.getState };
}

describe.each(NETWORK_KINDS)('a followed restart of a %s station', (kind) => {
    it('goes down and comes back, and the good news then clears', async () => {
        const { restarts, followed } = await open(kind);
        const stages = new Set();
        restarts.current.subscribe((restart) => restart && stages.add(restart.stage));
        await settled(restarts.restart());
        await pass(3000);
        expect([...stages, followed().outcome]).toEqual(['asking', 'stopping', 'down', 'back', 'done']);
        await pass(15_000);
        expect(followed()).toBeNull();
    });

    it('drops the good news when the station goes down again', async () => {
        const { restarts, followed, simulator } = await open(kind);
        await settled(restarts.restart());
        await pass(3000);
        simulator.power.halt();
        await pass();
        expect(followed()).toBeNull();
    });

    it('does not wait out the link’s backoff', async () => {
        const { restarts, followed, simulator } = await open(kind);
        await settled(restarts.restart());
        simulator.power.restart(17_000);
        await pass(18_500);
        expect(followed().outcome).toBe('done');
    });

    it('times out after 120 s, and still notices a late return', async () => {
        const { restarts, followed, simulator } = await open(kind);
        await settled(restarts.restart());
        simulator.power.restart(130_000);
        await pass(119_000);
        expect(followed().outcome).toBeNull();
        await pass(1000);
        expect(followed().outcome).toBe('timedOut');
        await pass(31_000);
        expect(followed().outcome).toBe('done');
    });

    it('does not take a mere reconnect for the restart', async () => {
        const { restarts, followed, services, simulator } = await open(kind);
        await settled(restarts.restart());
        simulator.timers.clear();
        services.network.sockets.at(-1).drop();
        await pass(3000);
        expect(followed()).toMatchObject({ stage: 'stopping', outcome: null });
    });

    it('leaves the link closed in the background, and finishes on return', async () => {
        const { restarts, followed, services, standIn } = await open(kind);
        await settled(restarts.switchCarrier({ enabled: true, number: 1522 }));
        services.inForeground.setState(false);
        await pass(30_000);
        expect(standIn.audience.size()).toBe(0);
        services.inForeground.setState(true);
        await pass();
        expect(followed()).toEqual({ cause: 'carrierOn', stage: 'back', outcome: 'done' });
    });

    it.each([
        ['notApplied', (original) => original],
        ['onFallback', () => 'not a config'],
    ])('reports %s when the station comes back without the carrier', async (outcome, replacement) => {
        const { restarts, followed, simulator } = await open(kind);
        const original = simulator.config.text;
        await settled(restarts.switchCarrier({ enabled: true, number: 1522 }));
        simulator.config.text = replacement(original);
        await pass(60_000);
        expect(followed().outcome).toBe(outcome);
    });

    it('follows nothing that the station refused', async () => {
        const { restarts, followed } = await open(kind);
        await expect(restarts.switchCarrier({ enabled: true, number: 1521 })).rejects.toThrow(/must differ/);
        expect(followed()).toBeNull();
    });
});

describe.each(NETWORK_KINDS)('an update of a %s station', (kind) => {
    it('is followed through its restart to the new version', async () => {
        const { restarts, followed, live, services } = await open(kind);
        await restarts.updates.install();
        await pass(10_000);
        expect(restarts.updates.progress.getState().log).toContain('Build successful');
        expect(followed()).toEqual({ cause: 'update', stage: 'back', outcome: 'done' });
        expect(live.status.getState().version).toContain('0.4.1');
        expect(services.network.sockets.flatMap(({ sent }) => sent).join()).not.toContain('update');
    });

    it('is judged on return when it ended in the background', async () => {
        const { restarts, followed, services } = await open(kind);
        await restarts.updates.install();
        services.inForeground.setState(false);
        await pass(200_000);
        services.inForeground.setState(true);
        await pass(1500);
        expect(followed()).toMatchObject({ cause: 'update', outcome: 'done' });
    });

    it('is not called installed when the station restarts in the middle of it', async () => {
        const { restarts, followed, simulator } = await open(kind);
        await restarts.updates.install();
        simulator.power.restart(500);
        await pass(5000);
        expect(followed().outcome).toBe('notApplied');
    });

    it.each([
        [null, 'failed'],
        ['0.4.0', 'nothingNew'],
    ])('waits for no restart when the latest is %s', async (latest, state) => {
        const { restarts, followed, simulator } = await open(kind);
        simulator.maintenance.updates.latest = latest;
        await restarts.updates.install();
        await pass(3000);
        expect([restarts.updates.progress.getState().state, followed()]).toEqual([state, null]);
    });

    it('is joined when another client started it', async () => {
        const { restarts, followed, simulator } = await open(kind);
        expect(await restarts.updates.catchUp()).toBe(false);
        simulator.maintenance.updates.start();
        expect(await restarts.updates.catchUp()).toBe(true);
        await pass(10_000);
        expect(followed().outcome).toBe('done');
    });
});

it('times out on a station that agrees but never stops', async () => {
    const { restarts, followed, standIn } = await open('token');
    standIn.route('POST /restart', () => DONE);
    await restarts.restart();
    await pass(120_000);
    expect(followed()).toMatchObject({ stage: 'stopping', outcome: 'timedOut' });
});

it('sends no carrier switch or update unless the config could be copied first', async () => {
    const { restarts, connection, services } = await open('token');
    connection().configs.keepCopy = () => Promise.reject(new Error('full'));
    await expect(restarts.switchCarrier({ enabled: false })).rejects.toThrow('full');
    await expect(restarts.updates.install()).rejects.toThrow('full');
    expect(services.network.requests.filter(({ method }) => method !== 'GET')).toEqual([]);
});

it('leaves no timer behind when the station is closed midway', async () => {
    const { runtime, connection } = await launch();
    await runtime.switchboard.openDemo();
    await pass();
    await connection().restarts.updates.install();
    await connection().restarts.restart();
    await runtime.switchboard.leaveDemo();
    await pass();
    expect(vi.getTimerCount()).toBe(0);
});
