import { expect, it } from 'vitest';
import { pass, settled } from '../../../test/support/fakeClock';
import { openApp } from '../../../test/support/openApp';
import { NETWORK_KINDS } from '../../../test/support/standIns';

const phaseOf = (app) => app.connection().live.link.getState().phase;

async function withPendingPassword(onStation = 'changed') {
    const app = await openApp('flowstation');
    const pending = { ...app.access, credentials: { ...app.access.credentials, password: 'changed' } };
    app.simulator.config.patch([{ path: ['dashboard', 'password'], value: onStation }]);
    await app.connection().keyring.keepPending(pending);
    return { ...app, pending };
}

it.each(NETWORK_KINDS)('follows a %s station to its new port through a restart', async (kind) => {
    const app = await openApp(kind);
    const { keyring, restarts, stationId } = app.connection();
    await keyring.keepPending({ ...app.access, address: { ...app.access.address, port: 9090 } });
    await settled(restarts.restart());
    app.services.network.hosts.clear();
    app.services.network.hosts.set('station.test:9090', app.standIn);
    await pass(5000);

    expect(restarts.current.getState().outcome).toBe('done');
    expect(app.runtime.stations.getState().get(stationId).address.port).toBe(9090);
    expect(await keyring.readPending()).toBeNull();
});

it('adopts a login that came into force between two launches', async () => {
    const app = await withPendingPassword();
    app.kill();
    app.simulator.power.restart(500);
    await pass(1000);

    const again = await app.relaunch();
    await pass(2000);
    expect([phaseOf(again), again.connection().keyring.current()]).toEqual(['online', app.pending]);
    expect(app.standIn.gate.failures).toBe(0);
});

it('never tries the new login while the old one still works', async () => {
    const app = await withPendingPassword();
    for (let drops = 0; drops < 8; drops++) {
        app.services.network.sockets.at(-1).drop();
        await pass(2000);
    }
    expect([phaseOf(app), app.standIn.gate.failures]).toEqual(['online', 0]);
    expect(await app.connection().keyring.readPending()).toEqual(app.pending);
});

it('tries a wrong pending login once, and then forgets it', async () => {
    const app = await withPendingPassword('changed again elsewhere');
    await settled(app.connection().restarts.restart());
    await pass(300_000);
    expect([phaseOf(app), app.standIn.gate.failures]).toEqual(['rejected', 2]);
    expect(await app.connection().keyring.readPending()).toBeNull();
});

it('tries again when the network fails just after the old login was rejected', async () => {
    const app = await withPendingPassword();
    const { hosts } = app.services.network;
    const stop = app.connection().live.link.subscribe(({ phase }) => phase === 'rejected' && hosts.clear());
    app.simulator.power.restart(500);
    await pass(5000);
    expect(phaseOf(app)).toBe('rejected');

    stop();
    hosts.set('station.test:8080', app.standIn);
    await pass(10_000);
    expect(phaseOf(app)).toBe('online');
});

it('sends nothing to a host that the station has since been moved from', async () => {
    const app = await openApp('token');
    await app.connection().keyring.keepPending({ ...app.access, address: { ...app.access.address, host: 'old.test' } });
    app.simulator.power.halt();
    await pass(5000);
    expect(app.services.network.requests.filter(({ host }) => host.startsWith('old.test'))).toEqual([]);
});

it('stops short of the lockout when the refusals of a pending login are lost', async () => {
    const app = await withPendingPassword('changed again elsewhere');
    const { answer } = app.standIn;
    app.standIn.answer = async (request) => {
        const reply = await answer(request);
        return request.body.endsWith('password=changed') ? null : reply;
    };
    app.simulator.power.restart(500);
    await pass(300_000);
    expect(app.standIn.gate.failures).toBe(3);
});
