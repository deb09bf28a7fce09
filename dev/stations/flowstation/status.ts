import { HEALTH_AREAS, worstLevel, type Health } from '@/station/model/status';
import { secondsSince } from './fields';
import type { FlowServer } from './flowServer';

const LEVELS = { green: 'ok', amber: 'degraded', red: 'critical' };

function toWire(health: Health): object {
    return {
        domains: HEALTH_AREAS.map((area) => ({
            detail: health.areas[area]?.detail ?? '',
            domain: area === 'core' ? 'service' : area,
            level: LEVELS[health.areas[area]?.level ?? 'green'],
        })),
        last_action: null,
        overall: LEVELS[worstLevel(health) ?? 'green'],
        uptime_secs: secondsSince(health.startedAt ?? Date.now()),
    };
}

export function serveStatus({ audience, simulator: { events, status } }: FlowServer): void {
    audience.addToSnapshot(() => {
        const { brew, fallback, health } = status.current();
        return {
            brew_online: brew === 'linked',
            brew_version: 0,
            fallback_config_active: fallback !== null,
            fallback_config_reason: fallback?.reason ?? '',
            health: toWire(health),
        };
    });

    events.on('status', ({ change: { brew, health } }) => {
        if (brew) audience.send({ brew_version: 0, connected: brew === 'linked', type: 'brew_status' });
        if (health) audience.send({ ...toWire(health), type: 'health' });
    });
}
