import type { Instant } from './identity';

export interface Carrier {
    number: number;
    downlinkHz: number | null;
    uplinkHz: number | null;
}

export const HEALTH_AREAS = ['core', 'backhaul', 'radios', 'congestion'] as const;
export type HealthArea = (typeof HEALTH_AREAS)[number];

/** From best to worst. */
export const HEALTH_LEVELS = ['green', 'amber', 'red'] as const;
export type HealthLevel = (typeof HEALTH_LEVELS)[number];

export interface Health {
    areas: Partial<Record<HealthArea, { level: HealthLevel; detail: string | null }>>;
    /** When the station's software started. */
    startedAt: Instant | null;
}

/** The link to the wider network. */
export type Brew = 'linked' | 'down' | 'notConfigured';

/** What holds for the station as a whole. Null is unknown. */
export interface StationStatus {
    version: string | null;
    brew: Brew | null;
    health: Health | null;
    /** The carriers that are really running, the main one first. */
    carriers: readonly Carrier[];
    /** Set while the station runs on its fallback config. */
    fallback: { reason: string } | null;
    /** The station answers, but its cell is off the air until a restart. */
    isStandingBy: boolean;
}

export interface StatusEvent {
    type: 'status';
    change: Partial<StationStatus>;
}

export function worstLevel(health: Health): HealthLevel | null {
    const levels = Object.values(health.areas).map((area) => area.level);
    return HEALTH_LEVELS.findLast((level) => levels.includes(level)) ?? null;
}
