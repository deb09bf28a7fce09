import { describe, expect, test } from 'vitest';
import { createStore } from 'zustand/vanilla';
import { pass, settled } from '../../test/support/fakeClock';
import { launch, openApp } from '../../test/support/openApp';
import { NETWORK_KINDS } from '../../test/support/standIns';
import { widgetFace } from './widgetFace';

const MINUTE = 60_000;
const faceOf = ({ services }) => widgetFace(services.glance.summaries.at(-1), Date.now());
const openSockets = ({ services }) => services.network.sockets.filter(({ isOpen }) => isOpen);

/** The system starts the app only to run its background task. */
async function wake({ services: { network, storage, secrets } }) {
    const app = await launch({ network, storage, secrets, inForeground: createStore(() => false) });
    expect(openSockets(app)).toEqual([]);
    await settled(app.services.glance.runBackgroundTask(), 10_000);
    expect(openSockets(app)).toEqual([]);
    return app;
}

test('the widgets follow the station, and an emergency comes before all else, at once', async () => {
    const app = await openApp('token');
    app.simulator.calls.start({ caller: 2620001, talkgroup: 91 });
    await pass(5000);
    expect(faceOf(app)).toMatchObject({ title: 'Hilltop', headline: '12 radios', detail: '1 call · BREW linked' });

    app.simulator.emergencies.raise(2620003);
    await pass();
    expect(faceOf(app)).toMatchObject({ headline: 'Emergency', link: 'tetrode://emergencies' });
    expect(faceOf(app).detail).toContain('2620003');

    app.simulator.emergencies.end(2620003, 'timeout');
    await pass();
    expect(faceOf(app).headline).toBe('Emergency ended');
});

test('a quiet station renews its summary rarely, and never looks stale', async () => {
    const app = await openApp('token');
    const { summaries } = app.services.glance;
    const before = summaries.length;
    await pass(12 * MINUTE);
    expect(summaries.length - before).toBe(3);
    expect(faceOf(app).isStale).toBe(false);
});

test('a burst of calls costs a few updates, and the last one is right', async () => {
    const app = await openApp('token');
    const { summaries } = app.services.glance;
    const before = summaries.length;
    for (let call = 0; call < 50; call++) {
        const id = app.simulator.calls.start({ caller: 2620001, talkgroup: 91 });
        await pass(100);
        app.simulator.calls.end(id);
        await pass(100);
    }
    await pass(5000);
    expect(summaries.length - before).toBeLessThanOrEqual(4);
    expect(summaries.at(-1).reading.calls).toBe(0);
});

test('a lost station is stale at once, and one that the app has left after ten minutes', async () => {
    const [lost, left] = [await openApp('token'), await openApp('token')];
    lost.services.network.hosts.clear();
    openSockets(lost)[0].drop();
    left.services.inForeground.setState(false);
    await pass();
    expect(faceOf(lost)).toMatchObject({ headline: '12 radios', isStale: true, age: { label: 'Offline' } });
    expect(faceOf(left).isStale).toBe(false);

    await pass(10 * MINUTE);
    expect(faceOf(left)).toMatchObject({ isStale: true, age: { label: 'Stale' } });
});

test('leaving the demo or deleting the station clears the widgets and the background task', async () => {
    const app = await openApp('token');
    const { switchboard } = app.runtime;
    expect(app.services.glance.isScheduled).toBe(true);
    await switchboard.delete(app.connection().stationId);
    await pass(5000);
    expect(faceOf(app).headline).toBe('No station');
    expect((await app.services.storage.keys()).join()).not.toContain('widget');

    await switchboard.openDemo();
    await pass();
    expect(faceOf(app).headline).toBe('12 radios');
    expect(app.services.glance.isScheduled).toBe(false);
    await switchboard.leaveDemo();
    await pass(5000);
    expect(faceOf(app).headline).toBe('No station');
});

describe.each(NETWORK_KINDS)('the background task on a %s station', (kind) => {
    test('takes one snapshot, alerts on an emergency in it, and closes', async () => {
        const first = await openApp(kind);
        first.kill();
        await pass(15 * MINUTE);
        first.simulator.emergencies.raise(2620003);

        const app = await wake(first);
        expect(app.services.alerts.notified).toMatchObject([{ issi: 2620003 }]);
        expect(faceOf(app)).toMatchObject({ headline: 'Emergency', age: { since: Date.now() } });
    });

    test('keeps the last figures, with their age, when nothing answers, and does not try again', async () => {
        const first = await openApp(kind);
        const { network } = first.services;
        const lastSeen = Date.now();
        first.kill();
        network.conditions.carry = () => undefined;

        const app = await wake(first);
        expect(faceOf(app)).toMatchObject({ headline: '12 radios', age: { label: 'Offline', since: lastSeen } });
        const asked = network.requests.length;
        await pass(MINUTE);
        expect(network.requests).toHaveLength(asked);
    });
});

test('background launches send a refused password once, and not until the operator is locked out', async () => {
    const first = await openApp('flowstation');
    first.kill();
    first.standIn.gate.login = { ...first.standIn.gate.login, password: 'changed' };
    for (let launches = 0; launches < 6; launches++) await wake(first);
    expect(first.standIn.gate.failures).toBe(1);
});
