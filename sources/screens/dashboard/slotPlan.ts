import { CONTROL_TIMESLOT, TIMESLOTS, type Call } from '@/station/model/call';
import type { Carrier } from '@/station/model/status';

export interface SlotUse {
    timeslot: number;
    call: Call | undefined;
    isControl: boolean;
}

export interface SlotPlan {
    rows: { carrier: Carrier | null; slots: SlotUse[] }[];
    /** Calls for which the station names no slot, or one that another call holds. */
    unplaced: Call[];
}

export function planSlots(carriers: readonly Carrier[], calls: readonly Call[]): SlotPlan {
    const rows = (carriers.length > 0 ? carriers : [null]).map((carrier, index) => {
        const isMain = index === 0;
        const isHere = (number: number | null): boolean =>
            number === null || !carrier ? isMain : number === carrier.number;
        const slots = TIMESLOTS.map((timeslot) => ({
            timeslot,
            call: calls.find((call) => call.slots.some((slot) => slot.timeslot === timeslot && isHere(slot.carrier))),
            isControl: isMain && timeslot === CONTROL_TIMESLOT,
        }));
        return { carrier, slots };
    });
    const placed = new Set(rows.flatMap(({ slots }) => slots.map((slot) => slot.call)));
    return { rows, unplaced: calls.filter((call) => !placed.has(call)) };
}
