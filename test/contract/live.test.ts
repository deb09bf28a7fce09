import { describe, expect, it, vi } from 'vitest';
import { pass, settled } from '../support/fakeClock';
import { openDriver } from '../support/openDriver';
import { ALL_KINDS } from '../support/standIns';

describe.each(ALL_KINDS)('the %s driver', (kind) => {
    it('starts with a whole snapshot', async () => {
        const { seen, link } = await openDriver(kind);
        const { radios, signals, status } = seen('snapshot')[0].snapshot;

        expect(link().phase).toBe('online');
        expect(radios).toHaveLength(12);
        expect(radios[0]).toMatchObject({ issi: 2620001, talkgroups: [91, 262], energySaving: false });
        expect(signals.get(2620001).unit).toBe(kind === 'flowstation' ? 'dBFS' : 'dBm');
        expect(status).toMatchObject({ brew: 'linked', carriers: [{ number: 1521, downlinkHz: 438_025_000 }] });
        expect(status.health.areas.core).toEqual({ level: 'green', detail: 'ticking' });
    });

    it('kicks a radio, and passes on the refusal to kick an unknown one', async () => {
        const { driver, seen } = await openDriver(kind);
        await settled(driver.radios.kick(2620001));
        expect(seen('radio.left')).toEqual([{ type: 'radio.left', issi: 2620001 }]);

        await expect(settled(driver.radios.kick(2620099))).rejects.toMatchObject({
            fault: 'refused',
            detail: expect.stringContaining('2620099'),
        });
    });

    it.each([
        [undefined, ['waiting', 'confirmed']],
        ['refused', ['waiting', 'refused']],
        ['silent', ['waiting']],
    ])('tells a regroup that waits from one that the radio answered (%s)', async (answer, stages) => {
        const { driver, simulator, seen } = await openDriver(kind);
        const stagesSeen = () => [...new Set(seen('regroup').map(({ progress }) => progress.stage))];
        if (answer) simulator.radios.regroupAnswers.set(2620004, answer);

        await settled(driver.radios.regroup({ issi: 2620004, talkgroup: 5001, action: 'add', name: 'Field day' }));
        expect(seen('radio').at(-1).radio.talkgroups).toEqual([9, 5001]);
        expect(seen('talkgroup.named').at(-1)).toMatchObject({ talkgroup: 5001, name: 'Field day' });
        expect(stagesSeen()).toEqual(['waiting']);

        await pass(5000);
        expect(stagesSeen()).toEqual(stages);
    });

    it.each([
        { talkgroup: 91, action: 'add' },
        { talkgroup: 5, action: 'remove' },
    ])('refuses to $action talkgroup $talkgroup where that changes nothing', async (order) => {
        const { driver, seen } = await openDriver(kind);
        await expect(settled(driver.radios.regroup({ issi: 2620001, ...order }))).rejects.toMatchObject({
            fault: 'refused',
        });
        expect(seen('regroup')).toEqual([]);
    });

    it('follows a call through its speakers and a reconnect to its end, under one id', async () => {
        const { driver, simulator, seen } = await openDriver(kind, { clockErrorMs: 3_600_000 });
        const startedAt = Date.now();
        const id = simulator.calls.start({ caller: 2620001, talkgroup: 91 });
        await pass(3000);
        simulator.calls.passFloor(id, 2620003);
        await pass();
        const { call } = seen('call').at(-1);
        expect(call).toMatchObject({ kind: 'group', talkgroup: 91, speaker: 2620003, startedAt });
        expect(call.slots).toEqual([{ carrier: 1521, timeslot: 2 }]);

        driver.link.retryNow();
        await pass();
        expect(seen('snapshot')[1].snapshot.calls).toEqual([call]);

        simulator.calls.end(id);
        await pass();
        expect(seen('call.ended')).toEqual([{ type: 'call.ended', id: call.id }]);
    });

    it('reports an emergency and clears it', async () => {
        const { driver, simulator, seen } = await openDriver(kind);
        simulator.emergencies.raise(2620004);
        await pass();
        expect(seen('emergency')[0].emergency).toMatchObject({ issi: 2620004, at: Date.now() });

        await settled(driver.emergencies.clear(2620004));
        expect(seen('emergency.ended')[0].issi).toBe(2620004);
        expect(simulator.emergencies.active.size).toBe(0);
    });

    it('does not call a backhaul linked, or down, when none is configured', async () => {
        const { simulator, seen } = await openDriver(kind);
        simulator.status.change({ brew: 'notConfigured' });
        await pass();
        expect(seen('status').at(-1).change.brew).toBe('notConfigured');
    });

    it('looks up callsigns, and tells one that is not listed from a failure', async () => {
        const { driver } = await openDriver(kind);
        const answers = await settled(Promise.all([2620001, 2620012].map((issi) => driver.callsigns.lookup(issi))));
        expect(answers).toEqual([{ callsign: 'DL0ALFA', flag: '🇩🇪' }, null]);
    });

    it('rejects a command while the station is down, and does not send it afterwards', async () => {
        const { driver, simulator, link, seen } = await openDriver(kind);
        simulator.power.restart(2000);
        await pass();
        expect(link().phase).toBe('offline');
        await expect(driver.radios.kick(2620001)).rejects.toMatchObject({ fault: 'offline' });

        await pass(10_000);
        expect(link().phase).toBe('online');
        expect(seen('snapshot')).toHaveLength(2);
        expect(simulator.radios.registered.has(2620001)).toBe(true);
    });

    it('leaves no timer or socket when its life ends', async () => {
        const { lifetime, network, standIn } = await openDriver(kind, { lively: true });
        await pass(20_000);
        lifetime.abort();
        standIn?.simulator.power.halt();

        expect(vi.getTimerCount()).toBe(0);
        expect(network.sockets.filter((socket) => socket.isOpen)).toEqual([]);
    });
});
