import { vi } from 'vitest';
import { pass } from './fakeClock';
import { openApp } from './openApp';

/** Adds to a launched app what tests of emergencies look at and do. */
function watching(app) {
    const incidents = () => app.connection().incidents;
    const attention = () => incidents().attention.getState();
    const history = () => incidents().history.getState();
    return {
        ...app,
        incidents,
        attention,
        history,
        phone: app.services.alerts,
        notified: app.services.alerts.notified,
        relaunch: async () => watching(await app.relaunch()),
        /** Runs the steps while the app is in the background with its link closed. */
        async whileAway(steps = () => undefined) {
            app.services.inForeground.setState(false);
            await steps();
            app.services.inForeground.setState(true);
            await pass();
        },
    };
}

export async function openWatch(kind, options = {}, overrides = {}) {
    const app = watching(await openApp(kind, options, overrides));
    const { emergencies } = app.simulator;
    return {
        ...app,
        async raise(issi, thenMs = 0) {
            emergencies.raise(issi);
            await pass(thenMs);
        },
        async end(issi, reason, thenMs = 0) {
            emergencies.end(issi, reason);
            await pass(thenMs);
        },
    };
}

/** Sets the wall clock and leaves the monotonic one alone. */
export const jumpClock = (ms) => vi.setSystemTime(Date.now() + ms);
