import { describe, expect, test } from 'vitest';
import { conditionOf, emergencyCoverOf } from '@/station/integrations/condition';
import { TABLES } from '@/station/integrations/tables';
import { INTEGRATION_KINDS } from '@/station/model/integrations';
import { pass } from '../support/fakeClock';
import { openDriver } from '../support/openDriver';
import { ALL_KINDS } from '../support/standIns';

const BOT = { enabled: true, bot_token: '123456:made-up-token', chat_ids: [1001] };

describe.each(ALL_KINDS)('%s', (kind) => {
    async function open(tables = {}) {
        const blank = Object.fromEntries(Object.values(TABLES).map((table) => [table, undefined]));
        const configEdits = Object.entries({ ...blank, ...tables }).map(([table, value]) => ({ path: [table], value }));
        const station = await openDriver(kind, { configEdits });
        return { ...station, ...station.driver.integrations, wifi: station.driver.wifi };
    }

    async function restart(simulator) {
        simulator.power.restart(2000);
        await pass(4000);
    }

    test('a station without their tables has every integration off', async () => {
        const { read } = await open();
        for (const name of INTEGRATION_KINDS)
            expect(await read(name)).toMatchObject({ kind: name, status: 'off', secretsSet: [] });
    });

    test('a save changes only the given keys, hides the secret and outlasts a restart', async () => {
        const { read, save, simulator } = await open();
        expect(await save('deskphone', { enabled: true, ami_password: 'made-up-password' })).toBe('saved');
        expect(conditionOf(await read('deskphone'))).toBe('noPhones');
        await save('deskphone', { endpoints: ['101'], title_prefix: 'Say "hi" \\ # x' });
        await restart(simulator);

        const phones = await read('deskphone');
        expect(phones.settings).toMatchObject({
            endpoints: ['101'],
            title_prefix: 'Say "hi" \\ # x',
            ami_password: '',
        });
        expect(phones.secretsSet).toEqual(['ami_password']);
        expect(conditionOf(phones)).toBe('on');
        expect(simulator.config.running().snom_notify.ami_password).toBe('made-up-password');
    });

    test('a save that the station cannot store says so', async () => {
        const { read, save, simulator } = await open();
        simulator.integrations.surroundings.canWriteConfig = false;
        expect(await save('weather', { enabled: true })).toBe('notStored');
        expect(await read('weather')).toMatchObject({
            status: 'on',
            settings: { service_issi: 9998, periodic_interval_secs: 1800 },
        });
        await restart(simulator);
        expect((await read('weather')).status).toBe('off');
    });

    test('a refused save changes nothing', async () => {
        const { read, save } = await open();
        await expect(save('geoalarm', { enabled: true, flowstation_lat: 123 })).rejects.toMatchObject({
            fault: 'refused',
            detail: expect.stringContaining('flowstation_lat'),
        });
        expect((await read('geoalarm')).status).toBe('off');
    });

    test('the bot can be tried with a token that is not saved', async () => {
        const { bot, read } = await open();
        await expect(bot.verify()).rejects.toMatchObject({ fault: 'refused', detail: 'No token is set' });
        expect(await bot.verify(BOT.bot_token)).toBe('example_fake_bot');
        expect(await bot.findChats(BOT.bot_token)).toContainEqual({ id: -1002, name: 'Station crew' });
        expect((await read('bot')).secretsSet).toEqual([]);
    });

    test('a test message reports the chats that it missed', async () => {
        const { bot } = await open({ telegram_alerts: BOT });
        expect(await bot.sendTest([1001, -1002])).toEqual({ sent: 2, failure: null });
        expect(await bot.sendTest([1001, 7])).toEqual({ sent: 1, failure: '7: Bad Request: chat not found' });
        await expect(bot.sendTest([7])).rejects.toMatchObject({ fault: 'refused' });
    });

    test.each([
        ['off', { ...BOT, enabled: false }, true],
        ['noToken', { ...BOT, bot_token: '' }, true],
        ['noChats', { ...BOT, chat_ids: [] }, true],
        ['excluded', BOT, false],
        ['covered', BOT, true],
    ])('emergency cover is %s after a start', async (cover, telegram_alerts, telegram_alert) => {
        const { read, simulator } = await open({ telegram_alerts, emergency: { telegram_alert } });
        await restart(simulator);
        expect(emergencyCoverOf(await read('bot'))).toBe(cover);
    });

    test('paging shows its link and the reason for a failure', async () => {
        const { read, save } = await open({ dapnet: { enabled: true, rwth_core_callsign: 'db0test' } });
        expect(await read('paging')).toMatchObject({ status: 'failed', lastError: 'RWTH core authkey is empty' });
        await save('paging', { rwth_core_authkey: 'made-up', ric_issi_routes: { '0001234': 2620001 } });
        expect(await read('paging')).toMatchObject({
            status: 'connected',
            settings: { ric_issi_routes: { '0001234': 2620001 } },
        });
    });

    test('pages are sent, logged newest first and cleared', async () => {
        const { paging, simulator } = await open({ dapnet: { enabled: true } });
        const page = { text: 'Net at 8', callsigns: ['dl0test'], groups: ['dl-all'], emergency: false };
        simulator.integrations.paging.receive('Earlier');
        await paging.send(page);
        simulator.integrations.surroundings.hasInternet = false;
        await expect(paging.send(page)).rejects.toMatchObject({ fault: 'refused' });

        expect(await paging.readLog()).toMatchObject([
            { at: Date.now(), direction: 'out', callsign: 'dl0test', recipient: 'dl-all', text: 'Net at 8' },
            { direction: 'in', text: 'Earlier' },
        ]);
        await paging.clearLog();
        expect(await paging.readLog()).toEqual([]);
    });

    test('a geo alarm counts as working only once the station has seen a position', async () => {
        const geoalarm = { enabled: true, flowstation_lat: 50, flowstation_lon: 10, forward_telegram: true };
        const { read, simulator } = await open({ geoalarm });
        expect(conditionOf(await read('geoalarm'))).toBe('noPositions');

        simulator.integrations.geoAlarm.report(2620001, 300, 0);
        const alarm = await read('geoalarm');
        const seen = { at: Date.now(), lat: expect.closeTo(50.0027, 4), lon: 10, distanceM: 300, alarmed: true };
        expect([conditionOf(alarm), alarm.events]).toMatchObject(
            kind === 'flowstation' ? ['noPositions', []] : ['on', [seen]],
        );
    });

    test('SIP shows its registration, calls and last error', async () => {
        const { read, save, simulator } = await open({ asterisk: { enabled: true } });
        expect(await read('sip')).toMatchObject({ status: 'failed', lastError: 'REGISTER failed with SIP 403' });
        if ((await save('sip', { password: 'made-up' })) === 'needsRestart') await restart(simulator);
        expect(await read('sip')).toMatchObject({ status: 'registered', activeCalls: 0, server: '127.0.0.1:5060' });
    });

    test('Wi-Fi joins, forgets and switches off', async () => {
        const { wifi } = await open();
        expect(await wifi.scan()).toEqual([
            { ssid: 'ExampleShack', signal: 78, secured: true, connected: true },
            { ssid: 'ExampleField', signal: 54, secured: true, connected: false },
            { ssid: 'Example Guest', signal: 31, secured: false, connected: false },
        ]);

        const join = { action: 'join', ssid: 'ExampleHidden', password: 'long enough', hidden: true };
        await expect(wifi.apply({ ...join, hidden: false })).rejects.toMatchObject({ fault: 'refused' });
        await expect(wifi.apply({ ...join, password: 'short' })).rejects.toMatchObject({ fault: 'refused' });
        await wifi.apply(join);
        const { joined, saved } = await wifi.read();
        expect(joined).toEqual({ name: 'ExampleHidden', signal: 47, ipAddress: '198.51.100.74' });

        await wifi.apply({ action: 'forget', id: saved[0].id });
        await wifi.apply({ action: 'rejoin', id: saved[1].id });
        expect((await wifi.read()).saved).toMatchObject([
            { name: 'ExampleField', connected: true },
            { connected: false },
        ]);
        await wifi.apply({ action: 'disconnect' });
        expect(await wifi.read()).toMatchObject({ radioOn: true, joined: null });
        await wifi.apply({ action: 'radio', on: false });
        expect((await wifi.read()).radioOn).toBe(false);
    });
});
