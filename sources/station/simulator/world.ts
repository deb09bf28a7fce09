import { createEventHub, createListeners, type Listeners } from '@/station/link/listeners';
import type { Emit, StationEvents } from '@/station/model/events';
import type { LogLevel } from '@/station/model/traffic';
import { createRandom, type Random } from './random';
import { createTimers, type Timers } from './timers';

export interface WorldOptions {
    seed?: number;
    /** Whether things happen unprompted: calls, drifting signal, emergencies. */
    lively?: boolean;
}

interface PowerEvents {
    /** The first boot stands for a station that has long been running. */
    boot: { first: boolean };
    halt: undefined;
}

export interface Power extends Pick<Listeners<PowerEvents>, 'on'> {
    isOn(): boolean;
    boot(): void;
    /** Ends every timer of the simulator, that of a restart under way included. */
    halt(): void;
    restart(downForMs: number): void;
}

/** What every part of the simulator shares. */
export interface World {
    lively: boolean;
    random: Random;
    timers: Timers;
    power: Power;
    events: StationEvents;
    emit: Emit;
    log(level: LogLevel, source: string, text: string): void;
}

function createPower(timers: Timers): Power {
    const listeners = createListeners<PowerEvents>();
    let isOn = false;
    let boots = 0;
    const power: Power = {
        on: listeners.on,
        isOn: () => isOn,
        boot() {
            if (isOn) return;
            isOn = true;
            listeners.tell('boot', { first: boots++ === 0 });
        },
        halt() {
            timers.clear();
            if (!isOn) return;
            isOn = false;
            listeners.tell('halt', undefined);
        },
        restart(downForMs) {
            power.halt();
            timers.after(downForMs, power.boot);
        },
    };
    return power;
}

export function createWorld({ seed = 1, lively = true }: WorldOptions): World {
    const { events, emit } = createEventHub();
    const timers = createTimers();
    return {
        lively,
        random: createRandom(seed),
        timers,
        power: createPower(timers),
        events,
        emit,
        log: (level, source, text) => emit({ type: 'log', line: { at: Date.now(), level, source, text } }),
    };
}
