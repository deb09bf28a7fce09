import { cloneDeep, isEqual, mapValues, memoize, pickBy } from 'es-toolkit';
import { describe, expect, it } from 'vitest';
import { STAND_IN_LOGIN, STAND_IN_TOKEN } from '../../dev/logins';
import { createMemoryNetwork } from '../fakes/memoryNetwork';
import sample from '../samples/storage-version-1.json';
import { pass, resetClock } from '../support/fakeClock';
import { openApp } from '../support/openApp';
import { NETWORK_KINDS, placeStandIn } from '../support/standIns';
import { belongingsOf, imageOf, launchFrom, storesFrom } from './phone';
import { failuresOf, takeStep, takeTour, TYPED_SECRETS } from './tour';

const EMPTY = { storage: {}, secrets: {} };
const LOGINS = { ...STAND_IN_LOGIN, token: STAND_IN_TOKEN, newPassword: TYPED_SECRETS.password };
const FIRST_FORMATS = mapValues(sample, (records) =>
    mapValues(records, (record) => JSON.stringify(record).replace(/<(\w+)>/g, (_, name) => LOGINS[name])),
);

const differences = (a, b) => Object.keys({ ...a, ...b }).filter((key) => !isEqual(a[key], b[key]));
const isBetween = (found, before, after) =>
    isEqual(found, before) ||
    isEqual(found, after) ||
    // A config that replaces an identical one can leave both.
    (Array.isArray(found) && isEqual(found, [after?.[0], ...(before ?? [])]));
const formatOf = (key) => key.replace(/(id|kept)-\d+|-?\d+/g, '#');

/** Takes a tour, with an image of the phone after each write, and what the operator had before and after that step. */
const recordTour = memoize(async (kind) => {
    const image = cloneDeep(EMPTY);
    const cuts = [];
    let [app, before] = [null, null];
    const cut = () => cuts.push({ image: cloneDeep(image), before, config: app?.simulator.config.text });
    const stores = mapValues(storesFrom(EMPTY), (store, name) => ({
        ...store,
        set: (key, text) => store.set(key, text).then(() => cut((image[name][key] = text))),
        remove: (key) => store.remove(key).then(() => cut(delete image[name][key])),
    }));
    async function endStep() {
        before = await belongingsOf(app);
        for (const each of cuts) each.after ??= before;
    }

    app = await openApp(kind, {}, stores);
    await endStep();
    expect(failuresOf(await takeTour(app, endStep))).toEqual({});
    await app.runtime.switchboard.delete(app.connection().stationId);
    await endStep();
    return cuts;
});

/** The sample's FlowStation, in reach. */
async function launchOnline(image) {
    const network = createMemoryNetwork();
    const { standIn, access } = placeStandIn(network, 'flowstation');
    return { ...(await launchFrom(image, { network })), kind: 'flowstation', access, simulator: standIn.simulator };
}

describe.each(NETWORK_KINDS)('a tour of a %s station', (kind) => {
    it('can be cut off between any two writes', async () => {
        const cuts = await recordTour(kind);
        const fresh = await belongingsOf(await launchFrom(EMPTY));
        expect(cuts.length).toBeGreaterThan(60);

        for (const [count, { image, before, after, config }] of cuts.entries()) {
            resetClock();
            const app = await launchFrom(image);
            const found = await belongingsOf(app);
            const torn = Object.keys({ ...found, ...after }).filter(
                (key) => !isBetween(found[key], (before ?? fresh)[key], after[key]),
            );
            expect([count, torn, app.runtime.storageProblem.getState()]).toEqual([count, [], null]);

            const { storage, secrets } = await imageOf(app);
            const leftBehind = Object.keys({ ...storage, ...secrets }).filter((key) => !key.startsWith('preferences/'));
            if (!app.connection()) expect([count, leftBehind]).toEqual([count, []]);
            else if (kind === 'flowstation' && config?.includes(TYPED_SECRETS.password)) {
                expect(JSON.stringify(secrets), `the way back in, after ${count}`).toContain(TYPED_SECRETS.password);
            }
        }
    });

    it('on a full disk says so, still alerts, and changes no config that it could not copy', async () => {
        const { storage } = storesFrom(EMPTY);
        let isFull = false;
        const set = async (key, text) => (isFull ? Promise.reject(new Error('SQLITE_FULL')) : storage.set(key, text));
        const app = await openApp(kind, {}, { storage: { ...storage, set } });
        const { text } = app.simulator.config;

        isFull = true;
        const failures = failuresOf(await takeTour(app));
        expect(new Set(Object.values(failures))).toEqual(new Set(['notSaved']));
        expect(failures).toMatchObject({ nameRadio: 'notSaved', saveProfile: 'notSaved', chooseTheme: 'notSaved' });
        expect([failures.kick, failures.clearEmergency, failures.restart]).toEqual([undefined, undefined, undefined]);
        expect(app.runtime.storageProblem.getState().fault).toBe('notSaved');
        expect(app.services.alerts.notified.map(({ issi }) => issi)).toEqual([2620003, 2620004]);
        expect(app.simulator.config.text).toBe(text);

        isFull = false;
        await pass(61_000);
        const had = await belongingsOf(app);
        expect(await belongingsOf(await launchFrom(await imageOf(app)))).toEqual(had);
    });

    it('writes no kind of record that the sample lacks', async () => {
        const keysOf = ({ storage, secrets }) => Object.keys({ ...storage, ...secrets }).map(formatOf);
        const written = new Set((await recordTour(kind)).flatMap(({ image }) => keysOf(image)));
        expect([...written].filter((format) => !keysOf(FIRST_FORMATS).includes(format))).toEqual([]);
    });
});

describe('a phone with the first storage formats', () => {
    const { 'preferences/demoOpen': demoOpen, ...storage } = FIRST_FORMATS.storage;
    const image = { ...FIRST_FORMATS, storage };

    it('opens with everything on it', async () => {
        const app = await launchFrom(FIRST_FORMATS);
        expect([demoOpen, app.connection().isDemo]).toEqual([expect.any(String), true]);
        await app.runtime.switchboard.leaveDemo();
        await pass(300);

        expect(await belongingsOf(app)).toMatchObject({
            theme: 'dark',
            notices: { messages: true },
            watching: true,
            station: 'Hilltop',
            signIn: 'login',
            names: { 2620001: 'Mast crew' },
            starred: [2620001],
            emergencies: [2620003, 2620004],
            texts: ['At the mast', 'Report in'],
            reports: ['position'],
            heard: expect.arrayContaining([2620001]),
            profiles: ['Field'],
            history: ['apply'],
        });
        expect((await app.connection().keyring.readPending()).credentials.password).toBe(TYPED_SECRETS.password);
        expect(app.connection().callsigns.getState().size).toBeGreaterThan(0);
        expect(app.services.glance.summaries.at(-1).reading).not.toBeNull();

        const valley = [...app.runtime.stations.getState().values()].find(({ name }) => name === 'Valley');
        expect((await app.runtime.stations.accessTo(valley)).credentials.method).toBe('token');
        expect(app.runtime.storageProblem.getState()).toBeNull();
    });

    it('takes a tour that finds none of its records damaged', async () => {
        const app = await launchOnline(image);
        await app.connection().configs.profiles.remove(app.connection().configs.profiles.entries.getState()[0].id);
        expect(failuresOf(await takeTour(app))).toEqual({});
        expect(app.runtime.storageProblem.getState()).toBeNull();
    });

    it('loses at most one thing to any damaged record, says so, and keeps that record', async () => {
        const whole = await belongingsOf(await launchFrom(image));
        for (const [store, key] of Object.entries(image).flatMap(([name, all]) =>
            Object.keys(all).map((each) => [name, each]),
        )) {
            resetClock();
            const damaged = image[store][key].slice(0, -2);
            const spoilt = { ...image, [store]: { ...image[store], [key]: damaged } };
            const app = await launchFrom(spoilt);
            const lost = differences(await belongingsOf(app), whole);

            const isOnlyAListing = /^stations\/|\/index$/.test(key);
            expect(lost.length, `${key} lost ${lost}`).toBeLessThanOrEqual(isOnlyAListing ? 0 : 1);
            if (lost.length > 0) expect(app.runtime.storageProblem.getState(), key).not.toBeNull();

            const online = await launchOnline(spoilt);
            for (const name of ['liftWhitelist', 'readIntegrations']) await takeStep(online, name);
            expect(Object.values((await imageOf(online))[store]), key).toContain(damaged);
        }
    });

    it.each([
        ['every record', /./, /./],
        ['every record but the station’s own', /^(?!stations\/|preferences\/lastStation)/, /pending$/],
    ])('leaves %s from a newer version untouched', async (_name, ...patterns) => {
        const [storage, secrets] = [image.storage, image.secrets].map((records, index) =>
            mapValues(
                pickBy(records, (_text, key) => patterns[index].test(key)),
                () => '{"version":99,"data":{"shape":"unknown"}}',
            ),
        );
        const app = await launchOnline({
            storage: { ...image.storage, ...storage },
            secrets: { ...image.secrets, ...secrets },
        });
        if (app.connection()) {
            expect(new Set(Object.values(failuresOf(await takeTour(app))))).toEqual(new Set(['newer']));
            expect(app.services.alerts.notified).toHaveLength(2);
        }
        expect(app.runtime.storageProblem.getState().fault).toBe('newer');
        expect(await imageOf(app)).toMatchObject({ storage, secrets });
    });
});
