import { range } from 'es-toolkit';
import { describe, expect, it, vi } from 'vitest';
import { pass, settled } from '../../../test/support/fakeClock';
import { openApp } from '../../../test/support/openApp';
import { NETWORK_KINDS } from '../../../test/support/standIns';
import { editWhitelist } from './editWhitelist';
import { NO_EFFECTS } from './planEdit';

const FLEET = range(2620001, 2620013);

async function open(kind, security?) {
    const app = await openApp(kind, { configEdits: [{ path: ['security'], value: security }] });
    const asked = [];
    const edit = (change, answer = () => true) =>
        editWhitelist(app.connection(), change, async (effects) => {
            asked.push(effects);
            return answer();
        });
    const registered = () => app.simulator.radios.registered.size;
    return { ...app, asked, edit, registered, read: app.connection().driver.whitelist.read };
}

describe.each(NETWORK_KINDS)('a whitelist edit on a %s station', (kind) => {
    it('asks nothing where only the list changes', async () => {
        const { edit, asked, read } = await open(kind);
        for (const change of [{ add: FLEET }, { enforced: true }, { add: [7] }, { remove: [7] }]) {
            expect(await edit(change)).toBe('saved');
        }
        expect(await edit({ add: [2620001] })).toBe('unchanged');
        expect([asked, await read()]).toMatchObject([[], { entries: FLEET, inForce: true }]);
    });

    it('names the radios that it kicks, and does nothing when declined', async () => {
        const { edit, asked, registered } = await open(kind);
        await edit({ add: FLEET.slice(2) });
        expect(await edit({ enforced: true }, () => false)).toBe('declined');
        expect([asked, registered()]).toEqual([[{ ...NO_EFFECTS, kicked: [2620001, 2620002] }], 12]);
        await edit({ enforced: true });
        expect(registered()).toBe(10);
    });

    it('keeps an entry that another client added while the question was open', async () => {
        const { edit, simulator } = await open(kind, { issi_whitelist: FLEET });
        await edit({ remove: [2620001] }, () => {
            simulator.whitelist.override([7, ...FLEET]);
            return true;
        });
        expect(simulator.whitelist.current().entries).toEqual([7, ...FLEET.slice(1)]);
    });

    it('asks again when it would now kick a radio that was not named', async () => {
        const { edit, asked, simulator } = await open(kind);
        await edit({ add: FLEET.slice(1) });
        await edit({ enforced: true }, async () => {
            simulator.radios.register(77);
            await pass(500);
            return true;
        });
        expect(asked.map(({ kicked }) => kicked)).toEqual([[2620001], [77, 2620001]]);
    });

    it('copies the config before it touches the file', async () => {
        const { edit, connection, simulator } = await open(kind, { issi_whitelist: FLEET });
        const before = simulator.config.text;
        const keepCopy = vi
            .spyOn(connection().configs, 'keepCopy')
            .mockImplementation(async () => simulator.config.text);
        await edit({ add: [7] });
        expect(keepCopy).toHaveResolvedWith(before);
    });

    it('refuses more than 5,000 entries', async () => {
        const { edit, read } = await open(kind);
        expect([await edit({ add: range(1, 5002) }), (await read()).entries]).toEqual(['tooMany', []]);
    });
});

it.each([
    ['token', undefined, 'closes'],
    ['flowstation', undefined, 'opens'],
    ['flowstation', 'enforce', 'closes'],
])('says that removing the last entry on %s in mode %s %s the cell', async (kind, mode, cell) => {
    const { edit, asked, simulator, registered } = await open(kind, {
        issi_whitelist: [7],
        ...(mode && { whitelist_mode: mode }),
    });
    await edit({ remove: [7] });
    simulator.radios.register(2620001);
    expect([asked, registered()]).toEqual([[{ ...NO_EFFECTS, cell }], cell === 'opens' ? 1 : 0]);
});

describe('FlowStation', () => {
    it('in its default mode is opened at once, and the entries outlive the launch', async () => {
        const app = await open('flowstation', { issi_whitelist: FLEET });
        await app.edit({ enforced: false });
        expect(app.asked).toEqual([{ ...NO_EFFECTS, cell: 'opens' }]);
        expect(app.simulator.whitelist.current()).toEqual({ entries: [], enforced: false });

        const again = await app.relaunch();
        expect(await again.connection().driver.whitelist.read()).toMatchObject({ entries: FLEET, enforced: false });
    });

    it('loses no entry kept on the phone to a list that another client posts', async () => {
        const { edit, read, simulator } = await open('flowstation');
        await edit({ add: [1, 2] });
        simulator.whitelist.override([2, 3]);
        await edit({ remove: [2] });
        await edit({ enforced: false });
        expect(await read()).toMatchObject({ entries: [1, 3] });
    });

    it('keeps its list when the phone cannot store the entries', async () => {
        const { edit, services, simulator } = await open('flowstation', { issi_whitelist: FLEET });
        const { set } = services.storage;
        services.storage.set = (key, value) => (key.includes('parked') ? Promise.reject(new Error()) : set(key, value));
        await expect(edit({ enforced: false })).rejects.toMatchObject({ fault: 'notSaved' });
        expect(simulator.whitelist.current().entries).toEqual(FLEET);
    });

    it('in open mode takes edits without a kick, and enforces only after a restart', async () => {
        const app = await open('flowstation', { whitelist_mode: ' Off ' });
        const entries = FLEET.slice(1);
        await app.edit({ add: entries });
        await app.edit({ enforced: true });
        expect(app.asked).toEqual([{ ...NO_EFFECTS, needsRestart: true, barredAtRestart: [2620001] }]);
        expect(app.registered()).toBe(12);

        const { driver, restarts } = (await app.relaunch()).connection();
        expect(await driver.whitelist.read()).toMatchObject({ entries, enforced: true, inForce: false });
        await settled(restarts.restart());
        await pass(7000);
        expect([await driver.whitelist.read(), app.registered()]).toMatchObject([{ entries, inForce: true }, 11]);
    });

    it('in enforce mode goes on enforcing until the restart, and a switch can be taken back', async () => {
        const { edit, asked, read, registered } = await open('flowstation', {
            whitelist_mode: 'enforce',
            issi_whitelist: FLEET,
        });
        await edit({ enforced: false });
        expect(await read()).toMatchObject({ enforced: false, inForce: true });
        await edit({ remove: [2620001] });
        await edit({ enforced: true });

        expect(asked).toEqual([
            { ...NO_EFFECTS, cell: 'opens', needsRestart: true },
            { ...NO_EFFECTS, kicked: [2620001] },
        ]);
        expect([await read(), registered()]).toMatchObject([{ enforced: true, inForce: true }, 11]);
    });
});
