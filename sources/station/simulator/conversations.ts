import { without } from 'es-toolkit';
import type { Issi } from '@/station/model/identity';
import type { CallOrder, SimulatedCalls } from './calls';
import type { SimulatedRadios } from './radios';
import type { World } from './world';

const FIRST_CALL_MS = 1500;

/** Makes the radios call each other and take turns to speak. */
export function simulateConversations(world: World, radios: SimulatedRadios, calls: SimulatedCalls): void {
    const { power, random, timers } = world;

    function membersOf({ caller, talkgroup, peer }: CallOrder): Issi[] {
        return [...radios.registered.values()]
            .filter(({ issi, talkgroups }) =>
                talkgroup ? talkgroups.includes(talkgroup) : [caller, peer].includes(issi),
            )
            .map((radio) => radio.issi);
    }

    function chooseCall(): CallOrder | null {
        const busy = [...calls.active.values()];
        const idle = [...radios.registered.values()].filter(({ issi }) =>
            busy.every((call) => ![call.caller, call.peer, call.speaker].includes(issi)),
        );
        const caller = random.pick(idle);
        if (!caller) return null;

        const talkgroup = random.pick(caller.talkgroups.filter((own) => busy.every((call) => call.talkgroup !== own)));
        if (talkgroup && random.chance(0.7)) return { caller: caller.issi, talkgroup };
        const peer = random.pick(without(idle, caller));
        return peer ? { caller: caller.issi, peer: peer.issi, duplex: random.chance(0.25) } : null;
    }

    function takeTurns(id: string, order: CallOrder, turnsLeft: number): void {
        timers.after(random.between(3000, 8000), () => {
            const call = calls.active.get(id);
            if (!call || turnsLeft === 0) return calls.end(id);
            const next = random.pick(membersOf(order).filter((issi) => issi !== call.speaker));
            if (next && !order.duplex) calls.passFloor(id, next);
            takeTurns(id, order, turnsLeft - 1);
        });
    }

    function converse(): void {
        const order = chooseCall();
        const id = order && calls.start(order);
        if (order && id) takeTurns(id, order, Math.round(random.between(2, 6)));
    }

    power.on('boot', () => {
        timers.after(FIRST_CALL_MS, converse);
        timers.every(() => random.between(8000, 26_000), converse);
    });
}
