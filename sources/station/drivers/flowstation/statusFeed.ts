import type { Brew, Health, StationStatus } from '@/station/model/status';
import type { FlowFrame, FlowWire } from './frames';

const AREAS = { service: 'core', backhaul: 'backhaul', radios: 'radios', congestion: 'congestion' } as const;
const LEVELS = { ok: 'green', degraded: 'amber', critical: 'red' } as const;

/** In standby the station goes on reporting its last counts. */
const STOPPED: Health['areas'] = { core: { level: 'red', detail: null } };

function toHealth({ domains, uptime_secs }: FlowFrame<'health'>, isStandingBy: boolean): Health {
    return {
        areas: isStandingBy
            ? STOPPED
            : Object.fromEntries(
                  domains.map(({ domain, level, detail }) => [AREAS[domain], { level: LEVELS[level], detail }]),
              ),
        startedAt: uptime_secs === null ? null : Date.now() - uptime_secs * 1000,
    };
}

/** Translates BREW and health frames, and gives the reader of a snapshot's status. */
export function translateStatusFrames(wire: FlowWire): (snapshot: FlowFrame<'snapshot'>) => StationStatus {
    let connected: boolean | null = null;
    let report: FlowFrame<'health'> | null = null;
    let hasBackhaul = false;

    function brew(): Brew | null {
        if (connected === null) return null;
        if (connected) return wire.isStandingBy() ? 'down' : 'linked';
        // A station without BREW reports it offline too, and only its health tells the two apart.
        if (!report) return hasBackhaul ? 'down' : null;
        const backhaul = report.domains.find(({ domain }) => domain === 'backhaul');
        return backhaul?.detail === 'not configured' ? 'notConfigured' : 'down';
    }

    wire.frames.on('brew_status', (frame) => {
        connected = frame.connected;
        hasBackhaul = true;
        wire.emit({ type: 'status', change: { brew: brew() } });
    });
    wire.frames.on('health', (frame) => {
        report = frame;
        wire.emit({ type: 'status', change: { health: toHealth(report, wire.isStandingBy()), brew: brew() } });
    });

    return (snapshot) => {
        const isStandingBy = wire.isStandingBy();
        connected = snapshot.brew_online;
        hasBackhaul ||= connected === true;
        report = snapshot.health;
        return {
            version: wire.identity()?.version ?? null,
            carriers: isStandingBy ? [] : (wire.identity()?.carriers ?? []),
            brew: brew(),
            health: report && toHealth(report, isStandingBy),
            fallback: snapshot.fallback_config_active ? { reason: snapshot.fallback_config_reason } : null,
            isStandingBy,
        };
    };
}
