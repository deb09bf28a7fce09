import { describe, expect, it, vi } from 'vitest';
import { createMemoryStore } from '@/storage/memoryStore';
import { pass } from '../../test/support/fakeClock';
import { launch, openApp } from '../../test/support/openApp';
import { NETWORK_KINDS, placeStandIn } from '../../test/support/standIns';

const phaseOf = (app) => app.connection().live.link.getState().phase;

describe.each(NETWORK_KINDS)('a saved %s station', (kind) => {
    it('is opened again at the next launch', async () => {
        const again = await (await openApp(kind)).relaunch();
        expect(again.runtime.stationName.getState()).toBe('Hilltop');
        expect(phaseOf(again)).toBe('online');
    });

    it('shows no ghost radio or call after a reconnect', async () => {
        const app = await openApp(kind);
        const { live } = app.connection();
        const call = app.simulator.calls.start({ caller: 2620002, talkgroup: 91 });
        await pass();
        app.standIn.audience.silence();
        app.simulator.calls.end(call);
        app.simulator.radios.switchOff(2620001);
        await pass(10_000);

        expect(live.calls.getState().size).toBe(0);
        expect(live.radios.getState().has(2620001)).toBe(false);
        expect(live.signals.getState().latest(2620001)).toBeUndefined();
    });

    it('is closed in the background unless something holds its link', async () => {
        const app = await openApp(kind);
        app.services.inForeground.setState(false);
        expect([phaseOf(app), app.standIn.audience.size()]).toEqual(['offline', 0]);

        const release = app.runtime.holdLink();
        await pass();
        expect(phaseOf(app)).toBe('online');
        release();
        app.connection().driver.link.retryNow();
        await pass();
        expect([phaseOf(app), app.standIn.audience.size()]).toEqual(['offline', 0]);

        app.services.inForeground.setState(true);
        expect(phaseOf(app)).toBe('connecting');
        await pass();
        expect(phaseOf(app)).toBe('online');
    });

    it('loses its stream, and keeps its last-seen state, when another is opened', async () => {
        const app = await openApp(kind);
        const { stationId } = app.connection();
        await pass(20_000);
        const { access } = placeStandIn(app.services.network, kind, { port: 9090 });
        await app.runtime.switchboard.saveAndOpen({ name: 'Valley', kind, access });
        await pass();

        const { lastState, lastSeen } = app.runtime.stations.getState().get(stationId);
        expect(app.standIn.audience.size()).toBe(0);
        expect([lastState, lastSeen.radios]).toEqual(['online', 12]);
        expect(Date.now() - lastSeen.at).toBeLessThanOrEqual(3000);
    });

    it('leaves nothing behind when it is deleted', async () => {
        const app = await openApp(kind, { lively: true });
        const { stationId, names } = app.connection();
        app.simulator.emergencies.raise();
        await names.rename('radios', 2620001, 'Mast crew');
        await pass(30_000);

        await app.runtime.switchboard.delete(stationId);
        await pass(120_000);
        expect(app.connection()).toBeNull();
        expect(await app.services.secrets.keys()).toEqual([]);
        expect((await app.services.storage.keys()).filter((key) => !key.startsWith('preferences/'))).toEqual([]);
    });
});

describe('a keychain that fails', () => {
    function flakyKeychain() {
        const store = createMemoryStore();
        return { ...store, get: vi.fn(store.get), remove: vi.fn(store.remove) };
    }

    it('to read is reported, and tried again when the operator comes back', async () => {
        const secrets = flakyKeychain();
        const first = await openApp('token', {}, { secrets });
        secrets.get.mockRejectedValueOnce(new Error('locked'));
        const app = await first.relaunch();
        expect([phaseOf(app), app.runtime.storageProblem.getState().fault]).toEqual(['rejected', 'unreadable']);

        [false, true].forEach((isBack) => app.services.inForeground.setState(isBack));
        await pass();
        expect(phaseOf(app)).toBe('online');
    });

    it('to delete leaves no half-erased station to open, and the next launch finishes', async () => {
        const secrets = flakyKeychain();
        const app = await openApp('token', {}, { secrets });
        secrets.remove.mockRejectedValueOnce(new Error('locked'));
        await expect(app.runtime.switchboard.delete(app.connection().stationId)).rejects.toThrow('notSaved');
        expect(app.runtime.stations.getState().size).toBe(0);

        await app.relaunch();
        expect(await secrets.keys()).toEqual([]);
    });
});

it('an edit on a full disk takes effect whole, now and at the next launch', async () => {
    const app = await openApp('token');
    const { stationId } = app.connection();
    const { access } = placeStandIn(app.services.network, 'flowstation', { host: 'valley.test' });
    app.services.storage.set = () => Promise.reject(new Error('full'));
    await app.runtime.switchboard.saveAndOpen({ name: 'Valley', kind: 'flowstation', access }, stationId);
    await pass();
    expect(phaseOf(app)).toBe('online');

    const again = await app.relaunch();
    expect(again.runtime.stations.getState().get(stationId)).toMatchObject({ name: 'Valley', address: access.address });
    expect(phaseOf(again)).toBe('online');
});

describe('the demo', () => {
    it('leaves no record, request or timer behind', async () => {
        const { runtime, services, connection } = await launch();
        await runtime.switchboard.openDemo();
        await pass(6 * 60_000);
        await connection().names.rename('radios', 2620001, 'Mast crew');
        await runtime.switchboard.leaveDemo();
        await pass();

        expect([await services.storage.keys(), await services.secrets.keys(), services.network.requests]).toEqual([
            [],
            [],
            [],
        ]);
        expect(vi.getTimerCount()).toBe(0);
        await runtime.switchboard.openDemo();
        expect(connection().names.getState().radios).toEqual({});
    });

    it('gives way to the last station', async () => {
        const app = await openApp('token');
        await app.runtime.switchboard.openDemo();
        await app.runtime.switchboard.leaveDemo();
        expect(app.runtime.stationName.getState()).toBe('Hilltop');
    });
});
