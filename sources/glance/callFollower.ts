import { isEqual, noop } from 'es-toolkit';
import { createStore } from 'zustand/vanilla';
import { forEachConnection, type StationHost } from '@/station/host';
import type { Instant } from '@/station/model/identity';
import type { Readable } from '@/storage/readable';
import { createSerialQueue } from '@/storage/serialQueue';
import { callFace, type CallFace } from './callFace';
import type { CallActivity } from './services';

const LONGEST_MS = 4 * 3_600_000;

export interface CallFollower {
    /** The id of the followed call. */
    followed: Readable<string | null>;
    /** Takes the place of any other followed call. Gives false when the system does not allow it. */
    follow(callId: string): Promise<boolean>;
    stop(): Promise<void>;
    /** Settles once the activity agrees with what the station last said. */
    sync(): Promise<void>;
}

export function createCallFollower(host: StationHost, activity: CallActivity): CallFollower {
    const followed = createStore<string | null>(() => null);
    const inTurn = createSerialQueue();
    let shown: CallFace | null = null;
    let deadline: ReturnType<typeof setTimeout> | undefined;

    function faceOf(callId: string | null, endsAt: Instant): CallFace | null {
        const connection = host.current.getState();
        const call = callId && connection?.live.calls.getState().get(callId);
        return connection && call && Date.now() < endsAt ? callFace(connection, call, endsAt) : null;
    }

    async function end(): Promise<void> {
        clearTimeout(deadline);
        shown = null;
        followed.setState(null);
        await activity.end().catch(noop);
    }

    async function begin(callId: string): Promise<boolean> {
        await end();
        const face = faceOf(callId, Date.now() + LONGEST_MS);
        // A call that ended under the operator's finger is no refusal.
        if (!face) return true;
        if (!(await activity.start(face))) return false;
        shown = face;
        followed.setState(callId);
        deadline = setTimeout(stop, LONGEST_MS);
        return true;
    }

    async function update(): Promise<void> {
        if (!shown) return;
        const face = faceOf(followed.getState(), shown.endsAt);
        if (!face) return end();
        if (isEqual(face, shown)) return;
        shown = face;
        await activity.update(face).catch(end);
    }

    const stop = (): Promise<void> => inTurn(end);
    const sync = (): Promise<void> => inTurn(update);

    forEachConnection(host, ({ live, names, callsigns, lifetime }) => {
        for (const store of [live.calls, live.link, live.talkgroupNames, names, callsigns]) store.subscribe(sync);
        lifetime.addEventListener('abort', stop);
    });
    void stop();

    return { followed, follow: (callId) => inTurn(() => begin(callId)), stop, sync };
}
