import { groupBy, memoize } from 'es-toolkit';
import fc from 'fast-check';
import { afterEach, beforeEach, describe, expect, it, vi } from 'vitest';
import { widgetFace } from '@/glance/widgetFace';
import { inboundFrames } from '../../dev/recordings';
import { json, plain } from '../../dev/stations/standIn';
import { pass, resetClock } from '../support/fakeClock';
import { openApp } from '../support/openApp';
import { NETWORK_KINDS } from '../support/standIns';
import { NO_TIMEOUT, runs } from './budget';
import { flawsIn } from './flaws';
import { dice, fieldsOf, mutateReply, mutateText } from './mutations';
import { takeStep, takeTour, TOUR } from './tour';

const [BURSTS, FRAMES_PER_BURST] = [8, 25];
const REPLIES_PER_ROUTE = { GET: 8, other: 2 };

// A listener that throws is caught and logged, which must not hide it from these tests.
beforeEach(() => void vi.spyOn(console, 'error').mockImplementation(() => undefined));
afterEach(() => void vi.restoreAllMocks());

function fuzz(numRuns, play) {
    const property = fc.asyncProperty(dice, play).beforeEach(() => {
        resetClock();
        console.error.mockClear();
    });
    return fc.assert(property, runs(numRuns));
}

async function expectSound(app, ...results) {
    const { live, ...connection } = app.connection();
    const { alerts, glance } = app.services;
    const signals = [...(live.radios.getState()?.keys() ?? [])].map(live.signals.getState().trail);
    const widgets = glance.summaries.splice(0).map((summary) => widgetFace(summary, Date.now()));
    expect(flawsIn({ live, connection, signals, alerts, glance, widgets, results })).toEqual([]);
    expect(console.error.mock.calls).toEqual([]);
}

/** What it saved opens again, and a real emergency still gets through. */
async function expectToCarryOn(app) {
    const again = await app.relaunch();
    await pass(2000);
    app.simulator.emergencies.raise(3_000_001);
    await pass(300);
    expect([app.runtime.storageProblem.getState(), again.runtime.storageProblem.getState()]).toEqual([null, null]);
    expect(again.services.alerts.notified.map(({ issi }) => issi)).toContain(3_000_001);
    await expectSound(again);
}

/** The frames of a tour, and FlowStation's recorded ones, by type. Emergency log lines count as a type. */
const framesOf = memoize(async (kind) => {
    const app = await openApp(kind);
    const { network } = app.services;
    const texts = kind === 'flowstation' ? inboundFrames.map(({ frame }) => JSON.stringify(frame)) : [];
    const listen = () => app.standIn.upgrade(network.sockets.at(-1))({ send: (text) => texts.push(text), drop() {} });
    listen();
    app.simulator.instruments.streamRf(true);
    await pass(1000);
    app.simulator.instruments.streamRf(false);
    await takeTour(app, (name) => name === 'clearEmergency' && listen());
    return Object.values(groupBy(texts, (text) => JSON.parse(text).type + text.includes('"msg":"EMERGENCY')));
});

it('an emergency of which only the ISSI can be read still alerts', async () => {
    const app = await openApp('token');
    app.standIn.publish('emergency', { issi: 2620001 });
    await pass();
    expect(app.services.alerts.notified).toMatchObject([{ issi: 2620001 }]);
});

it('a logged emergency from an impossible ISSI does not spoil the record', async () => {
    const app = await openApp('flowstation');
    app.standIn.journal.write('INFO', `EMERGENCY: ISSI ${'9'.repeat(20)} cleared (timeout)`);
    app.connection().driver.link.retryNow();
    await pass();
    await expectToCarryOn(app);
});

it('a setting too large for a number is an unreadable reply', async () => {
    const app = await openApp('flowstation');
    app.standIn.route('GET /api/wx', () => plain('{"enabled":true,"service_issi":1e400}'));
    expect((await takeStep(app, 'readIntegrations')).error.fault).toBe('badReply');
});

describe.each(NETWORK_KINDS)('a %s station that sends nonsense', (kind) => {
    it(
        'in its frames breaks nothing',
        async () => {
            const types = await framesOf(kind);
            expect(types.length).toBeGreaterThanOrEqual(12);
            const weighted = types.flatMap((samples) => fieldsOf(samples[0]).map(() => samples));

            await fuzz(8, async (roll) => {
                const app = await openApp(kind);
                app.connection().monitor.scope.watch();
                for (let round = 0; round < BURSTS; round++) {
                    for (let sent = 0; sent < FRAMES_PER_BURST; sent++) {
                        const samples = weighted[roll() % weighted.length];
                        app.standIn.audience.sendText(mutateText(samples[roll() % samples.length], roll));
                    }
                    await pass(300);
                    await expectSound(app);
                }
                await expectSound(app, await takeStep(app, 'followCall'), await takeStep(app, 'exportFiles'));
                await expectToCarryOn(app);
            });
        },
        NO_TIMEOUT,
    );

    it('as its whitelist is not sent back the part that could be read', async () => {
        const app = await openApp(kind);
        const reply = json({ entries: ['2620009'], issi_whitelist: ['2620009'], enforced: true });
        app.standIn.route(kind === 'token' ? 'GET /whitelist' : 'GET /api/whitelist', () => reply);
        expect((await takeStep(app, 'addToWhitelist')).error.fault).toBe('badReply');
    });

    it(
        'on any of its routes gives a clear error or a sound value',
        () =>
            fuzz(1, async (roll) => {
                const app = await openApp(kind);
                const { answer } = app.standIn;
                const spoilt = new Map();
                let isArmed = false;

                // One reply per try, so that a step also gets as far as its later requests.
                app.standIn.answer = async (request) => {
                    const route = `${request.method} ${request.path.replace(/\d+/g, '')}`;
                    const count = spoilt.get(route) ?? 0;
                    if (!isArmed || count >= (REPLIES_PER_ROUTE[request.method] ?? REPLIES_PER_ROUTE.other)) {
                        return answer(request);
                    }
                    isArmed = false;
                    spoilt.set(route, count + 1);
                    return mutateReply(await answer(request), roll);
                };

                for (const name of Object.keys(TOUR)) {
                    do {
                        isArmed = true;
                        expect(flawsIn(await takeStep(app, name), name)).toEqual([]);
                    } while (!isArmed);
                }
                isArmed = false;
                expect(spoilt.size).toBeGreaterThanOrEqual(45);
                await expectSound(app);
                await expectToCarryOn(app);
            }),
        NO_TIMEOUT,
    );
});
