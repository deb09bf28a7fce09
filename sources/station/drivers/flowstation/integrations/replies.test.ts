import { delay } from 'es-toolkit';
import { expect, test } from 'vitest';
import { exchanges } from '../../../../../dev/recordings';
import { html, json } from '../../../../../dev/stations/standIn';
import { settled } from '../../../../../test/support/fakeClock';
import { openDriver } from '../../../../../test/support/openDriver';

const ROUTES = /^\/api\/(telegram|dapnet|geoalarm|wx|snom-notify|asterisk|wifi\/(?!available))/;
const KINDS = {
    telegram: 'bot',
    dapnet: 'paging',
    geoalarm: 'geoalarm',
    wx: 'weather',
    'snom-notify': 'deskphone',
    'asterisk/status': 'sip',
};

const CALLS = {
    'POST telegram/verify': ({ integrations }) => integrations.bot.verify(),
    'POST telegram/detect': ({ integrations }) => integrations.bot.findChats(),
    'POST telegram/test': ({ integrations }) => integrations.bot.sendTest([1001, -1002]),
    'POST dapnet/send': ({ integrations }) => integrations.paging.send({ text: 'Test', callsigns: ['a'], groups: [] }),
    'GET dapnet-log': ({ integrations }) => integrations.paging.readLog(),
    'DELETE dapnet-log': ({ integrations }) => integrations.paging.clearLog(),
    'GET wifi/status': ({ wifi }) => wifi.read(),
    'GET wifi/saved': ({ wifi }) => wifi.read(),
    'GET wifi/scan': ({ wifi }) => wifi.scan(),
    'POST wifi/connect': ({ wifi }) => wifi.apply({ action: 'rejoin', id: 'a' }),
    'POST wifi/forget': ({ wifi }) => wifi.apply({ action: 'forget', id: 'a' }),
    'POST wifi/disconnect': ({ wifi }) => wifi.apply({ action: 'disconnect' }),
    'POST wifi/radio': ({ wifi }) => wifi.apply({ action: 'radio', on: false }),
};

const refused = (detail) => ({ fault: 'refused', detail: expect.stringMatching(detail) });
const off = (settings) => ({ status: 'off', secretsSet: [], settings });

/** By the exchange's name, or by its route where every reading of it is alike. */
const EXPECTED = {
    wx: off({ service_issi: 9998, periodic_interval_secs: 1800 }),
    telegram: off({ bot_token: '', chat_ids: [], alert_lip: true }),
    dapnet: off({ rwth_core_port: 43434, ric_issi_routes: {} }),
    geoalarm: { ...off({ radius_m: 500 }), positionsSeen: 0, events: [] },
    'snom-notify': off({ sds_directions: ['rx', 'net', 'tx'] }),
    'asterisk/status': off({ remote_port: 5060 }),
    'dapnet-log': [],
    'dapnet-log: after traffic': [{ at: expect.any(Number), direction: 'in', recipient: '0001234', text: 'Test page' }],
    'dapnet-log: clear': 'done',
    'wifi/status': { radioOn: true, joined: { name: 'ExampleShack', signal: 78, ipAddress: '192.0.2.10' } },
    'wifi/saved': {
        saved: [
            { name: 'ExampleShack', connected: true },
            { name: 'ExampleField', connected: false },
        ],
    },
    'wifi/scan': [{ secured: true, connected: true }, { secured: true }, { ssid: 'Example Guest', secured: false }],
    'wx: save': 'saved',
    'wx: after saving': { status: 'on', settings: { periodic_icao: 'EDDK', periodic_interval_secs: 0 } },
    'wx: bad JSON': refused('^Invalid JSON'),
    'telegram: bad token': refused('^Invalid token'),
    'telegram: save': 'saved',
    'telegram: after saving': { secretsSet: ['bot_token'], settings: { bot_token: '', chat_ids: [1001, -1002] } },
    'telegram/verify': 'example_fake_bot',
    'telegram/verify: no token': refused('^No token is set'),
    'telegram/verify: station offline': refused('^request failed'),
    'telegram/detect': [{ id: 1001, name: 'Example' }],
    'telegram/test': { sent: 2, failure: null },
    'dapnet: save': 'saved',
    'dapnet: after saving': { status: 'connecting', secretsSet: ['password'], settings: { password: '' } },
    'dapnet: bad route': refused('ISSI out of range'),
    'dapnet/send': 'done',
    'dapnet/send: disabled': refused('DAPNET is disabled'),
    'dapnet/send: station offline': refused('^Network error'),
    'dapnet/send: no text': refused('text is empty'),
    'geoalarm: save': 'saved',
    'geoalarm: after saving': { positionsSeen: 0, settings: { flowstation_lat: 50, radius_m: 750 } },
    'geoalarm: bad latitude': refused('flowstation_lat'),
    'snom-notify: save': 'saved',
    'snom-notify: after saving': { secretsSet: ['ami_password'], settings: { endpoints: ['101'] } },
    'snom-notify: port 0': refused('port cannot be 0'),
    'wifi/connect': 'done',
    'wifi/connect: wrong key': refused('^Connection activation failed'),
    'wifi/connect: no ssid': refused('missing uuid or ssid'),
    'wifi/disconnect': 'done',
    'wifi/forget': 'done',
    'wifi/forget: unknown uuid': refused('^unknown connection'),
    'wifi/forget: no uuid': refused('missing uuid'),
    'wifi/radio': 'done',
    'wifi/radio: bad JSON': refused('^invalid JSON'),
};

test('every recorded exchange gives the right result or the right error', async () => {
    const { driver, standIn } = await openDriver('flowstation');
    const recorded = exchanges.filter(({ request }) => ROUTES.test(request.path));
    expect(recorded.length).toBeGreaterThan(50);

    for (const {
        name,
        request: { method, path },
        response,
    } of recorded) {
        const route = path.replace('/api/', '');
        standIn.route(`${method} ${path}`, () => response);
        const settings = ({ integrations }) => integrations[method === 'GET' ? 'read' : 'save'](KINDS[route], {});
        const result = (await (CALLS[`${method} ${route}`] ?? settings)(driver).catch((error) => error)) ?? 'done';
        expect({ result }, name).toMatchObject({ result: EXPECTED[name] ?? EXPECTED[route] });
    }
});

test('a route or a device that the station lacks is absent, not an error', async () => {
    const { driver, standIn } = await openDriver('flowstation');
    standIn.route('GET /api/dapnet', () => html('<title>FlowStation</title>'));
    expect(await driver.integrations.read('paging')).toBeNull();
    standIn.route('GET /api/wifi/status', () =>
        json({ ok: true, status: { device_present: false, radio_enabled: true } }),
    );
    expect(await driver.wifi.read()).toBeNull();
    standIn.route('GET /api/wifi/status', () => json({ ok: false, error: { kind: 'NotAvailable' } }));
    expect(await driver.wifi.read()).toBeNull();
});

test('the token in a failed Telegram URL stays out of the error', async () => {
    const { driver, standIn } = await openDriver('flowstation');
    const error = 'request failed: error sending request for url (https://api.telegram.org/bot123:made-up/getMe)';
    standIn.route('POST /api/telegram/verify', () => json({ ok: false, error }));
    await expect(driver.integrations.bot.verify()).rejects.toThrow('https://api.telegram.org/bot…/getMe');
});

test.each(['POST telegram/verify', 'POST dapnet/send', 'POST wifi/connect'])('%s may take 25 s', async (call) => {
    const { driver, standIn } = await openDriver('flowstation');
    standIn.route(call.replace(' ', ' /api/'), () => delay(25_000).then(() => json({ ok: true, username: 'slow' })));
    await expect(settled(CALLS[call](driver).then(() => 'answered'))).resolves.toBe('answered');
});
