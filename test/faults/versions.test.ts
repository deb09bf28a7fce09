import { describe, expect, it } from 'vitest';
import { json } from '../../dev/stations/standIn';
import { pass, settled } from '../support/fakeClock';
import { jumpClock } from '../support/openWatch';
import { flawsIn } from './flaws';
import { openVersion } from './otherVersions';
import { failuresOf, takeStep, takeTour } from './tour';

it.each(['0.3.4', 'Bost'])('%s gives RF, sensors and health', async (version) => {
    const app = await openVersion(version);
    const { monitor, live } = app.connection();
    monitor.scope.watch();
    app.simulator.instruments.streamRf(true);
    await pass(3000);

    expect(monitor.scope.meters.getState()).toMatchObject({ feed: 'live', quality: { evmPct: expect.any(Number) } });
    expect(monitor.vitals.getState().sensors.length).toBeGreaterThan(0);
    expect(live.status.getState()).toMatchObject({ brew: 'linked', carriers: [{ number: 1521 }] });
    expect(flawsIn(app.connection())).toEqual([]);
});

describe('FlowStation 0.3.4', () => {
    it('does everything but what it says that it lacks', async () => {
        const app = await openVersion('0.3.4');
        const { driver, live } = app.connection();
        const outcomes = await takeTour(app);

        expect(outcomes.readIntegrations.value.flatMap((each) => each?.kind ?? [])).toEqual(['bot', 'weather']);
        expect(driver.maintenance.abilities().secondaryCarrier).toBe(false);
        expect(live.capabilities.getState().reportsRegroupAnswer).toBe(false);
        const hidden = ['saveGeoAlarm', 'saveDeskPhone', 'sendPage', 'readPages', 'clearPages', 'switchCarrier'];
        expect(failuresOf(outcomes)).toEqual(Object.fromEntries(hidden.map((name) => [name, 'unsupported'])));
        expect(live.link.getState().phase).toBe('online');
        expect(flawsIn([outcomes, app.connection()])).toEqual([]);
    });

    it('refuses a DGNA only in its log, which is passed on', async () => {
        const { driver } = (await openVersion('0.3.4')).connection();
        await expect(settled(driver.radios.regroup({ issi: 7, talkgroup: 91, action: 'add' }))).rejects.toMatchObject({
            fault: 'refused',
            detail: expect.stringContaining('not registered'),
        });
    });
});

describe('the Bost fork', () => {
    it('does everything over TLS, and its dBm, delivery reports and positions are used', async () => {
        const app = await openVersion('Bost');
        const { live, traffic, incidents } = app.connection();
        const { requests, sockets } = app.services.network;
        expect(live.signals.getState().latest(2620001)).toMatchObject({ value: -88, unit: 'dBm' });

        const report = { type: 'sds_report', radio_issi: 2620001, message_ref: 7, delivered: true };
        const outcomes = await takeTour(app, (name) => name === 'sendMessage' && app.standIn.audience.send(report));

        const position = { lat: 50.2, lon: 8.4, at: expect.any(Number) };
        const record = [...incidents.attention.getState(), ...incidents.history.getState()];
        expect(failuresOf(outcomes)).toEqual({});
        expect(traffic.texts.current().chunks.flat().at(-1)).toMatchObject({ text: 'Report in', status: 'delivered' });
        expect(live.positions.getState().get(2620003)).toEqual(position);
        expect(record.find(({ issi }) => issi === 2620003).lastPosition).toEqual(position);
        expect([...requests, ...sockets].filter(({ url }) => !/^(https|wss):/.test(url))).toEqual([]);
    });

    it('goes on following a radio’s position after the phone’s clock is set back', async () => {
        const { simulator, connection } = await openVersion('Bost');
        simulator.emergencies.raise(2620003);
        for (const jumpMs of [0, -3_600_000]) {
            jumpClock(jumpMs);
            simulator.traffic.transmit({ from: 2620003, position: { lat: 50.2, lon: 8.4 } });
            await pass();
        }
        expect(connection().live.positions.getState().get(2620003).at).toBe(Date.now());
        expect(connection().incidents.attention.getState()[0].lastPosition.at).toBe(Date.now());
    });

    it('loses a radio that moves to another station, but not one that moves to another of its cells', async () => {
        const app = await openVersion('Bost');
        const frames = [
            { type: 'ms_moved_away', issi: 2620001, cell: 0 },
            { type: 'ms_cell', issi: 2620002, cell: 1 },
            { type: 'ms_moved_away', issi: 2620002, cell: 0 },
        ];
        frames.forEach(app.standIn.audience.send);
        await pass(300);
        const radios = app.connection().live.radios.getState();
        expect([radios.has(2620001), radios.has(2620002)]).toEqual([false, true]);
    });

    it.each([
        ['bost@abcd1234', false, 'upToDate'],
        ['bost@0fffffff', true, 'available'],
    ])('is believed about an update to the commit %s', async (latest, update_available, verdict) => {
        const app = await openVersion('Bost');
        app.standIn.route('GET /api/update/check', () =>
            json({ current: 'v0.9.0-abcd1234', latest, update_available }),
        );
        expect((await takeStep(app, 'checkForUpdate')).value).toMatchObject({ latest, verdict });
    });
});
