import { describe, expect, it, vi } from 'vitest';
import { pass } from '../../../test/support/fakeClock';
import { openApp } from '../../../test/support/openApp';

const RF = {
    centerHz: 438e6,
    spanHz: 400e3,
    binsDbfs: [-90],
    iq: [],
    evmPct: 4,
    merDb: 27,
    sdrState: 'ok',
    sdrTempC: 41,
};

async function watching(kind = 'token') {
    const app = await openApp(kind);
    const { scope, vitals } = app.connection().monitor;
    const stop = scope.watch();
    async function send(fields, type = 'rf') {
        app.standIn.publish(type, type === 'rf' ? { ...RF, ...fields } : fields);
        await pass(250);
    }
    return {
        ...app,
        scope,
        stop,
        send,
        picture: scope.picture.getState,
        meters: scope.meters.getState,
        vitals: vitals.getState,
    };
}

describe('the plots', () => {
    it('hold the highest level of each bin until the station retunes', async () => {
        const { scope, send, picture } = await watching();
        scope.togglePeakHold();
        await send({ binsDbfs: [-90, -20] });
        await send({ binsDbfs: [-50, -80] });
        expect(picture().peaks).toEqual([-50, -20]);

        await send({ binsDbfs: [-99, -98], centerHz: 439e6 });
        expect(picture()).toMatchObject({ peaks: [-99, -98], tuning: { centerHz: 439e6 } });
    });

    it('freeze on a frame and its time, while the meters go on', async () => {
        const { scope, send, picture, meters } = await watching();
        const drawnAt = Date.now();
        await send({ binsDbfs: [-30] });
        scope.toggleFreeze();
        await pass(1000);
        await send({ binsDbfs: [-70], evmPct: 9 });
        expect(picture()).toMatchObject({ frozenAt: drawnAt, frame: { binsDbfs: [-30] } });
        expect(meters().quality.evmPct).toBe(9);

        scope.toggleFreeze();
        await send({ binsDbfs: [-60] });
        expect(picture()).toMatchObject({ frozenAt: null, frame: { binsDbfs: [-60] } });
    });

    it('take every frame, the meters one a second, and neither grows', async () => {
        const { scope, simulator, picture, meters } = await watching('flowstation');
        scope.toggleWaterfall();
        simulator.instruments.streamRf(true);
        await pass(70_000);
        const [drawn, metered] = [vi.fn(), vi.fn()];
        scope.picture.subscribe(drawn);
        scope.meters.subscribe(metered);
        await pass(4000);

        expect([drawn.mock.calls.length, metered.mock.calls.length]).toEqual([20, 4]);
        expect(picture().waterfall.map((row) => row.length)).toEqual(Array(60).fill(256));
        expect(meters().evmTrail.length).toBeLessThan(23);
    });

    it('keep nothing old to show once the screen has left', async () => {
        const { stop, send, picture, meters } = await watching();
        await send({});
        stop();
        await send({});
        expect(picture().frame).toBeNull();
        expect(meters()).toMatchObject({ feed: 'awaited', quality: null, sdr: null });
    });

    it('take at most 512 symbols', async () => {
        const { send, picture } = await watching();
        await send({ iq: Array(600).fill([1, 0]) });
        expect(picture().frame.iq).toHaveLength(512);
    });
});

describe("the SDR's state", () => {
    it('follows the flow of frames on a station that reports none', async () => {
        const { simulator, meters } = await watching('flowstation');
        const states = [];
        for (const [isOn, ms] of [
            [true, 1000],
            [false, 4000],
            [false, 7000],
            [true, 200],
        ]) {
            simulator.instruments.streamRf(isOn);
            await pass(ms);
            states.push(`${meters().feed} ${meters().sdr.state}`);
        }
        expect(states).toEqual(['live ok', 'silent degraded', 'silent down', 'live ok']);
        expect(meters().sdr.isJudged).toBe(true);
    });

    it("is the station's own where it has one, and is not blamed for a lost link", async () => {
        const { send, simulator, meters } = await watching();
        await send({ sdrState: 'degraded' });
        simulator.power.halt();
        await pass(20_000);
        expect(meters().sdr).toEqual({ state: 'degraded', isJudged: false });
    });
});

describe('the gauges', () => {
    it("derive power, and keep the SDR's temperature with its time, for a station that sends only the basics", async () => {
        const { send, vitals } = await watching();
        const heardAt = Date.now();
        await send({});
        await send({ voltageV: 12, currentA: 1.5, cpuTempC: null, secondaryCarrier: true }, 'health');

        expect(vitals()).toMatchObject({
            secondaryCarrier: true,
            gauges: {
                power: { value: 18, isDerived: true },
                cpuTemperature: null,
                sdrTemperature: { value: 41, at: heardAt },
            },
        });
    });

    it('keep five minutes of trend, and draw none across a lost link', async () => {
        const { simulator, vitals } = await watching('flowstation');
        await pass(600_000);
        const { trail } = vitals().gauges.voltage;
        expect((trail.at(-1).at - trail[0].at) / 60_000).toBeCloseTo(5, 0);

        simulator.power.restart(500);
        await pass(1500);
        expect(vitals().gauges.voltage.trail).toHaveLength(1);
    });
});
