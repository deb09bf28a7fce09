import { noop } from 'es-toolkit';
import { z } from 'zod';
import { createStore } from 'zustand/vanilla';
import { forEachConnection, type StationHost } from '@/station/host';
import type { LinkStatus } from '@/station/model/link';
import { keepValue } from '@/storage/keptValue';
import type { Readable } from '@/storage/readable';
import { words } from '@/text';
import { formatMoment, joinParts } from '@/text/format';
import { createMirror } from './mirror';
import type { WatchNotice, WatchService } from './services';
import type { WatchPreferences } from './watchPreferences';

/** `idle` has no station to watch. `stopped` is wanted, but the system has ended or refused the service. */
export type WatchState = 'off' | 'idle' | 'watching' | 'noWifi' | 'rejected' | 'stopped';

export interface Watcher {
    state: Readable<WatchState>;
    /** For background work: tells the operator, once, if watching did not survive a restart of the app or phone. */
    warnIfStopped(): Promise<void>;
}

const labels = words.glance.watching;

function describeLink({ phase, problem, lastUpdateAt }: LinkStatus): string {
    if (phase === 'online') return labels.online;
    if (!problem) return labels.connecting;
    return joinParts(labels.offline, lastUpdateAt !== null && labels.lastUpdate(formatMoment(lastUpdateAt)));
}

/** Holds the link open behind the foreground service. The service runs through a pause, so that it can resume. */
export function startWatcher(host: StationHost, service: WatchService, preferences: WatchPreferences): Watcher {
    const { current, inForeground, stationName } = host;
    const state = createStore<WatchState>(() => 'off');
    const wasRunning = keepValue(host.preferences, 'wasWatching', { version: 1, schema: z.boolean() }, false);
    const noteRunning = (isNow: boolean): Promise<void> => wasRunning.update(() => isNow).catch(noop);
    let isRunning = false;
    let wasRefused = false;
    let releaseLink: (() => void) | null = null;

    const warn = createMirror<WatchNotice | null>((notice) => service.warn(notice));
    const run = createMirror<WatchNotice | null>(async (notice) => {
        await (notice ? service.run(notice).catch(() => applyAfter({ refused: true })) : service.stop());
    });

    function decide(): WatchState {
        const { keepWatching, wifiOnly } = preferences.getState();
        const connection = current.getState();
        if (!keepWatching) return 'off';
        if (!connection || connection.isDemo) return 'idle';
        if (wasRefused || !(isRunning || inForeground.getState())) return 'stopped';
        if (connection.live.link.getState().phase === 'rejected') return 'rejected';
        return wifiOnly && !service.isOnWifi.getState() ? 'noWifi' : 'watching';
    }

    function noticeOf(now: WatchState): WatchNotice {
        const station = stationName.getState() ?? '';
        const link = current.getState()?.live.link.getState();
        if (now === 'watching' && link) return { title: labels.notice(station), body: describeLink(link) };
        return { title: labels.notWatching(station), body: labels.states[now] };
    }

    function apply(): void {
        const now = decide();
        const isPaused = now === 'noWifi' || now === 'rejected';
        const shouldRun = isPaused || now === 'watching';
        if (shouldRun !== isRunning) void noteRunning(shouldRun);
        isRunning = shouldRun;
        void run(shouldRun ? noticeOf(now) : null);
        // In the foreground the link is open anyway. A warning that watching has stopped stays until then.
        if (inForeground.getState() || now === 'watching') void warn(null);
        else if (isPaused || wasRefused) void warn(noticeOf(now));
        state.setState(now);
    }

    function applyAfter({ refused }: { refused: boolean }): void {
        wasRefused = refused;
        apply();
    }

    state.subscribe((now) => {
        releaseLink?.();
        releaseLink = now === 'watching' ? host.holdLink() : null;
    });
    for (const store of [current, service.isOnWifi]) store.subscribe(apply);
    forEachConnection(host, ({ live }) => live.link.subscribe(apply));
    preferences.subscribe(() => applyAfter({ refused: false }));
    inForeground.subscribe((isBack) => applyAfter({ refused: wasRefused && !isBack }));
    service.onStopPressed(async () => {
        await preferences.choose({ keepWatching: false }).catch(noop);
        await warn(null);
    });

    return {
        state,
        async warnIfStopped() {
            await Promise.all([preferences.ready, wasRunning.ready]);
            if (state.getState() !== 'stopped' || !wasRunning.getState()) return;
            await warn(noticeOf('stopped'));
            await noteRunning(false);
        },
    };
}
