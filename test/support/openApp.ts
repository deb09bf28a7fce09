import { createRuntime } from '@/runtime';
import { createFakeServices } from '../fakes/services';
import { pass } from './fakeClock';
import { placeStandIn } from './standIns';

/** Starts the app, without screens, on the given fakes. */
export async function launch(overrides = {}) {
    const services = createFakeServices(overrides);
    let isKilled = false;
    const untilKilled = (store) => ({
        ...store,
        set: async (key, value) => (isKilled ? undefined : store.set(key, value)),
        remove: async (key) => (isKilled ? undefined : store.remove(key)),
    });
    const runtime = createRuntime({
        ...services,
        storage: untilKilled(services.storage),
        secrets: untilKilled(services.secrets),
    });
    await pass();

    /** Ends this launch with no chance to save anything. */
    function kill() {
        isKilled = true;
        services.inForeground.setState(false);
    }

    function relaunch() {
        kill();
        return launch({ network: services.network, storage: services.storage, secrets: services.secrets });
    }

    return { runtime, services, kill, relaunch, connection: () => runtime.current.getState() };
}

/** The app with one saved station, open and online. */
export async function openApp(kind, options = {}, overrides = {}) {
    const app = await launch(overrides);
    const { standIn, access } = placeStandIn(app.services.network, kind, options);
    await app.runtime.switchboard.saveAndOpen({ name: 'Hilltop', kind, access });
    await pass();
    return { ...app, kind, standIn, access, simulator: standIn.simulator };
}
