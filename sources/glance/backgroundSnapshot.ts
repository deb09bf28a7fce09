import type { Connection } from '@/station/connection';
import type { StationHost } from '@/station/host';

/** Settles when the link's current attempt has brought a snapshot or failed. The link bounds how long that takes. */
function attemptEnded({ live, lifetime }: Connection): Promise<void> {
    return new Promise((resolve) => {
        function check(): void {
            const { phase, retryAt } = live.link.getState();
            if (phase !== 'online' && phase !== 'rejected' && retryAt === null && !lifetime.aborted) return;
            unsubscribe();
            resolve();
        }
        const unsubscribe = live.link.subscribe(check);
        check();
    });
}

export interface GlanceHost extends StationHost {
    /** Whether the station turned the sign-in down when it was last open, in this launch or an earlier one. */
    wasRejected(stationId: string): boolean;
}

/** Each launch would send a refused password again, and five of those lock the operator out. */
async function risksLockout(host: GlanceHost, { stationId, keyring }: Connection): Promise<boolean> {
    if (keyring?.current().credentials.method !== 'login' || !host.wasRejected(stationId)) return false;
    return (await keyring.readPending()) === null;
}

/** Connects once, lets `report` deal with whatever was found, and closes. It never retries. */
export async function takeSnapshot(host: GlanceHost, report: () => Promise<unknown>): Promise<void> {
    await host.resumed;
    const connection = host.current.getState();
    if (!connection || connection.isDemo || (await risksLockout(host, connection))) return;

    const release = host.holdLink();
    await attemptEnded(connection).then(report).finally(release);
}
