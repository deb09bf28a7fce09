import { HEALTH_AREAS, type Brew, type Health, type StationStatus } from '@/station/model/status';
import type { TokenFrame, TokenWire } from './frames';

function toBrew({ brewLinked, brewConfigured }: TokenFrame<'health'>): Brew | null {
    if (!brewConfigured) return 'notConfigured';
    if (brewLinked === null) return null;
    return brewLinked ? 'linked' : 'down';
}

function toHealth(frame: TokenFrame<'health'>): Health {
    const areas: Health['areas'] = {};
    for (const area of HEALTH_AREAS) {
        const level = frame[area];
        if (level) areas[area] = { level, detail: frame.details[area] ?? null };
    }
    return { areas, startedAt: frame.uptimeS === null ? null : Date.now() - frame.uptimeS * 1000 };
}

export function statusOf({ version, carriers, health, fallbackReason }: TokenFrame<'snapshot'>): StationStatus {
    return {
        version,
        carriers,
        brew: health && toBrew(health),
        health: health && toHealth(health),
        fallback: fallbackReason === null ? null : { reason: fallbackReason },
        isStandingBy: false,
    };
}

export function translateStatusFrames({ frames, emit }: TokenWire): void {
    frames.on('health', (frame) => emit({ type: 'status', change: { health: toHealth(frame), brew: toBrew(frame) } }));
}
