import type { Brew, Health, StationStatus } from '@/station/model/status';
import type { FlowFrame, FlowWire } from './frames';

const AREAS = { service: 'core', backhaul: 'backhaul', radios: 'radios', congestion: 'congestion' } as const;
const LEVELS = { ok: 'green', degraded: 'amber', critical: 'red' } as const;

function toHealth({ domains, uptime_secs }: FlowFrame<'health'>): Health {
    return {
        areas: Object.fromEntries(
            domains.map(({ domain, level, detail }) => [AREAS[domain], { level: LEVELS[level], detail }]),
        ),
        startedAt: uptime_secs === null ? null : Date.now() - uptime_secs * 1000,
    };
}

/** Translates BREW and health frames, and gives the reader of a snapshot's status. */
export function translateStatusFrames(wire: FlowWire): (snapshot: FlowFrame<'snapshot'>) => StationStatus {
    let connected: boolean | null = null;
    let health: Health | null = null;
    let hasBackhaul = false;

    function brew(): Brew | null {
        if (connected === null) return null;
        if (connected) return 'linked';
        // A station without BREW reports it offline too, and only its health tells the two apart.
        if (!health) return hasBackhaul ? 'down' : null;
        return health.areas.backhaul?.detail === 'not configured' ? 'notConfigured' : 'down';
    }

    wire.frames.on('brew_status', (frame) => {
        connected = frame.connected;
        hasBackhaul = true;
        wire.emit({ type: 'status', change: { brew: brew() } });
    });
    wire.frames.on('health', (frame) => {
        health = toHealth(frame);
        wire.emit({ type: 'status', change: { health, brew: brew() } });
    });

    return (snapshot) => {
        connected = snapshot.brew_online;
        hasBackhaul ||= connected === true;
        health = snapshot.health && toHealth(snapshot.health);
        return {
            version: wire.identity()?.version ?? null,
            carriers: wire.identity()?.carriers ?? [],
            brew: brew(),
            health,
            fallback: snapshot.fallback_config_active ? { reason: snapshot.fallback_config_reason } : null,
        };
    };
}
