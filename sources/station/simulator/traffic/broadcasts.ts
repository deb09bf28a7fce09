import { StationError } from '@/station/model/stationError';
import { canCancel, type Broadcast, type NewBroadcast } from '@/station/model/traffic';
import type { Cell } from '../cell';

/** One to a talkgroup waits in a queue and goes once. One with repeats takes turns on a carousel. */
export interface SimulatedBroadcasts {
    list(): Broadcast[];
    add(order: NewBroadcast): void;
    cancel(id: string): void;
}

const QUEUE_WAIT_MS = 15_000;
const AIR_TIME_MS = 3000;
const CAROUSEL_TURN_MS = 98_000;
const KEPT_FINISHED = 20;

export function simulateBroadcasts({ log, power, timers }: Cell): SimulatedBroadcasts {
    const entries = new Map<string, Broadcast>();
    const list = (): Broadcast[] => [...entries.values()];
    let count = 0;
    /** The carousel's ids, with the next to go first. */
    let rotation: string[] = [];
    let isTurning = false;

    function advance(id: string, from: Broadcast['state'], state: Broadcast['state']): void {
        const entry = entries.get(id);
        if (entry?.state === from) entries.set(id, { ...entry, state });
    }

    function turn(): void {
        const entry = entries.get(rotation.shift() ?? '');
        isTurning = entry !== undefined;
        if (!entry?.repeats) return;
        const repeats = { ...entry.repeats, sent: entry.repeats.sent + 1 };
        const isDone = repeats.sent === repeats.total;
        entries.set(entry.id, { ...entry, repeats, state: isDone ? 'done' : 'sending' });
        if (!isDone) rotation.push(entry.id);
        log('info', 'SDS', `LiveSds broadcast id=${entry.id} sent=${repeats.sent}/${repeats.total ?? '∞'}`);
        timers.after(CAROUSEL_TURN_MS, turn);
    }

    function add(order: NewBroadcast): void {
        const finished = list().filter(({ state }) => state === 'done' || state === 'cancelled');
        for (const { id } of finished.slice(0, -KEPT_FINISHED)) entries.delete(id);

        const id = String(++count);
        const entry = { id, text: order.text, state: 'pending', createdAt: Date.now() } as const;
        if ('talkgroup' in order) {
            entries.set(id, { ...entry, talkgroup: order.talkgroup, repeats: null });
            timers.after(QUEUE_WAIT_MS, () => advance(id, 'pending', 'sending'));
            timers.after(QUEUE_WAIT_MS + AIR_TIME_MS, () => advance(id, 'sending', 'done'));
        } else {
            entries.set(id, { ...entry, talkgroup: null, repeats: { sent: 0, total: order.repeats } });
            rotation.push(id);
            if (!isTurning) turn();
        }
    }

    power.on('halt', () => {
        entries.clear();
        count = 0;
        rotation = [];
        isTurning = false;
    });

    return {
        list,
        add,
        cancel(id) {
            const entry = entries.get(id);
            if (!entry || !canCancel(entry)) throw new StationError('refused', 'That broadcast is no longer waiting');
            advance(id, entry.state, 'cancelled');
            rotation = rotation.filter((other) => other !== id);
        },
    };
}
