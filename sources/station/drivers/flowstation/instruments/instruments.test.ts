import { mapValues } from 'es-toolkit';
import { describe, expect, it } from 'vitest';
import { pointAt, strongestPoint } from '@/station/monitor/spectrum';
import { exchangeNamed, inboundFrames } from '../../../../../dev/recordings';
import { html, plain } from '../../../../../dev/stations/standIn';
import { pass, settled } from '../../../../../test/support/fakeClock';
import { openDriver, prepareDriver } from '../../../../../test/support/openDriver';

const recorded = (type) => inboundFrames.find(({ frame }) => frame.type === type).frame;

async function reportOf(frame) {
    const { driver, standIn } = await openDriver('flowstation');
    let report;
    driver.instruments.watchRf((latest) => (report = latest));
    driver.instruments.onVitals((latest) => (report = latest));
    standIn.audience.send(frame);
    await pass();
    return report;
}

describe('recorded RF frames', () => {
    it('put bin i at the centre plus (i − 256) × rate / 512, in tenths of a dB', async () => {
        const { frame } = await reportOf(recorded('tx_visual'));
        expect(pointAt(frame, 0)).toEqual({ hz: 437_725_000, dbfs: -112.1 });
        expect(pointAt(frame, 0.5).hz).toBe(438_025_000);
        expect(pointAt(frame, 1).hz).toBe(438_323_828.125);
        expect(strongestPoint(frame)).toEqual({ hz: 438_021_484.375, dbfs: -19.6 });
    });

    it('put the symbols on the unit circle', async () => {
        const { frame } = await reportOf(recorded('tx_visual'));
        expect(frame.iq).toHaveLength(192);
        expect(frame.iq[0]).toEqual([expect.closeTo(-0.02953, 4), expect.closeTo(-0.97333, 4)]);
        for (const point of frame.iq) expect(Math.abs(Math.hypot(...point) - 1)).toBeLessThan(0.15);
    });

    it.each([
        [5, { evmPct: 5, merDb: expect.closeTo(26.02, 2), merIsDerived: true }],
        [0, { evmPct: null, merDb: null }],
        [null, { evmPct: null, merDb: null }],
    ])('read an EVM of %s', async (evm_pct, expected) => {
        const { quality } = await reportOf({ ...recorded('tx_quality'), evm_pct });
        expect(quality).toMatchObject({ ...expected, occupiedBandwidthHz: 22_265.625 });
    });

    it('lose only the samples that are unusable', async () => {
        const damaged = { spectrum_db_tenths: [1, null], constellation_iq: [32_767, 0, 5] };
        const { frame } = await reportOf({ ...recorded('tx_visual'), ...damaged });
        expect(frame).toMatchObject({ binsDbfs: [], iq: [[1.5, 0]] });
    });

    it.each(['tx_visual', 'tx_quality', 'sdr_health'])(
        "are not mixed with the %s of the fork's other cells",
        async (type) => {
            expect(await reportOf({ ...recorded(type), cell: 1 })).toBeUndefined();
        },
    );
});

describe('recorded sensors', () => {
    it('name the rail behind each gauge', async () => {
        const { gauges, sensors } = await reportOf(recorded('sys_health'));
        expect(sensors).toHaveLength(10);
        expect(gauges).toEqual({
            voltage: { value: expect.closeTo(5.109), sensor: 'EXT5V' },
            current: { value: expect.closeTo(2.412), sensor: 'VDD_CORE' },
            power: { value: expect.closeTo(2.762) },
            cpuTemperature: null,
        });
    });

    it("do not take a disk's temperature for the CPU's", async () => {
        const sensors = ['NVMe nvme0', 'Package id 0'].map((name, value) => ({ name, kind: 'temperature', value }));
        const { gauges } = await reportOf({ type: 'sys_health', sensors });
        expect(gauges.cpuTemperature).toEqual({ value: 1, sensor: 'Package id 0' });
    });

    it('give an SDR without a thermometer no temperature', async () => {
        const { gauges, txGains } = await reportOf(recorded('sdr_health'));
        expect(gauges).toEqual({ sdrTemperature: null });
        expect(txGains[1]).toEqual({ stage: 'MIXER', db: 30 });
    });
});

it('reads the recorded computer on a release that does not describe its cell', async () => {
    const { driver, standIn } = await openDriver('flowstation');
    standIn.route('GET /api/system ', () => plain(exchangeNamed('system: fresh station').response.body));
    standIn.route('GET /api/btsinfo', () => html('<title>FlowStation</title>'));
    const details = await settled(driver.instruments.readDetails());
    expect(details).toMatchObject({ mcc: null, cpuTempC: null, memoryUsedMb: 412, hostUptimeS: 86_523 });
});

it('does not call BREW down before the station has said that it has one', async () => {
    const { driver, standIn, seen } = prepareDriver('flowstation');
    standIn.audience.addToSnapshot(() => ({ brew_online: false, health: null }));
    driver.link.open();
    await pass();
    expect(seen('snapshot')[0].snapshot.status.brew).toBeNull();
});

it.each(['system: fresh station', 'btsinfo: fresh station'])('has a stand-in that answers like "%s"', async (name) => {
    const { standIn } = prepareDriver('flowstation', { login: null });
    const { request, response } = exchangeNamed(name);
    const typesOf = ({ body }) => mapValues(JSON.parse(body), (value) => typeof (value ?? 0));
    expect(typesOf(response)).toMatchObject(typesOf(await standIn.answer({ ...request, body: '' })));
});
