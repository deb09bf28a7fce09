import { differenceWith, isEqual } from 'es-toolkit';
import { CONTROL_TIMESLOT, TIMESLOTS, type Call, type Slot } from '@/station/model/call';
import type { Gssi, Issi } from '@/station/model/identity';
import type { SimulatedStatus } from './status';
import type { World } from './world';

export interface CallOrder {
    caller: Issi;
    /** For a group call. */
    talkgroup?: Gssi;
    /** For an individual call. */
    peer?: Issi;
    duplex?: boolean;
    priority?: number;
}

export interface SimulatedCalls {
    active: ReadonlyMap<string, Call>;
    /** Gives the call's id, or null when no timeslot is free. */
    start(order: CallOrder): string | null;
    passFloor(id: string, speaker: Issi): void;
    end(id: string): void;
}

export function simulateCalls({ emit, events, log, power }: World, status: SimulatedStatus): SimulatedCalls {
    const active = new Map<string, Call>();
    let started = 0;

    function freeSlots(): Slot[] {
        const traffic = status.current().carriers.flatMap(({ number }, index) =>
            TIMESLOTS.filter((timeslot) => index > 0 || timeslot !== CONTROL_TIMESLOT).map((timeslot) => ({
                carrier: number,
                timeslot,
            })),
        );
        const taken = [...active.values()].flatMap((call) => call.slots);
        return differenceWith(traffic, taken, isEqual);
    }

    function put(call: Call): void {
        active.set(call.id, call);
        emit({ type: 'call', call });
    }

    function start({ caller, talkgroup, peer, duplex = false, priority = 0 }: CallOrder): string | null {
        const needed = duplex ? 2 : 1;
        const slots = freeSlots().slice(0, needed);
        if (slots.length < needed) return null;

        const id = `call-${++started}`;
        log('info', 'CMCE', `call from ISSI ${caller} to ${talkgroup ?? peer}`);
        put({
            id,
            kind: talkgroup === undefined ? 'individual' : 'group',
            state: 'active',
            caller,
            talkgroup: talkgroup ?? null,
            peer: peer ?? null,
            speaker: duplex ? null : caller,
            slots,
            priority,
            startedAt: Date.now(),
        });
        return id;
    }

    function end(id: string): void {
        if (active.delete(id)) emit({ type: 'call.ended', id });
    }

    events.on('radio.left', ({ issi }) => {
        for (const call of active.values()) {
            if (call.kind === 'individual' && (call.caller === issi || call.peer === issi)) end(call.id);
        }
    });
    power.on('halt', () => active.clear());

    return {
        active,
        start,
        end,
        passFloor(id, speaker) {
            const call = active.get(id);
            if (call) put({ ...call, speaker });
        },
    };
}
