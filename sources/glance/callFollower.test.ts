import { expect, test, vi } from 'vitest';
import { createFakeGlance } from '../../test/fakes/glance';
import { pass } from '../../test/support/fakeClock';
import { launch, openApp } from '../../test/support/openApp';
import { NETWORK_KINDS } from '../../test/support/standIns';

const FOUR_HOURS = 4 * 3_600_000;

async function followCall(kind = 'token', order = { talkgroup: 91 }) {
    const app = await openApp(kind);
    const id = app.simulator.calls.start({ caller: 2620001, ...order });
    await pass();
    const [callId] = app.connection().live.calls.getState().keys();
    const { follower } = app.runtime.glance;
    await follower.follow(callId);
    return { ...app, id, callId, follower, phone: app.services.glance };
}

test.each(NETWORK_KINDS)('a followed call on a %s station shows each speaker and ends with the call', async (kind) => {
    const { phone, simulator, id, follower } = await followCall(kind);
    expect(phone.call).toMatchObject({ title: expect.stringContaining('TG 91'), startedAt: Date.now() });

    simulator.calls.passFloor(id, 2620002);
    await pass();
    expect(phone.call.speaker).toContain('2620002');

    simulator.calls.end(id);
    await pass();
    expect([phone.call, follower.followed.getState()]).toEqual([null, null]);
});

test.each(NETWORK_KINDS)('with a %s link closed it shows its age, and the next snapshot decides', async (kind) => {
    const { phone, simulator, services, id } = await followCall(kind);
    services.inForeground.setState(false);
    await pass();
    expect(phone.call).toMatchObject({ note: expect.stringMatching(/^As of/), staleAt: Date.now() + 120_000 });

    await pass(60_000);
    await phone.runBackgroundTask();
    expect(phone.call.staleAt).toBe(Date.now() + 120_000);

    simulator.calls.end(id);
    await phone.runBackgroundTask();
    expect(phone.call).toBeNull();
});

test('an individual call is named after its peer', async () => {
    const { phone, connection } = await followCall('token', { peer: 2620004 });
    await connection().names.rename('radios', 2620004, 'Gate');
    await pass();
    expect(phone.call).toMatchObject({ title: '2620004 Gate', note: 'Individual call' });
});

test('it ends after four hours', async () => {
    const { phone, services } = await followCall();
    services.inForeground.setState(false);
    await pass(FOUR_HOURS - 1);
    expect(phone.call).not.toBeNull();
    await pass(1);
    expect(phone.call).toBeNull();
});

test('the four hours count while the app is suspended', async () => {
    const { phone, services } = await followCall();
    services.inForeground.setState(false);
    await pass();
    vi.setSystemTime(Date.now() + FOUR_HOURS);
    services.inForeground.setState(true);
    await pass();
    expect(phone.call).toBeNull();
});

test('it ends on a change of station', async () => {
    const { phone, runtime } = await followCall();
    await runtime.switchboard.openDemo();
    await pass();
    expect(phone.call).toBeNull();
});

test('a launch ends what the last one left behind', async () => {
    const glance = Object.assign(createFakeGlance(), { call: { title: 'TG 91' } });
    await launch({ glance });
    expect(glance.call).toBeNull();
});

test('an activity that was swiped away or refused is not called followed', async () => {
    const { phone, follower, simulator, id, callId } = await followCall();
    phone.call = null;
    simulator.calls.passFloor(id, 2620002);
    await pass();
    expect(follower.followed.getState()).toBeNull();

    phone.allowsActivities = false;
    expect([await follower.follow(callId), follower.followed.getState()]).toEqual([false, null]);
});

test('a talkgroup reads as it does on the screens, number first', async () => {
    const { phone, simulator, id } = await followCall();
    simulator.radios.regroup({ issi: 2620004, talkgroup: 91, action: 'add', name: 'Fire' });
    await pass(5000);
    simulator.calls.passFloor(id, 2620002);
    await pass();
    expect(phone.call.title).toBe('TG 91 Fire');
});
