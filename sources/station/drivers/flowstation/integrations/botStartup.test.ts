import { expect, test } from 'vitest';
import { emergencyCoverOf } from '@/station/integrations/condition';
import { BOT_EMERGENCY_KEY, saveIntegration, sendEmergenciesToBot } from '@/station/integrations/writes';
import { openVersion } from '../../../../../test/faults/otherVersions';
import { pass, settled } from '../../../../../test/support/fakeClock';
import { openApp } from '../../../../../test/support/openApp';

const BOT = { enabled: true, bot_token: '123456:made-up-token', chat_ids: [1001] };
const WITH_BOT = { path: ['telegram_alerts'], value: BOT };
const relay = (value) => ({ path: BOT_EMERGENCY_KEY, value });
const openWith = (...configEdits) => openApp('flowstation', { configEdits });
const coverOf = async (app) => emergencyCoverOf(await settled(app.connection().driver.integrations.read('bot')));

async function restart({ simulator }) {
    simulator.power.restart(2000);
    await pass(4000);
}

async function reconnect({ connection }) {
    await pass(1000);
    connection().driver.link.retryNow();
    await pass(300);
}

test.each([
    ['its table', [relay(true)], WITH_BOT],
    ['emergencies', [WITH_BOT, relay(false)], relay(true)],
])('a bot that was given %s before the app looked covers only after a restart', async (_, atStart, edit) => {
    const app = await openWith(...atStart);
    app.simulator.config.patch([edit]);
    await saveIntegration(app.connection(), 'bot', BOT);
    expect(await coverOf(app)).toBe('unconfirmed');

    await restart(app);
    await pass(120_000);
    expect(await coverOf(await app.relaunch())).toBe('covered');
});

test('an edit made just after a start does not pass for what the station started with', async () => {
    const app = await openWith(WITH_BOT, relay(false));
    await restart(app);
    app.simulator.config.patch([relay(true)]);
    await reconnect(app);
    expect(await coverOf(app)).toBe('needsRestart');

    await restart(app);
    expect(await coverOf(app)).toBe('covered');
});

test('a reconnection does not pass for a restart when health reports are off', async () => {
    const app = await openWith(WITH_BOT, relay(false));
    expect(await coverOf(app)).toBe('excluded');
    await sendEmergenciesToBot(app.connection());
    app.standIn.audience.addToSnapshot(() => ({ health: null }));
    await reconnect(app);
    expect(await coverOf(app)).toBe('unconfirmed');
});

test('a start is confirmed by its first health report, where that comes after the snapshot', async () => {
    const app = await openWith(WITH_BOT, relay(true));
    app.standIn.audience.addToSnapshot(() => ({ health: null }));
    await restart(app);
    expect(await coverOf(app)).toBe('unconfirmed');

    app.simulator.status.change({});
    await pass();
    expect(await coverOf(app)).toBe('covered');
});

test('cover does not outlast a restart that the app missed', async () => {
    const app = await openWith(WITH_BOT, relay(true));
    await restart(app);
    expect(await coverOf(app)).toBe('covered');

    app.kill();
    await pass(60_000);
    app.simulator.config.patch([relay(false)]);
    await restart(app);
    app.simulator.config.patch([relay(true)]);
    await pass(60_000);
    expect(await coverOf(await app.relaunch())).toBe('unconfirmed');
});

test('the Bost fork runs a first bot without a restart', async () => {
    const { connection } = await openVersion('Bost');
    expect(await saveIntegration(connection(), 'bot', BOT)).toBe('saved');
});
