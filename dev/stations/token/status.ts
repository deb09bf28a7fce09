import { json } from '../standIn';
import { SCHEMA_VERSION } from './config';
import type { TokenServer } from './tokenServer';

export function serveStatus({ audience, publish, route, simulator, stamp }: TokenServer): void {
    const { events, instruments, status } = simulator;

    function wireHealth(): object {
        const { health, brew, carriers } = status.current();
        const areas = Object.entries(health.areas);
        return {
            ...Object.fromEntries(areas.map(([area, { level }]) => [area, level])),
            details: Object.fromEntries(areas.map(([area, { detail }]) => [area, detail])),
            ...instruments.readBoard(),
            secondaryCarrier: carriers.length > 1,
            brewLinked: brew === 'linked',
            brewConfigured: brew !== 'notConfigured',
            uptimeS: health.startedAt && Math.floor((Date.now() - health.startedAt) / 1000),
        };
    }

    audience.addToSnapshot(() => {
        const { version, carriers, fallback } = status.current();
        return { now: stamp(Date.now()), version, carriers, fallbackReason: fallback?.reason, health: wireHealth() };
    });
    events.on('status', () => publish('health', wireHealth()));
    route('GET /status', () => json({ version: status.current().version, schemaVersion: SCHEMA_VERSION }));
}
