import { describe, expect, it } from 'vitest';
import { makeBackup } from '@/station/config/files/backup';
import { readRestoreFile } from '@/station/config/files/restoreFile';
import { createDraft } from '@/station/config/form/draft';
import { editsOf, operate, pickedFile } from '../support/configs';
import { pass } from '../support/fakeClock';
import { openApp } from '../support/openApp';
import { openDriver } from '../support/openDriver';
import { ALL_KINDS, NETWORK_KINDS } from '../support/standIns';

describe.each(ALL_KINDS)('the config of a %s station', (kind) => {
    it('changes one key, keeps its secrets, and runs on it only after a restart', async () => {
        const { driver, simulator } = await openDriver(kind);
        const before = simulator.config.text;
        expect((await driver.config.read()).text).not.toContain(simulator.config.values().brew.password);

        await driver.config.change(() => editsOf({ 'net_info.mcc': 262 }));
        expect(simulator.config.text).toBe(before.replace('901', '262'));
        expect(simulator.config.running().net_info.mcc).toBe(901);
        simulator.power.restart(100);
        await pass(100);
        expect(simulator.config.running().net_info.mcc).toBe(262);
    });

    it('loses neither of two changes made at once', async () => {
        const { driver, simulator } = await openDriver(kind);
        await Promise.all([
            driver.config.change(() => editsOf({ 'net_info.mcc': 262 })),
            driver.config.change(() => editsOf({ 'net_info.mnc': 7 })),
        ]);
        expect(simulator.config.values().net_info).toEqual({ mcc: 262, mnc: 7 });
    });

    it('gives the reason for a refusal', async () => {
        const { driver } = await openDriver(kind);
        await expect(driver.config.change(() => editsOf({ 'cell_info.main_carrier': 1500 }))).rejects.toMatchObject({
            fault: 'refused',
            detail: expect.stringContaining('DlFrequency'),
        });
    });

    it('is not overwritten from an outdated read', async () => {
        const { driver, simulator } = await openDriver(kind);
        const outdated = await driver.config.read();
        simulator.config.patch(editsOf({ 'net_info.mnc': 7 }));
        await expect(driver.config.write(outdated.text, outdated)).rejects.toThrow('changedMeanwhile');
        expect(simulator.config.values().net_info.mnc).toBe(7);
    });

    it('is sent no mask that it has no secret for', async () => {
        const { driver, simulator } = await openDriver(kind);
        const command = { host: 'a', port: 1, username: 'b', password: '••••' };
        await expect(driver.config.change(() => editsOf({ command }))).rejects.toMatchObject({
            fault: { kind: 'strandedMasks', keys: ['command.password'] },
        });
        expect(simulator.config.text).not.toContain('•');
    });

    it('is not patched when it arrives empty', async () => {
        const { driver, simulator } = await openDriver(kind);
        simulator.config.text = kind === 'flowstation' ? '' : '{}';
        await expect(driver.config.change(() => editsOf({ 'net_info.mcc': 262 }))).rejects.toThrow('brokenOnStation');
    });

    it('lists and activates its own profiles', async () => {
        const { driver, simulator } = await openDriver(kind);
        const names = await driver.config.listProfiles();
        expect(names).toEqual([expect.stringMatching(/^portable/)]);

        const present = await driver.config.read();
        expect((await driver.config.readProfile(names[0], present)).isSafeToCopy).toBe(true);
        await driver.config.activateProfile(names[0], present);
        expect(simulator.config.text).toBe(simulator.config.profiles.get(names[0]));
    });

    it('cannot be read while the link is down', async () => {
        const { driver } = await openDriver(kind);
        driver.link.close();
        await expect(driver.config.read()).rejects.toMatchObject({ fault: 'offline' });
    });
});

describe.each(NETWORK_KINDS)('configs kept for a %s station', (kind) => {
    it('restores a backup to the same bytes', async () => {
        const { connection, simulator } = await openApp(kind);
        const { apply, send } = operate(connection());
        const before = simulator.config.text;
        const sent = await connection().driver.config.read();
        const { file } = makeBackup(sent, 'Höhe 7/b');
        expect(file.name).toMatch(/^hohe-7-b-config-2027-03-1\d-\d{4}\.json$/);
        expect(JSON.parse(file.text).config).toBe(sent.text);

        await apply({ 'net_info.mcc': 262, 'cell_info.colour_code': undefined, emergency: {} });
        const text = await readRestoreFile(pickedFile(file.name, file.text), await connection().driver.config.read());
        await send({ reason: 'restore', text });
        expect(simulator.config.text).toBe(before);
    });

    it('goes back to the same bytes after a relaunch, having stored no secret', async () => {
        const app = await openApp(kind);
        const before = app.simulator.config.text;
        await app.connection().configs.profiles.save('Field');
        await operate(app.connection()).apply({ 'net_info.mcc': 262 });

        const { storage } = app.services;
        const stored = (await Promise.all((await storage.keys()).map((key) => storage.get(key)))).join();
        expect(stored).toContain('brew.example.invalid');
        expect(stored).not.toMatch(/-secret|fake-password|fake…/);

        const { connection } = await app.relaunch();
        const { history } = connection().configs;
        const [copy] = history.entries.getState();
        await operate(connection()).send({ reason: 'revert', text: (await history.open(copy.id)).text });
        expect(app.simulator.config.text).toBe(before);
        expect(history.entries.getState().map(({ label }) => label)).toEqual(['revert', 'apply']);
    });

    it('hold no password from an address, and put it back only into the same address', async () => {
        const { connection, simulator } = await openApp(kind);
        const { apply, plan, send } = operate(connection());
        const { profiles } = connection().configs;
        const address = () => simulator.config.values().dapnet.api_url;
        await apply({ 'dapnet.api_url': 'https://club:hunter2@pager.invalid/calls' });
        await profiles.save('Club');
        const { text } = await profiles.open(profiles.entries.getState()[0].id);
        expect(text).not.toContain('hunter2');

        await apply({ 'net_info.mcc': 262 });
        await send({ reason: 'profile', text });
        expect(address()).toBe('https://club:hunter2@pager.invalid/calls');

        await apply({ 'dapnet.api_url': 'https://club:other@elsewhere.invalid/calls' });
        expect((await plan({ reason: 'profile', text })).askedSecrets).toEqual([['dapnet', 'api_url']]);
        await send({ reason: 'profile', text }, { 'dapnet.api_url': 'a/b' });
        expect(address()).toBe('https://club:a%2Fb@pager.invalid/calls');
    });
});

describe('configs on the phone', () => {
    it('are the last 20, with no repeats', async () => {
        const { connection } = await openApp('token');
        const { configs, records } = connection();
        for (let mnc = 1; mnc <= 22; mnc++) await operate(connection()).apply({ 'net_info.mnc': mnc });
        await configs.keepCopy('whitelist');
        await configs.keepCopy('carrier');

        const copies = await Promise.all(configs.history.entries.getState().map(({ id }) => configs.history.open(id)));
        expect(copies.map(({ text }) => JSON.parse(text).net_info.mnc)).toEqual(
            Array.from({ length: 20 }, (_, at) => 22 - at),
        );
        expect(await records.folder('configHistory').names()).toHaveLength(21);
    });

    it('must be saved before the station is changed', async () => {
        const { connection, services, simulator } = await openApp('token');
        services.storage.set = () => Promise.reject(new Error('full'));
        await expect(operate(connection()).apply({ 'net_info.mcc': 262 })).rejects.toMatchObject({ fault: 'notSaved' });
        expect(simulator.config.values().net_info.mcc).toBe(901);
    });

    it('can be named, renamed and deleted', async () => {
        const { profiles } = (await openApp('token')).connection().configs;
        const names = () => profiles.entries.getState().map(({ label }) => label);
        await profiles.save('Home');
        await profiles.save('  Field   day ');
        await expect(profiles.save('FIELD DAY')).rejects.toThrow('nameTaken');
        await expect(profiles.save(' ')).rejects.toThrow('blankName');

        const [field] = profiles.entries.getState();
        await expect(profiles.rename(field.id, 'home')).rejects.toThrow('nameTaken');
        await profiles.rename(field.id, 'Field Day');
        expect(names()).toEqual(['Field Day', 'Home']);
        await profiles.remove(field.id);
        expect(names()).toEqual(['Home']);
    });

    it('outlive a damaged index', async () => {
        const app = await openApp('token');
        await app.connection().configs.profiles.save('Home');
        await pass(1000);
        await app.connection().configs.profiles.save('Field');
        const { storage } = app.services;
        await storage.set(
            (await storage.keys()).find((key) => key.endsWith('configProfiles/index')),
            '{',
        );

        const { entries, open } = (await app.relaunch()).connection().configs.profiles;
        expect(entries.getState().map(({ label }) => label)).toEqual(['Field', 'Home']);
        expect((await open(entries.getState()[0].id)).text).toContain('main_carrier');
    });

    it('take in unapplied edits', async () => {
        const { configs, driver } = (await openApp('token')).connection();
        const draft = createDraft(await driver.config.read());
        configs.shareDraft(draft);
        draft.set(['net_info', 'mcc'], 262);
        await configs.profiles.save('Abroad');
        const { text } = await configs.profiles.open(configs.profiles.entries.getState()[0].id);
        expect(JSON.parse(text).net_info.mcc).toBe(262);
    });
});
