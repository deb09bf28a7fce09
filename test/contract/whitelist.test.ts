import { describe, expect, it } from 'vitest';
import { pass } from '../support/fakeClock';
import { openDriver } from '../support/openDriver';
import { ALL_KINDS } from '../support/standIns';

const set = (driver, change) => driver.whitelist.change(({ entries, enforced }) => ({ entries, enforced, ...change }));
const registered = (simulator) => [...simulator.radios.registered.keys()].sort();

describe.each(ALL_KINDS)('the whitelist on the %s driver', (kind) => {
    it('kicks nobody while it is edited with enforcement off', async () => {
        const { driver, simulator } = await openDriver(kind);
        expect(await set(driver, { entries: [2620001] })).toBe('saved');
        expect(await driver.whitelist.read()).toMatchObject({ entries: [2620001], enforced: false, inForce: false });
        expect(registered(simulator)).toHaveLength(12);
    });

    it('keeps unlisted radios off once it is enforced, across a restart too, until it is turned off', async () => {
        const { driver, simulator } = await openDriver(kind);
        const entries = [2620001, 2620002];
        await set(driver, { entries });
        await set(driver, { enforced: true });
        expect(registered(simulator)).toEqual(entries);

        simulator.power.restart(500);
        await pass(10_000);
        expect(registered(simulator)).toEqual(entries);
        expect(await driver.whitelist.read()).toMatchObject({ entries, enforced: true, inForce: true });

        await set(driver, { enforced: false });
        await pass(60_000);
        expect(registered(simulator)).toHaveLength(12);
        expect(await driver.whitelist.read()).toMatchObject({ entries, enforced: false, inForce: false });
    });

    it('loses neither of two changes made at once', async () => {
        const { driver } = await openDriver(kind);
        const add = (issi) =>
            driver.whitelist.change(({ entries, enforced }) => ({ entries: [...entries, issi], enforced }));
        await Promise.all([add(1), add(16_777_215)]);
        expect(await driver.whitelist.read()).toMatchObject({ entries: [1, 16_777_215] });
    });

    it('takes no change while the link is down', async () => {
        const { driver } = await openDriver(kind);
        driver.link.close();
        await expect(set(driver, { entries: [1] })).rejects.toMatchObject({ fault: 'offline' });
    });
});
