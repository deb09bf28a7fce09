import type { Connection } from '@/station/connection';
import { onOnline } from '@/station/model/link';
import type { Readable } from '@/storage/readable';

/**
 * Phones pause timers in the background, where an open link would go stale unseen. So the link is open only in the
 * foreground, or while something that keeps the app running holds it. Gives the function that takes such a hold.
 */
export function keepLink(current: Readable<Connection | null>, inForeground: Readable<boolean>): () => () => void {
    const holds = new Set<symbol>();

    function apply(): void {
        const link = current.getState()?.driver.link;
        if (inForeground.getState() || holds.size > 0) link?.open();
        else link?.close();
    }

    // After the other subscribers, so that none of them misses the first snapshot.
    const applySoon = (): void => void Promise.resolve().then(apply);
    current.subscribe((connection) => {
        applySoon();
        // Others reconnect it too, as when a new login comes into force.
        if (connection) onOnline(connection.driver.link, applySoon);
    });
    inForeground.subscribe(apply);

    return () => {
        const hold = Symbol();
        holds.add(hold);
        apply();
        return () => holds.delete(hold) && apply();
    };
}
