import { KIND_NAMES, NETWORK_KINDS, type KindName } from '@/station/drivers';
import type { Access, Address, SignInMethod } from '@/station/model/access';
import type { Snapshot } from '@/station/model/events';
import type { Network } from '@/station/model/network';
import { StationError } from '@/station/model/stationError';
import { createMemoryStore } from '@/storage/memoryStore';
import { openRecords } from '@/storage/records';

export interface FoundStation {
    kind: KindName;
    signIn: SignInMethod;
}

/** Finds out what stands at an address, without sending it any secret. */
export async function findStation(address: Address, network: Network, signal: AbortSignal): Promise<FoundStation> {
    for (const kind of KIND_NAMES) {
        const signIn = await NETWORK_KINDS[kind].recognise(address, network, signal);
        if (signIn) return { kind, signIn };
    }
    throw new StationError('notAStation');
}

/** Signs in, takes one snapshot and closes. Rejects with the link's first problem, so a password is sent once. */
export async function connectOnce(
    kind: KindName,
    access: Access,
    network: Network,
    signal: AbortSignal,
): Promise<Snapshot> {
    if (signal.aborted) throw new StationError('offline');
    const visit = new AbortController();
    const leave = (): void => visit.abort();
    signal.addEventListener('abort', leave);

    const { link, events } = NETWORK_KINDS[kind].createDriver({
        access: () => access,
        network,
        records: openRecords(createMemoryStore()),
        lifetime: visit.signal,
    });
    try {
        return await new Promise<Snapshot>((resolve, reject) => {
            events.on('snapshot', ({ snapshot }) => resolve(snapshot));
            link.status.subscribe(({ phase, problem }) => {
                if (phase === 'offline' || phase === 'rejected') reject(problem ?? new StationError('offline'));
            });
            link.open();
        });
    } finally {
        signal.removeEventListener('abort', leave);
        leave();
    }
}
