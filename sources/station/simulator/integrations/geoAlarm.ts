import { isList } from '@/station/config/document/values';
import { hasGeoAction } from '@/station/integrations/condition';
import { hasEntries } from '@/station/integrations/tables';
import type { ConfigTable } from '@/station/model/config';
import type { Issi } from '@/station/model/identity';
import type { GeoEvent } from '@/station/model/integrations';
import type { Cell } from '../cell';
import type { SimulatedSettings } from './settings';

export interface SimulatedGeoAlarm {
    activity(): { positionsSeen: number; events: readonly GeoEvent[] };
    /** A radio reports that it is this far from the centre. */
    report(issi: Issi, northM: number, eastM: number): void;
}

const KEPT_EVENTS = 250;
const REPORT_EVERY_MS = 25_000;
const METRES_PER_DEGREE = 111_195;

function isWatched(issi: Issi, fence: ConfigTable): boolean {
    const isIn = (list: unknown): boolean => isList(list) && list.includes(issi);
    if (!fence.enabled || !fence.trigger_tetra || isIn(fence.tetra_issi_blacklist)) return false;
    return !hasEntries(fence, 'tetra_issi_whitelist') || isIn(fence.tetra_issi_whitelist);
}

export function simulateGeoAlarm(cell: Cell, settings: SimulatedSettings): SimulatedGeoAlarm {
    const { lively, power, radios, random, timers } = cell;
    const quietUntil = new Map<Issi, number>();
    let events: GeoEvent[] = [];
    let positionsSeen = 0;

    function report(issi: Issi, northM: number, eastM: number): void {
        const fence = settings.inEffect('geoalarm');
        if (!isWatched(issi, fence)) return;
        const at = Date.now();
        const lat = Number(fence.flowstation_lat) + northM / METRES_PER_DEGREE;
        const lon = Number(fence.flowstation_lon) + eastM / METRES_PER_DEGREE / Math.cos((lat * Math.PI) / 180);
        const distanceM = Math.hypot(northM, eastM);
        const inside = distanceM <= Number(fence.radius_m);
        const alarmed = inside && hasGeoAction(fence) && at >= (quietUntil.get(issi) ?? 0);

        if (alarmed) quietUntil.set(issi, at + Number(fence.cooldown_secs) * 1000);
        if (!inside) quietUntil.delete(issi);
        positionsSeen++;
        events = [{ at, device: `ISSI ${issi}`, lat, lon, distanceM, inside, alarmed }, ...events].slice(
            0,
            KEPT_EVENTS,
        );
    }

    function wander(): void {
        const issi = random.pick([...radios.registered.keys()]);
        const radiusM = Number(settings.inEffect('geoalarm').radius_m);
        if (issi) report(issi, random.noise(radiusM), random.noise(radiusM));
    }

    power.on('halt', () => {
        quietUntil.clear();
        events = [];
        positionsSeen = 0;
    });
    power.on('boot', ({ first }) => {
        if (!lively) return;
        if (first) wander();
        timers.every(REPORT_EVERY_MS, wander);
    });

    return { report, activity: () => ({ positionsSeen, events }) };
}
