import { partition, sortBy, takeRight } from 'es-toolkit';
import type { Emergency, EmergencyControl } from '@/station/model/emergency';
import type { Instant, Issi } from '@/station/model/identity';
import { StationError } from '@/station/model/stationError';
import type { TokenFrame, TokenWire } from './frames';

type WireEmergency = TokenFrame<'emergency'>;

const MAX_RECOVERED = 100;

/** The id alone will not do, because a station may count from one again after a restart. */
const refOf = ({ id, issi, at }: WireEmergency): string | null => (at === null ? null : `${id ?? issi} ${at}`);

function toEmergency(frame: WireEmergency, wire: TokenWire): Emergency {
    const { issi, lat, lon, state, reason } = frame;
    const phoneTime = (time: number | null): Instant => (time === null ? Date.now() : wire.toPhoneTime(time));
    const at = phoneTime(frame.at);
    return {
        issi,
        at,
        ref: refOf(frame),
        position: lat === null || lon === null ? null : { lat, lon, at },
        call: null,
        end: state === 'active' ? null : { at: phoneTime(frame.clearedAt), reason },
    };
}

export function emergenciesOf({ emergencies }: TokenFrame<'snapshot'>, wire: TokenWire): Emergency[] {
    const [ended, active] = partition(
        emergencies.map((frame) => toEmergency(frame, wire)),
        ({ end }) => end !== null,
    );
    // Without a mark, a cleared one would look new in every snapshot.
    const marked = ended.filter(({ ref }) => ref !== null);
    return [...takeRight(sortBy(marked, ['at']), MAX_RECOVERED), ...active];
}

export function createEmergencies(wire: TokenWire): EmergencyControl {
    let active = new Map<Issi, WireEmergency>();
    let cleared = new Set<string | null>();

    wire.frames.on('snapshot', ({ emergencies }) => {
        active = new Map(emergencies.filter(({ state }) => state === 'active').map((frame) => [frame.issi, frame]));
        cleared = new Set(emergencies.filter(({ state }) => state === 'cleared').map(refOf));
    });
    wire.frames.on('emergency', (frame) => {
        const emergency = toEmergency(frame, wire);
        const { issi, ref, end } = emergency;
        if (ref !== null && cleared.has(ref)) return;
        if (end) cleared.add(ref);
        else active.set(issi, frame);

        if (end && active.get(issi)?.id === frame.id) {
            active.delete(issi);
            wire.emit({ type: 'emergency.ended', issi, end });
        } else {
            wire.emit({ type: 'emergency', emergency });
        }
    });

    return {
        async clear(issi) {
            const id = active.get(issi)?.id;
            if (!id) throw new StationError('refused');
            await wire.api.text({ method: 'POST', path: `/emergencies/${encodeURIComponent(id)}/clear` });
        },
    };
}
