import { expect, test } from 'vitest';
import { createStore } from 'zustand/vanilla';
import { pass } from '../../test/support/fakeClock';
import { launch, openApp } from '../../test/support/openApp';

const isLinked = ({ network }) => network.sockets.some(({ isOpen }) => isOpen);

async function set(store, value) {
    store.setState(value);
    await pass();
}

async function watch(choices = {}) {
    const app = await openApp('flowstation');
    await app.runtime.glance.preferences.choose({ keepWatching: true, ...choices });
    await set(app.services.inForeground, false);
    return { ...app, phone: app.services.glance };
}

test('with the screen off the link stays open, an emergency alerts, and Stop closes it', async () => {
    const { phone, services, simulator } = await watch();
    await pass(60_000);
    expect(phone.notice).toEqual({ title: 'Watching Hilltop', body: 'Connected' });
    simulator.emergencies.raise(2620003);
    await pass();
    expect(services.alerts.notified).toMatchObject([{ issi: 2620003 }]);

    await phone.pressStop();
    await pass();
    expect([phone.notice, phone.warning, isLinked(services)]).toEqual([null, null, false]);
});

test('the notification shows a lost link', async () => {
    const { phone, services } = await watch();
    services.network.conditions.carry = () => undefined;
    await pass(10_000);
    expect(phone.notice.body).toMatch(/^Offline, trying again · last update \d\d:\d\d$/);
});

test('off Wi-Fi it pauses and says so, and resumes by itself', async () => {
    const { phone, services } = await watch();
    await set(phone.watchService.isOnWifi, false);
    const paused = { title: 'Not watching Hilltop', body: 'Paused until this phone is on Wi-Fi.' };
    expect([phone.notice, phone.warning, isLinked(services)]).toEqual([paused, paused, false]);

    await set(phone.watchService.isOnWifi, true);
    expect([phone.notice.body, phone.warning, isLinked(services)]).toEqual(['Connected', null, true]);
});

test('it goes on over mobile data where that is allowed', async () => {
    const { phone, services } = await watch({ wifiOnly: false });
    await set(phone.watchService.isOnWifi, false);
    expect([phone.warning, isLinked(services)]).toEqual([null, true]);
});

test('a rejected sign-in pauses it aloud', async () => {
    const { phone, runtime, access, connection } = await watch();
    const wrong = { ...access, credentials: { ...access.credentials, password: 'changed' } };
    await runtime.switchboard.saveAndOpen(
        { name: 'Hilltop', kind: 'flowstation', access: wrong },
        connection().stationId,
    );
    await pass(2000);
    expect(phone.warning.body).toMatch(/rejected the sign-in/);
});

test('the demo is not watched', async () => {
    const { phone, runtime } = await watch();
    await runtime.switchboard.openDemo();
    await pass();
    expect([phone.notice, runtime.glance.watcher.state.getState()]).toEqual([null, 'idle']);
});

test('once the system has ended the app, the next background task says so, once, and opening it resumes', async () => {
    const first = await watch();
    const { network, storage, secrets } = first.services;
    first.kill();
    async function wake() {
        const { services } = await launch({ network, storage, secrets, inForeground: createStore(() => false) });
        await services.glance.runBackgroundTask();
        return services;
    }

    expect((await wake()).glance).toMatchObject({ notice: null, warning: { title: 'Not watching Hilltop' } });
    const { glance, inForeground } = await wake();
    expect(glance.warning).toBeNull();
    await set(inForeground, true);
    expect(glance.notice.title).toBe('Watching Hilltop');
});

test('a service that the system refuses holds no link, and the operator is told', async () => {
    const { runtime, services } = await openApp('token');
    services.glance.watchService.run = () => Promise.reject(new Error('Not allowed'));
    await runtime.glance.preferences.choose({ keepWatching: true });
    await set(services.inForeground, false);
    expect([services.glance.warning.title, isLinked(services)]).toEqual(['Not watching Hilltop', false]);
});

test('the screen is kept awake only while a station is on it', async () => {
    const { runtime, services, connection } = await openApp('token');
    expect(services.glance.isAwake).toBe(false);
    await runtime.glance.preferences.choose({ screenAwake: true });
    await pass();
    expect(services.glance.isAwake).toBe(true);

    await runtime.switchboard.delete(connection().stationId);
    await pass();
    expect(services.glance.isAwake).toBe(false);
});
