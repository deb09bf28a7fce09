import type { Emergency, EmergencyControl } from '@/station/model/emergency';
import type { Issi } from '@/station/model/identity';
import { StationError } from '@/station/model/stationError';
import type { TokenFrame, TokenWire } from './frames';

function toEmergency({ issi, at: raisedAt, lat, lon }: TokenFrame<'emergency'>, wire: TokenWire): Emergency {
    const at = raisedAt === null ? Date.now() : wire.toPhoneTime(raisedAt);
    return {
        issi,
        ref: null,
        call: null,
        end: null,
        at,
        position: lat === null || lon === null ? null : { lat, lon, at },
    };
}

function activeIn({ emergencies }: TokenFrame<'snapshot'>): TokenFrame<'emergency'>[] {
    return emergencies.filter(({ state }) => state === 'active');
}

export function emergenciesOf(snapshot: TokenFrame<'snapshot'>, wire: TokenWire): Emergency[] {
    return activeIn(snapshot).map((frame) => toEmergency(frame, wire));
}

export function createEmergencies(wire: TokenWire): EmergencyControl {
    let activeIds = new Map<Issi, string>();

    wire.frames.on('snapshot', (snapshot) => {
        activeIds = new Map(activeIn(snapshot).map(({ issi, id }) => [issi, id]));
    });
    wire.frames.on('emergency', (frame) => {
        if (frame.state === 'active') {
            activeIds.set(frame.issi, frame.id);
            wire.emit({ type: 'emergency', emergency: toEmergency(frame, wire) });
        } else if (activeIds.get(frame.issi) === frame.id) {
            activeIds.delete(frame.issi);
            wire.emit({ type: 'emergency.ended', issi: frame.issi, end: { at: Date.now(), reason: 'cleared' } });
        }
    });

    return {
        async clear(issi) {
            const id = activeIds.get(issi);
            if (id === undefined) throw new StationError('refused');
            await wire.api.text({ method: 'POST', path: `/emergencies/${encodeURIComponent(id)}/clear` });
        },
    };
}
