import { describe, expect, it, vi } from 'vitest';
import { pass } from '../../../test/support/fakeClock';
import { createSimulator } from '.';

async function run(seed, forMs) {
    vi.setSystemTime('2027-03-10T12:00:00Z');
    const simulator = createSimulator({ seed });
    const events = [];
    simulator.power.boot();
    simulator.events.onEach((event) => events.push(event));
    await pass(forMs);
    simulator.power.halt();
    return (type) => events.filter((event) => event.type === type);
}

describe('the simulator', () => {
    it('repeats itself for one seed and not for another', async () => {
        const [first, again, other] = [await run(1, 60_000), await run(1, 60_000), await run(2, 60_000)];
        expect(again('call')).toEqual(first('call'));
        expect(other('call')).not.toEqual(first('call'));
    });

    it.each([1, 2, 3, 4])('starts a call within seconds (seed %i)', async (seed) => {
        expect((await run(seed, 2000))('call')).toHaveLength(1);
    });

    it('has both kinds of call, changing speakers, drifting signal and an emergency every 5 min', async () => {
        const seen = await run(1, 15 * 60_000);
        const calls = seen('call').map(({ call }) => call);
        const readings = seen('radio.signal')
            .filter(({ issi }) => issi === 2620001)
            .map(({ signal }) => signal.value);

        expect(new Set(calls.map((call) => call.kind))).toEqual(new Set(['group', 'individual']));
        expect(calls.some((call) => call.speaker && call.speaker !== call.caller)).toBe(true);
        expect(new Set(readings).size).toBeGreaterThan(5);
        expect(Math.max(...readings) - Math.min(...readings)).toBeLessThan(25);
        expect(seen('emergency')).toHaveLength(3);
    });
});
