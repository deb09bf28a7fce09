import type { Alerts } from '@/alerts';
import type { StationHost } from '@/station/host';
import { takeSnapshot, type GlanceHost } from './backgroundSnapshot';
import { createCallFollower, type CallFollower } from './callFollower';
import { createMirror } from './mirror';
import type { GlanceServices } from './services';
import { startWatcher, type Watcher } from './watcher';
import { keepWatchPreferences, type WatchPreferences } from './watchPreferences';
import { keepWidgets } from './widgetKeeper';

/** The station outside the app's own screens: widgets, the followed call, and watching with the screen off. */
export interface Glance {
    follower: CallFollower;
    preferences: WatchPreferences;
    /** Null where the app cannot run with the screen off. */
    watcher: Watcher | null;
}

function keepScreenAwake(
    { current, inForeground }: StationHost,
    services: GlanceServices,
    preferences: WatchPreferences,
): void {
    const setAwake = createMirror<boolean>((isAwake) => services.keepScreenAwake(isAwake));
    const apply = (): Promise<void> =>
        setAwake(preferences.getState().screenAwake && inForeground.getState() && current.getState() !== null);
    for (const store of [preferences, inForeground, current]) store.subscribe(apply);
}

function scheduleSnapshots({ current, resumed }: StationHost, { backgroundTask }: GlanceServices): void {
    const setScheduled = createMirror<boolean>((isScheduled) => backgroundTask.setScheduled(isScheduled));
    const apply = (): Promise<void> => setScheduled(current.getState()?.isDemo === false);
    current.subscribe(apply);
    void resumed.then(apply);
}

export function startGlance(host: GlanceHost, services: GlanceServices, alerts: Alerts): Glance {
    const preferences = keepWatchPreferences(host.preferences);
    const refreshWidgets = keepWidgets(host, services.widgets);
    const follower = createCallFollower(host, services.callActivity);
    const watcher = services.watchService && startWatcher(host, services.watchService, preferences);
    keepScreenAwake(host, services, preferences);

    // The system may suspend the app the moment that the task returns, so everything is waited for.
    services.backgroundTask.define(async () => {
        await takeSnapshot(host, () => alerts.settled());
        await Promise.all([refreshWidgets(), follower.sync(), watcher?.warnIfStopped()]);
    });
    scheduleSnapshots(host, services);

    return { follower, preferences, watcher };
}
