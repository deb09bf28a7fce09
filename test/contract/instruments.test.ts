import { mean, minBy, range } from 'es-toolkit';
import { describe, expect, it, vi } from 'vitest';
import { pointAt, positionOf } from '@/station/monitor/spectrum';
import { pass, settled } from '../support/fakeClock';
import { openDriver, prepareDriver } from '../support/openDriver';
import { ALL_KINDS } from '../support/standIns';

const IDEAL = range(8).map((eighth) => [Math.cos((eighth * Math.PI) / 4), Math.sin((eighth * Math.PI) / 4)]);
const squaredError = ([i, q]) =>
    minBy(
        IDEAL.map(([x, y]) => (i - x) ** 2 + (q - y) ** 2),
        Number,
    );
const levelAt = (frame, hz) => pointAt(frame, positionOf(frame, hz)).dbfs;

async function watch(kind, options?) {
    const opened = await openDriver(kind, options);
    const reports = [];
    opened.simulator.instruments.streamRf(true);
    const stop = opened.driver.instruments.watchRf((report) => reports.push(report));
    return { ...opened, stop, sent: (part) => reports.flatMap((report) => report[part] ?? []) };
}

describe.each(ALL_KINDS)('the instruments of the %s driver', (kind) => {
    it('give five frames a second until the watcher leaves, also after a restart', async () => {
        const { sent, stop, simulator } = await watch(kind);
        await pass(2000);
        expect(sent('frame')).toHaveLength(10);

        simulator.power.restart(500);
        await pass(3000);
        const before = sent('frame').length;
        await pass(1000);
        stop();
        await pass(1000);
        expect(sent('frame')).toHaveLength(before + 5);
    });

    it('show a 25 kHz channel for each carrier, over noise', async () => {
        const { sent, simulator } = await watch(kind);
        const carriers = [438_025_000, 438_125_000].map((downlinkHz) => ({ number: 1, downlinkHz, uplinkHz: null }));
        simulator.status.change({ carriers });
        await pass(2000);
        const level = (hz) => mean(sent('frame').map((frame) => levelAt(frame, hz)));

        for (const { downlinkHz } of carriers) {
            expect(level(downlinkHz - 5000)).toBeGreaterThan(-28);
            expect(level(downlinkHz + 13_500)).toBeLessThan(-80);
        }
        expect(level(437_850_000)).toBeLessThan(-108);
    });

    it('scatter the symbols as widely as the EVM says, and make 5 % an MER of 26 dB', async () => {
        const { sent, simulator } = await watch(kind);
        simulator.instruments.transmitter.evmPct = 5;
        await pass(3000);
        const spreadPct = 100 * Math.sqrt(mean(sent('frame').flatMap(({ iq }) => iq.map(squaredError))));

        expect(spreadPct / mean(sent('quality').map(({ evmPct }) => evmPct))).toBeCloseTo(1, 1);
        expect(sent('quality')[0]).toMatchObject({
            merDb: expect.closeTo(26, 0),
            merIsDerived: kind === 'flowstation',
        });
    });

    it('have every gauge as soon as the link is up', async () => {
        const { driver } = prepareDriver(kind);
        const gauges = {};
        driver.instruments.onVitals((report) => Object.assign(gauges, report.gauges));
        driver.link.open();
        await pass();

        expect(gauges).toMatchObject({
            voltage: { value: expect.closeTo(5.1, 1) },
            current: { value: expect.any(Number) },
            power: { value: expect.closeTo(2.8, 0) },
            cpuTemperature: { value: expect.closeTo(51, -1) },
            sdrTemperature: { value: expect.closeTo(44, -1) },
        });
    });

    it('describe the running cell and its computer, but not while offline', async () => {
        const { driver } = await openDriver(kind, { configEdits: [{ path: ['net_info', 'mcc'], value: 262 }] });
        const details = await settled(driver.instruments.readDetails());
        expect(details).toMatchObject({ mcc: 262, mnc: 9999, sdr: 'SXceiver', cpuLoadPct: 23, memoryTotalMb: 4045 });

        driver.link.close();
        await expect(driver.instruments.readDetails()).rejects.toMatchObject({ fault: 'offline' });
    });
});

it('computes no RF in a demo that nobody watches', async () => {
    const { simulator, stop } = await watch('demo');
    const measure = vi.spyOn(simulator.instruments, 'measureRf');
    await pass(400);
    stop();
    await pass(5000);
    expect(measure).toHaveBeenCalledTimes(2);
});
