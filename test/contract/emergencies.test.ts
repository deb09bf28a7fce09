import { describe, expect, it } from 'vitest';
import { pass, settled } from '../support/fakeClock';
import { openDriver } from '../support/openDriver';
import { ALL_KINDS } from '../support/standIns';

const RADIO = 2620004;

describe.each(ALL_KINDS)('emergencies on the %s driver', (kind) => {
    it('gives each a mark of its own, which a later snapshot repeats', async () => {
        const { driver, simulator, seen } = await openDriver(kind);
        simulator.emergencies.raise(RADIO);
        await pass(1000);
        simulator.emergencies.end(RADIO, 'timeout');
        simulator.emergencies.raise(RADIO);
        await pass(3000);
        driver.link.retryNow();
        await pass();

        const [first, second] = seen('emergency').map(({ emergency }) => emergency);
        expect(second.ref).not.toBe(first.ref);
        expect(seen('snapshot')[1].snapshot.emergencies.filter(({ end }) => !end)).toEqual([second]);
    });

    it.each(['cleared', 'radio', 'timeout'])('reports the ending "%s"', async (reason) => {
        const { simulator, seen } = await openDriver(kind);
        simulator.emergencies.raise(RADIO);
        simulator.emergencies.end(RADIO, reason);
        await pass();
        expect(seen('emergency.ended')).toMatchObject([{ issi: RADIO, end: { reason, at: Date.now() } }]);
    });

    it('sends no Clear while the link is down', async () => {
        const { driver, simulator } = await openDriver(kind);
        simulator.emergencies.raise(RADIO);
        await pass();
        driver.link.close();
        await expect(settled(driver.emergencies.clear(RADIO))).rejects.toMatchObject({ fault: 'offline' });
        expect(simulator.emergencies.active.has(RADIO)).toBe(true);
    });
});
