import { mapValues } from 'es-toolkit';
import { createMemoryStore } from '@/storage/memoryStore';
import { pass } from '../support/fakeClock';
import { launch } from '../support/openApp';

async function contentsOf(store) {
    const keys = [...(await store.keys())].sort();
    return Object.fromEntries(await Promise.all(keys.map(async (key) => [key, await store.get(key)])));
}

/** Everything that is on the phone, as `{ storage, secrets }` with a text per key. */
export async function imageOf({ services: { storage, secrets } }) {
    return { storage: await contentsOf(storage), secrets: await contentsOf(secrets) };
}

export function storesFrom(image) {
    return mapValues(image, (contents) => {
        const store = createMemoryStore();
        Object.entries(contents).forEach(([key, text]) => store.set(key, text));
        return store;
    });
}

/** Starts the app on that image, with no station in reach unless a network is given. */
export async function launchFrom(image, overrides = {}) {
    const app = await launch({ ...storesFrom(image), ...overrides });
    await pass(300);
    return app;
}

/** What the operator would miss. Every config is opened, since being listed is not enough. */
export async function belongingsOf({ runtime, connection }) {
    const settings = {
        theme: runtime.appearance.getState(),
        notices: runtime.alerts.wanted.getState(),
        watching: runtime.glance.preferences.getState().keepWatching,
    };
    if (!connection()) return settings;

    const { keyring, names, incidents, traffic, configs } = connection();
    const entriesOf = (archive, field) => archive.current().chunks.flatMap((chunk) => chunk.map((each) => each[field]));
    const configsOn = ({ entries, open }) =>
        Promise.all(
            entries.getState().map(({ id, label }) =>
                open(id).then(
                    () => label,
                    () => 'unreadable',
                ),
            ),
        );
    return {
        ...settings,
        station: runtime.stationName.getState(),
        signIn: keyring.current().credentials.method,
        names: names.getState().radios,
        starred: runtime.alerts.watchListOf(connection()).getState(),
        emergencies: [...incidents.attention.getState(), ...incidents.history.getState()]
            .map(({ issi }) => issi)
            .sort(),
        texts: entriesOf(traffic.texts, 'text'),
        reports: entriesOf(traffic.reports, 'content'),
        heard: entriesOf(traffic.heard, 'issi'),
        profiles: await configsOn(configs.profiles),
        history: await configsOn(configs.history),
    };
}
