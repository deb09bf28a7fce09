import { expect, test } from 'vitest';
import { emergencyCoverOf } from '@/station/integrations/condition';
import { saveIntegration, sendEmergenciesToBot } from '@/station/integrations/writes';
import { plain } from '../../../../../dev/stations/standIn';
import { pass } from '../../../../../test/support/fakeClock';
import { openApp } from '../../../../../test/support/openApp';

const BOT = { enabled: true, bot_token: '123456:made-up-token', chat_ids: [1001] };
const openWith = (table, value) => openApp('flowstation', { configEdits: [{ path: [table], value }] });
const coverOf = async ({ connection }) => emergencyCoverOf(await connection().driver.integrations.read('bot'));

test('the comments that a save loses are in the config history', async () => {
    const { connection, simulator } = await openApp('flowstation');
    simulator.config.text += '\n[wx_service]\n# Agreed at the club meeting\n';
    await saveIntegration(connection(), 'weather', { enabled: true });

    const { history } = connection().configs;
    expect(simulator.config.text).not.toContain('club meeting');
    expect((await history.open(history.entries.getState()[0].id)).text).toContain('club meeting');
});

test('a key that the route erases, and an edit that waits for a restart, are put back', async () => {
    const { connection, simulator } = await openWith('telegram_alerts', { ...BOT, alert_health: false });
    simulator.config.patch([{ path: ['telegram_alerts', 'alert_t351'], value: false }]);

    expect(await saveIntegration(connection(), 'bot', { alert_lip: false })).toBe('saved');
    expect(simulator.config.values().telegram_alerts).toMatchObject({
        ...BOT,
        alert_health: false,
        alert_t351: false,
        alert_lip: false,
    });
});

test('a key that cannot be put back is reported', async () => {
    const { connection, standIn } = await openWith('telegram_alerts', { ...BOT, alert_health: false });
    standIn.route('POST /api/config', () => plain('No space left on device', 500));
    expect(await saveIntegration(connection(), 'bot', { alert_lip: false })).toBe('othersReset');
});

test.each([
    ['a sub-table', '[dapnet]\n[dapnet.ric_issi_routes]\n"1234" = 2620001', { ric_issi_routes: { 1234: 2620001 } }],
    ['a spaced header', '[ dapnet ]\nusername = "dl0test"', { username: 'dl0test' }],
    ['a secret that waits for a restart', '[dapnet]\npassword = "made-up-password"', { password: 'made-up-password' }],
])('a table with %s is edited in the file, which the route would damage', async (_, text, kept) => {
    const { connection, simulator } = await openApp('flowstation');
    simulator.config.text += `\n${text}\n`;
    expect(await saveIntegration(connection(), 'paging', { enabled: true })).toBe('needsRestart');
    expect(simulator.config.values().dapnet).toEqual({ ...kept, enabled: true });
});

test('a paging receiver that is logged in takes new routes only after a restart', async () => {
    const { connection } = await openWith('dapnet', { enabled: true, rwth_core_callsign: 'a', rwth_core_authkey: 'b' });
    expect(await saveIntegration(connection(), 'paging', { username: 'dl0test' })).toBe('saved');
    expect(await saveIntegration(connection(), 'paging', { ric_gssi_routes: { 4520: 91 } })).toBe('needsRestart');
});

test('a first bot covers emergencies only after the edit and a restart, even if the app is relaunched', async () => {
    const first = await openApp('flowstation');
    expect(await saveIntegration(first.connection(), 'bot', BOT)).toBe('needsRestart');
    expect(await first.connection().driver.integrations.read('bot')).toMatchObject({
        status: 'needsRestart',
        emergencies: 'notConfigured',
    });
    await sendEmergenciesToBot(first.connection());

    const second = await first.relaunch();
    await pass();
    expect(await coverOf(second)).toBe('needsRestart');
    first.simulator.power.restart(2000);
    await pass(4000);
    expect(await coverOf(second)).toBe('covered');
    expect(first.simulator.config.running()).toMatchObject({
        telegram_alerts: BOT,
        emergency: { telegram_alert: true },
    });
});
