import { range } from 'es-toolkit';
import { describe, expect, it } from 'vitest';
import { exchangeNamed, exchanges, inboundFrames } from '../../../../../dev/recordings';
import { configFileFor } from '../../../../../dev/stations/flowstation/config/configFile';
import { html, json } from '../../../../../dev/stations/standIn';
import { pass, settled } from '../../../../../test/support/fakeClock';
import { openDriver } from '../../../../../test/support/openDriver';

const check = ({ maintenance }) => maintenance.checkForUpdate();
const progress = ({ maintenance }) => maintenance.readUpdate();
const update = ({ maintenance }) => maintenance.startUpdate();
const brightness = ({ maintenance }) => maintenance.readBrightness();
const dim = ({ maintenance }) => maintenance.setBrightness(50);
const carrier = ({ maintenance }) => maintenance.switchCarrier({ enabled: true, number: 1522 });
const list = ({ whitelist }) => whitelist.read();
const setList = ({ whitelist }) => whitelist.change(() => ({ entries: [2620001], enforced: true }));

const REFUSED = 'refused with the station’s own words';
const RESULTS = {
    'system/brightness: fresh station': [brightness, null],
    'system/brightness: after traffic': [brightness, null],
    'brightness: no panel': [dim, { fault: 'refused', detail: 'no backlight device on this host' }],
    'brightness: out of range': [dim, REFUSED],
    'update/check: fresh station': [check, { verdict: 'unknown', latest: null }],
    'update/check: after traffic': [check, { verdict: 'unknown', latest: null }],
    'update/check: latest is v0.4.0': [check, { verdict: 'upToDate', latest: 'v0.4.0' }],
    'update/check: latest is v0.4.1': [check, { verdict: 'available', latest: 'v0.4.1' }],
    'update/status: fresh station': [progress, { state: 'idle' }],
    'update/status: after traffic': [progress, { state: 'idle' }],
    'update/status after the socket update command': [progress, { state: 'running', log: '' }],
    'update/status: nothing new': [progress, { state: 'nothingNew' }],
    'update/status: fetch fails': [progress, { state: 'failed', log: expect.stringContaining('fatal:') }],
    'update/status: building': [progress, { state: 'running' }],
    'update/status: built, about to restart': [progress, { state: 'restarting' }],
    'update after the socket update command': [update, REFUSED],
    'update: already running': [update, REFUSED],
    'update: nothing new': [update, undefined],
    'update: fetch fails': [update, undefined],
    'update: new version': [update, undefined],
    'dualcarrier: no field': [carrier, REFUSED],
    'dualcarrier: no carrier number': [carrier, REFUSED],
    'dualcarrier: out of range': [carrier, REFUSED],
    'dualcarrier: outside the passband': [carrier, REFUSED],
    'dualcarrier: enable (restarts the station)': [carrier, undefined],
    'whitelist: fresh station': [list, { entries: [], enforced: false }],
    'whitelist: after traffic': [list, { entries: [], enforced: false }],
    'whitelist: restricted': [list, { entries: range(2620001, 2620011), enforced: true }],
    'whitelist: set, leaving out a registered radio': [setList, 'saved'],
    'whitelist: empty list opens the cell': [setList, 'saved'],
    'whitelist: out of range': [setList, REFUSED],
    'whitelist: bad JSON': [setList, REFUSED],
    'whitelist: wrong key': [setList, REFUSED],
};

const lineOf = ({ request }) => `${request.method} ${request.path}`;
const FILE = configFileFor(null);
const WITHOUT_RANGE_ROW = FILE.replace('[\n    [0, 90],\n]', '[[0, 90]]');
const open = (configText = FILE) => openDriver('flowstation', { login: null, configText });
const posted = (network) => network.requests.filter(({ method }) => method === 'POST').map(({ path }) => path);

describe('a recorded reply gives the right result', () => {
    const inUse = /^(GET|POST) \/api\/(whitelist|update|system\/brightness)|^POST \/api\/dualcarrier/;

    it.each(exchanges.filter((exchange) => inUse.test(lineOf(exchange))))('$name', async (exchange) => {
        const { driver, standIn } = await open();
        const [call, result] = RESULTS[exchange.name];
        standIn.route(lineOf(exchange), () => exchange.response);
        const expected = result === REFUSED ? { fault: 'refused', detail: exchange.response.body } : result;
        expect([await call(driver).catch((error) => error)]).toMatchObject([expected]);
    });
});

it('the stand-in answers the recorded requests as the station did', async () => {
    const { standIn, simulator } = await open(WITHOUT_RANGE_ROW);
    async function replay(...names) {
        for (const { name, request, response } of names.map(exchangeNamed)) {
            const { status, body } = await standIn.answer({ ...request, body: request.body ?? '' });
            expect({ name, status, body }).toEqual({ name, status: response.status, body: response.body });
        }
    }

    simulator.maintenance.brightness = null;
    await replay('system/brightness: fresh station', 'brightness: no panel', 'brightness: out of range');
    await replay('whitelist: fresh station', 'whitelist: set, leaving out a registered radio', 'whitelist: restricted');
    await replay('whitelist: out of range', 'whitelist: wrong key', 'whitelist: empty list opens the cell');
    await replay('dualcarrier: fresh station', 'dualcarrier: no field', 'dualcarrier: no carrier number');
    await replay('dualcarrier: out of range', 'dualcarrier: outside the passband');
    await replay('dualcarrier: enable (restarts the station)', 'dualcarrier: before the restart');
    await pass(4000);
    await replay('dualcarrier: running', 'update/status: fresh station', 'update/check: latest is v0.4.1');
    await replay('update: new version', 'update: already running');
    simulator.maintenance.updates.latest = null;
    await replay('update/check: fresh station');
});

it.each([
    ['restart', 'restart'],
    ['shutDown', 'shutdown'],
])('%s is confirmed by the recorded log line, and by nothing less', async (command, type) => {
    const { driver, standIn } = await open();
    const { frame } = inboundFrames.find(({ frame }) => frame.msg?.includes(`scheduling ${type}`));
    standIn.command(type, () => standIn.audience.send(frame));
    await expect(driver.maintenance[command]()).resolves.toBeUndefined();
    standIn.command(type, () => undefined);
    await expect(settled(driver.maintenance[command]())).rejects.toMatchObject({ fault: 'noAnswer' });
});

describe('the secondary carrier', () => {
    it('is one request where the station can edit its own config', async () => {
        const { driver, network } = await open(WITHOUT_RANGE_ROW);
        await carrier(driver);
        expect([posted(network), network.sockets[0].sent]).toEqual([['/api/dualcarrier'], []]);
    });

    it('is a config edit and a restart where a row of an array hides its keys from the station', async () => {
        const text = FILE.replace('voice_service = true', '$&\nsecondary_carrier = 1520');
        const { driver, network, simulator, standIn } = await open(text);
        const stationsView = await standIn.answer({ method: 'GET', path: '/api/dualcarrier', headers: {} });
        expect(JSON.parse(stationsView.body)).toMatchObject({ secondary_carrier: null, running_active: true });
        expect(await driver.maintenance.readCarrierSetup()).toMatchObject({ number: 1520 });

        const before = simulator.config.text;
        await driver.maintenance.switchCarrier({ enabled: false });
        await pass(3000);
        expect(posted(network)).toEqual(['/api/dualcarrier', '/api/config']);
        expect(simulator.config.text.replace('dual_carrier_enabled = false\n', '')).toBe(before);
        expect(simulator.status.current().carriers).toHaveLength(1);
    });
});

it.each([
    [31, 16],
    [4095, 128],
])('half brightness on a panel of %i steps is %i', async (max_brightness, value) => {
    const { driver, network, standIn } = await open();
    standIn.route('GET /api/system/brightness', () =>
        json({ present: true, brightness: max_brightness, max_brightness }),
    );
    expect(await brightness(driver)).toBe(100);
    await dim(driver);
    expect(JSON.parse(network.requests.at(-1).body)).toEqual({ value });
});

it('takes a missing brightness route for no panel', async () => {
    const { driver, standIn } = await open();
    standIn.route('GET /api/system/brightness', () => html('<title>FlowStation</title>'));
    expect(await brightness(driver)).toBeNull();
});

it('gives the update check longer than other requests', async () => {
    const { driver, standIn } = await open();
    const { response } = exchangeNamed('update/check: latest is v0.4.1');
    standIn.route('GET /api/update/check', () => new Promise((answer) => setTimeout(answer, 12_000, response)));
    expect(await settled(check(driver))).toMatchObject({ verdict: 'available' });
});

it.each([
    [{ stack_version: 'v0.3.4-abc' }, { shutdown: 'stopsSoftware', secondaryCarrier: false }],
    [
        { stack_version: 'v0.2.0', product_name: 'Bost' },
        { shutdown: 'standby', secondaryCarrier: true },
    ],
])('knows what %j can do', async (system, abilities) => {
    const { driver, standIn } = await open();
    standIn.route('GET /api/system ', () => json(system));
    driver.link.retryNow();
    await pass();
    expect(driver.maintenance.abilities()).toEqual(abilities);
});
