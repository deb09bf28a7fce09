import { round } from 'es-toolkit';
import type { Emergency, EmergencyEnd } from '@/station/model/emergency';
import type { Issi } from '@/station/model/identity';
import { StationError } from '@/station/model/stationError';
import type { SimulatedRadios } from './radios';
import type { World } from './world';

export interface SimulatedEmergencies {
    active: ReadonlyMap<Issi, Emergency>;
    /** Without an ISSI, any calm radio raises it. */
    raise(issi?: Issi): void;
    end(issi: Issi, reason: EmergencyEnd['reason']): void;
}

const EMERGENCY_EVERY_MS = 5 * 60_000;
const MAST = { lat: 50.2317, lon: 8.4572 };

export function simulateEmergencies(world: World, radios: SimulatedRadios): SimulatedEmergencies {
    const { emit, power, random, timers } = world;
    const active = new Map<Issi, Emergency>();
    const near = (degrees: number): number => round(degrees + random.noise(0.02), 5);
    const calmRadios = (): Issi[] => [...radios.registered.keys()].filter((issi) => !active.has(issi));
    let raised = 0;

    function raise(issi = random.pick(calmRadios())): void {
        if (issi === undefined || active.has(issi)) return;
        const at = Date.now();
        const position = { lat: near(MAST.lat), lon: near(MAST.lon), at };
        const emergency = { issi, ref: `emergency-${++raised}`, at, position, call: null, end: null };
        active.set(issi, emergency);
        emit({ type: 'emergency', emergency });
    }

    function end(issi: Issi, reason: EmergencyEnd['reason']): void {
        if (!active.delete(issi)) throw new StationError('refused', `ISSI ${issi} has no active emergency`);
        emit({ type: 'emergency.ended', issi, end: { at: Date.now(), reason } });
    }

    /** A station that is left alone must not run out of calm radios. */
    function raiseNext(): void {
        const [oldest] = active.keys();
        if (oldest !== undefined && calmRadios().length === 0) end(oldest, 'radio');
        raise();
    }

    power.on('halt', () => active.clear());
    power.on('boot', () => world.lively && timers.every(EMERGENCY_EVERY_MS, raiseNext));

    return { active, raise, end };
}
