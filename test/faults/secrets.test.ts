import { inspect } from 'node:util';
import { afterEach, describe, expect, it, vi } from 'vitest';
import { STAND_IN_LOGIN, STAND_IN_TOKEN } from '../../dev/logins';
import { html, plain, redirect } from '../../dev/stations/standIn';
import { createFakeServices } from '../fakes/services';
import { pass } from '../support/fakeClock';
import { openApp } from '../support/openApp';
import { NETWORK_KINDS, placeStandIn } from '../support/standIns';
import { openVersion } from './otherVersions';
import { failuresOf, takeStep, takeTour, TYPED_SECRETS } from './tour';

/** With those in the stand-ins' configs, of which FlowStation sends a commented-out one in clear. */
const SECRET = new RegExp(
    [STAND_IN_TOKEN, STAND_IN_LOGIN.password, ...Object.values(TYPED_SECRETS), '\\w-secret', '[\\da-f]{64}'].join('|'),
);

const dump = (value) => inspect(value, { depth: null, maxArrayLength: null, maxStringLength: null });
const secretIn = (value) => SECRET.exec(dump(value))?.[0];
const trafficOf = ({ requests, sockets }) => [...requests, ...sockets];

afterEach(() => void vi.restoreAllMocks());

it.each([
    ['a token station', (services) => openApp('token', {}, services)],
    ['FlowStation', (services) => openApp('flowstation', {}, services)],
    ['FlowStation 0.3.4, which masks nothing', (services) => openVersion('0.3.4', services)],
])('a tour of %s leaves secrets only in the keychain, and reaches no other host', async (_name, open) => {
    const services = createFakeServices();
    const writes = vi.spyOn(services.storage, 'set');
    const logs = ['log', 'info', 'debug', 'warn', 'error'].map((level) => vi.spyOn(console, level));
    const fetches = vi.spyOn(globalThis, 'fetch').mockRejectedValue(new Error('Not through the handed-in network'));
    const app = await open(services);
    const links = [];
    app.connection().live.link.subscribe((status) => links.push(status));
    const outcomes = await takeTour(app);

    const places = {
        storage: writes.mock.calls,
        urls: trafficOf(services.network).map(({ url }) => url),
        logs: [logs.map((spy) => spy.mock.calls), app.connection().traffic.log.getState()],
        errors: [links, Object.values(outcomes).map(({ error }) => error)],
        exports: outcomes.exportFiles.value,
        widgets: services.glance,
        notifications: services.alerts,
    };
    for (const [place, contents] of Object.entries(places)) expect(secretIn(contents), place).toBeUndefined();
    expect(places.exports.join()).toContain('Report in');
    expect(secretIn(await services.secrets.get((await services.secrets.keys())[0]))).toBeDefined();
    expect(new Set(trafficOf(services.network).map(({ host }) => host))).toEqual(new Set(['station.test:8080']));
    expect(fetches).not.toHaveBeenCalled();
});

describe.each(NETWORK_KINDS)('the secret of a %s station', (kind) => {
    it.each([
        ['quotes the request', ({ headers }) => plain(`Bad request: ${JSON.stringify(headers)}`, 400)],
        ['redirects to another host', ({ headers }) => redirect(`http://elsewhere.test/#${Object.values(headers)}`)],
        ['hangs up', () => null],
    ])('is in no error, and goes nowhere else, when a proxy %s', async (_name, answer) => {
        const app = await openApp(kind);
        app.standIn.answer = answer;
        const outcomes = {};
        for (const name of ['testStation', 'readDetails', 'applyConfig', 'verifyBot', 'joinWifi']) {
            outcomes[name] = await takeStep(app, name);
        }

        expect(Object.keys(failuresOf(outcomes))).toEqual(Object.keys(outcomes));
        expect(secretIn(outcomes)).toBeUndefined();
        expect(trafficOf(app.services.network).filter(({ host }) => host !== 'station.test:8080')).toEqual([]);
    });

    it('never reaches another station on the same host', async () => {
        const app = await openApp(kind);
        const { network } = app.services;
        const first = app.connection().stationId;
        const login = { ...STAND_IN_LOGIN, password: TYPED_SECRETS.password };
        const { standIn, access } = placeStandIn(network, kind, { port: 8081, login });
        if (kind === 'token') standIn.settings.token = login.password;
        const credentials =
            kind === 'token' ? { method: 'token', token: login.password } : { method: 'login', ...login };

        await app.runtime.switchboard.saveAndOpen({ name: 'Valley', kind, access: { ...access, credentials } });
        const second = app.connection().stationId;
        for (const id of [second, first, second]) {
            await app.runtime.switchboard.open(id);
            await pass();
            expect(await takeStep(app, 'readDetails')).toHaveProperty('value');
        }

        const [own, others] = ['8080', '8081'].map((port) => {
            const sent = trafficOf(network).filter(({ host }) => host.endsWith(port));
            return new Set(
                sent.flatMap(({ headers, body }) => [headers.authorization, headers.cookie, body]).filter(Boolean),
            );
        });
        expect([own.size > 0, [...own].filter((secret) => others.has(secret))]).toEqual([true, []]);
    });

    it('is not typed into another device that has its address, and the station is found again afterwards', async () => {
        const app = await openApp(kind);
        const { answer } = app.standIn;
        const bodies = [];
        app.standIn.answer = ({ body }) => bodies.push(body) && html('<h1>Router login</h1>', 401);
        app.simulator.power.restart(0);
        await pass(5000);
        expect(app.connection().live.link.getState()).toMatchObject({
            phase: 'offline',
            problem: { fault: 'notAStation' },
        });
        expect(bodies.join('')).toBe('');

        app.standIn.answer = answer;
        await pass(5000);
        expect(app.connection().live.link.getState().phase).toBe('online');
    });
});
