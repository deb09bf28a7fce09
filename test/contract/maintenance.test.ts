import { describe, expect, it } from 'vitest';
import { pass, settled } from '../support/fakeClock';
import { openDriver } from '../support/openDriver';
import { ALL_KINDS } from '../support/standIns';

const lastStatus = (seen) => seen('snapshot').at(-1).snapshot.status;
const carriersIn = (seen) => lastStatus(seen).carriers.map(({ number }) => number);

describe.each(ALL_KINDS)('maintenance on the %s driver', (kind) => {
    it('restarts the station', async () => {
        const { driver, link, seen } = await openDriver(kind);
        await settled(driver.maintenance.restart());
        await pass(600);
        expect(link().phase).toBe('offline');
        await expect(driver.maintenance.restart()).rejects.toMatchObject({ fault: 'offline' });
        await pass(4000);
        expect([link().phase, seen('snapshot').length]).toEqual(['online', 2]);
    });

    it('shuts it down for good', async () => {
        const { driver, link, simulator } = await openDriver(kind);
        await settled(driver.maintenance.shutDown());
        await pass(300_000);
        expect([link().phase, simulator.power.isOn()]).toEqual(['offline', false]);
    });

    it.each([
        ['0.10.0', 'available'],
        ['0.4.0', 'upToDate'],
        ['0.4.0-rc.1', 'upToDate'],
        ['0.3.9', 'upToDate'],
        ['nightly', 'unknown'],
        [null, 'unknown'],
    ])('judges a latest release of %s against 0.4.0 as %s', async (latest, verdict) => {
        const { driver, simulator } = await openDriver(kind);
        simulator.maintenance.updates.latest = latest;
        expect(await driver.maintenance.checkForUpdate()).toMatchObject({ verdict });
        expect(await driver.maintenance.readUpdate()).toEqual({ state: 'idle', log: '' });
    });

    it('installs an update once, with a growing log, and comes back on the new version', async () => {
        const { driver, seen } = await openDriver(kind);
        await driver.maintenance.startUpdate();
        await expect(driver.maintenance.startUpdate()).rejects.toMatchObject({ detail: 'Update already in progress' });
        const early = await driver.maintenance.readUpdate();
        await pass(4000);
        const late = await driver.maintenance.readUpdate();

        expect([early.state, late.state]).toEqual(['running', 'restarting']);
        expect(late.log.length).toBeGreaterThan(early.log.length);
        await pass(6000);
        expect(lastStatus(seen).version).toContain('0.4.1');
    });

    it('sets the brightness in percent, and has none without a panel', async () => {
        const { driver, simulator } = await openDriver(kind);
        for (const percent of [0, 35, 100]) {
            await driver.maintenance.setBrightness(percent);
            expect([simulator.maintenance.brightness, await driver.maintenance.readBrightness()]).toEqual([
                percent,
                percent,
            ]);
        }
        simulator.maintenance.brightness = null;
        expect(await driver.maintenance.readBrightness()).toBeNull();
        await expect(driver.maintenance.setBrightness(50)).rejects.toMatchObject({ fault: 'refused' });
    });

    it('switches the secondary carrier on and off, and remembers its number', async () => {
        const { driver, seen } = await openDriver(kind);
        expect(await driver.maintenance.readCarrierSetup()).toEqual({ number: null, needsSampleRate: false });

        await settled(driver.maintenance.switchCarrier({ enabled: true, number: 1522 }));
        await pass(8000);
        expect(carriersIn(seen)).toEqual([1521, 1522]);

        await settled(driver.maintenance.switchCarrier({ enabled: false }));
        await pass(8000);
        expect(carriersIn(seen)).toEqual([1521]);
        expect(await driver.maintenance.readCarrierSetup()).toMatchObject({ number: 1522 });
    });

    it('sets a missing sample rate along with the carrier', async () => {
        const configEdits = [{ path: ['phy_io', 'soapysdr', 'sample_rate'], value: undefined }];
        const { driver, seen } = await openDriver(kind, { configEdits });
        expect(await driver.maintenance.readCarrierSetup()).toMatchObject({ needsSampleRate: true });
        await settled(driver.maintenance.switchCarrier({ enabled: true, number: 1522, sampleRateHz: 512_000 }));
        await pass(8000);
        expect(carriersIn(seen)).toEqual([1521, 1522]);
    });

    it('neither saves nor restarts for a carrier outside the passband', async () => {
        const { driver, seen, simulator } = await openDriver(kind);
        const { text } = simulator.config;
        await expect(driver.maintenance.switchCarrier({ enabled: true, number: 1700 })).rejects.toThrow(/do not cover/);
        await pass(8000);
        expect([simulator.config.text, seen('snapshot').length]).toEqual([text, 1]);
    });
});
