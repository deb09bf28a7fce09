import { without } from 'es-toolkit';
import { ascendingSet } from '@/station/link/decoding';
import type { Gssi, Instant, Issi } from '@/station/model/identity';
import type { Radio, Regroup, Signal } from '@/station/model/radio';
import { StationError } from '@/station/model/stationError';
import { TALKGROUP_NAMES, type FleetRadio } from './fleet';
import type { World } from './world';

export interface SimulatedRadios {
    registered: ReadonlyMap<Issi, Radio>;
    signals: ReadonlyMap<Issi, Signal>;
    talkgroupNames: ReadonlyMap<Gssi, string>;
    /** How each radio answers a DGNA, where it does not simply accept. */
    regroupAnswers: Map<Issi, 'refused' | 'silent'>;
    /** Throws the station's refusal for a radio that is not registered. */
    find(issi: Issi): Radio;
    register(issi: Issi): void;
    switchOff(issi: Issi): void;
    /** Takes a new reading of the radio's signal. */
    measure(issi: Issi): void;
    kick(issi: Issi): void;
    regroup(regroup: Regroup): void;
    admitOnly(isAdmitted: (issi: Issi) => boolean): void;
}

const REGISTER_AGAIN_MS = 45_000;
const RADIO_ANSWER_MS = 1500;
const VISITOR = { talkgroups: [], usualDbm: -85, energySaving: false };

export function simulateRadios(world: World, fleet: FleetRadio[]): SimulatedRadios {
    const { emit, log, power, random, timers } = world;
    const habits = new Map(fleet.map((radio) => [radio.issi, radio]));
    const registered = new Map<Issi, Radio>();
    const signals = new Map<Issi, Signal>();
    const talkgroupNames = new Map(TALKGROUP_NAMES);
    const regroupAnswers: SimulatedRadios['regroupAnswers'] = new Map();
    let isAdmitted: (issi: Issi) => boolean = () => true;

    function put(radio: Radio): void {
        registered.set(radio.issi, radio);
        emit({ type: 'radio', radio });
    }

    function find(issi: Issi): Radio {
        const radio = registered.get(issi);
        if (!radio) throw new StationError('refused', `ISSI ${issi} is not registered`);
        return radio;
    }

    function measure(issi: Issi): void {
        if (!registered.has(issi)) return;
        const { usualDbm } = habits.get(issi) ?? VISITOR;
        const last = signals.get(issi)?.value ?? usualDbm;
        const value = Math.round(last + (usualDbm - last) * 0.25 + random.noise(1.8));
        const signal: Signal = { value, unit: 'dBm', at: Date.now() };
        signals.set(issi, signal);
        emit({ type: 'radio.signal', issi, signal });
    }

    function register(issi: Issi, registeredAt: Instant = Date.now()): void {
        if (registered.has(issi)) return;
        if (!isAdmitted(issi)) {
            log('warn', 'MM', `ISSI ${issi} not in whitelist, rejecting registration`);
            return timers.after(REGISTER_AGAIN_MS, () => register(issi));
        }
        const { talkgroups, energySaving } = habits.get(issi) ?? VISITOR;
        put({ issi, talkgroups, selectedTalkgroup: null, energySaving, registeredAt });
        measure(issi);
        log('info', 'MM', `ISSI ${issi} registered`);
    }

    function switchOff(issi: Issi): void {
        signals.delete(issi);
        if (registered.delete(issi)) emit({ type: 'radio.left', issi });
    }

    function kick(issi: Issi): void {
        switchOff(find(issi).issi);
        log('info', 'MM', `ISSI ${issi} kicked`);
        timers.after(REGISTER_AGAIN_MS, () => register(issi));
    }

    function regroup(order: Regroup): void {
        const { issi, talkgroup, action, name } = order;
        const radio = find(issi);
        const others = without(radio.talkgroups, talkgroup);
        if (name) {
            talkgroupNames.set(talkgroup, name);
            emit({ type: 'talkgroup.named', talkgroup, name });
        }
        emit({ type: 'regroup', progress: { ...order, stage: 'waiting', at: Date.now() } });
        put({ ...radio, talkgroups: action === 'add' ? ascendingSet([...others, talkgroup]) : others });
        log('info', 'DGNA', `${action} GSSI ${talkgroup} on ISSI ${issi}`);

        const stage = regroupAnswers.get(issi) ?? 'confirmed';
        if (stage === 'silent') return;
        timers.after(RADIO_ANSWER_MS, () => emit({ type: 'regroup', progress: { ...order, stage, at: Date.now() } }));
    }

    power.on('halt', () => {
        registered.clear();
        signals.clear();
    });
    power.on('boot', ({ first }) => {
        for (const { issi } of fleet) {
            if (first) register(issi, Date.now() - Math.round(random.between(5, 240) * 60_000));
            else timers.after(random.between(300, 3000), () => register(issi));
        }
        if (world.lively) timers.every(400, () => measure(random.pick(fleet)?.issi ?? 0));
    });

    return {
        registered,
        signals,
        talkgroupNames,
        regroupAnswers,
        find,
        register: (issi) => register(issi),
        switchOff,
        measure,
        kick,
        regroup,
        admitOnly: (rule) => (isAdmitted = rule),
    };
}
