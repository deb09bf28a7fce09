import type { Health, StationStatus } from '@/station/model/status';
import type { SimulatedRadios } from './radios';
import type { World } from './world';

type Facts = Omit<StationStatus, 'health'>;

export interface SimulatedStatus {
    current(): StationStatus & { health: Health };
    change(change: Partial<Facts>): void;
    /** Replaces the areas that are in trouble; the others are judged from the station's state. */
    setTrouble(areas: Health['areas']): void;
}

const HEALTH_EVERY_MS = 5000;
const FIRST_UPTIME_MS = 76 * 3_600_000;

const BACKHAUL = {
    linked: { level: 'green', detail: 'connected' },
    down: { level: 'amber', detail: 'disconnected (local-only)' },
    notConfigured: { level: 'green', detail: 'not configured' },
} as const;

export function simulateStatus({ emit, lively, power, timers }: World, radios: SimulatedRadios): SimulatedStatus {
    let facts: Facts = {
        version: '0.4.0',
        brew: 'linked',
        carriers: [{ number: 1521, downlinkHz: 438_025_000, uplinkHz: 433_025_000 }],
        fallback: null,
        isStandingBy: false,
    };
    let trouble: Health['areas'] = {};
    let startedAt = Date.now();

    const health = (): Health => ({
        startedAt,
        areas: {
            core: { level: 'green', detail: 'ticking' },
            backhaul: BACKHAUL[facts.brew ?? 'notConfigured'],
            radios: { level: 'green', detail: `${radios.registered.size} attached` },
            congestion: { level: 'green', detail: 'dl=0 sds=0' },
            ...trouble,
        },
    });

    function change(changed: Partial<Facts>): void {
        facts = { ...facts, ...changed };
        emit({ type: 'status', change: { ...changed, health: health() } });
    }

    power.on('boot', ({ first }) => {
        startedAt = Date.now() - (first ? FIRST_UPTIME_MS : 0);
        if (lively) timers.every(HEALTH_EVERY_MS, () => change({}));
    });

    return {
        current: () => ({ ...facts, health: health() }),
        change,
        setTrouble(areas) {
            trouble = areas;
            change({});
        },
    };
}
