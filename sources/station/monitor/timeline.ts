import { noop } from 'es-toolkit';
import type { StationCore } from '@/station/core';
import { isOnline, onOnline } from '@/station/model/link';
import { keepValue } from '@/storage/keptValue';
import type { Monitor } from '.';
import { findChanges } from './changes';
import { LAST_LOOK, TIMELINE, type LastLook } from './timelineRecords';

const MAX_ENTRIES = 300;
/** If the app is killed, its gap is dated at most this much too early. */
const SAVE_EVERY_MS = 60_000;

/** Notes what the app sees change, and the times when it sees nothing. */
export function keepTimeline({ driver, live, records, lifetime }: StationCore): Pick<Monitor, 'timeline' | 'clear'> {
    const folder = records.folder('monitor');
    const timeline = keepValue(folder, 'timeline', TIMELINE, []);
    let last: LastLook | null = null;
    const loaded = folder.read('lastLook', LAST_LOOK).then((stored) => (last = stored), noop);

    function remember(change: Partial<LastLook>): void {
        if (!last) return;
        last = { ...last, ...change };
        folder.write('lastLook', LAST_LOOK, last).catch(noop);
    }

    function observe(isFirst: boolean): void {
        const observation = { at: Date.now(), status: live.status.getState(), isFirst };
        void loaded.then(() => {
            const { entries, look } = findChanges(last, observation);
            last = look;
            if (entries.length === 0) return;
            timeline.update((earlier) => [...entries, ...earlier].slice(0, MAX_ENTRIES)).then(() => remember({}), noop);
        });
    }

    onOnline(driver.link, () => observe(true));
    driver.events.on('status', () => observe(false));
    live.link.subscribe(({ phase, problem, lastUpdateAt }, before) => {
        if (before.phase !== 'online' || phase === 'online') return;
        const at = (problem && lastUpdateAt) ?? Date.now();
        void loaded.then(() => remember({ at, linkWasLost: problem !== null }));
    });

    const timer = setInterval(() => isOnline(driver.link) && remember({ at: Date.now() }), SAVE_EVERY_MS);
    lifetime.addEventListener('abort', () => clearInterval(timer));

    return { timeline, clear: () => timeline.update(() => []) };
}
