import type { StationEvents } from '@/station/model/events';
import type { Issi } from '@/station/model/identity';
import type { Radio } from '@/station/model/radio';

/** The registered radios as of the very last event, for a driver whose frames only say what changed. */
export function followRadios(events: StationEvents): ReadonlyMap<Issi, Radio> {
    const radios = new Map<Issi, Radio>();
    events.on('snapshot', ({ snapshot }) => {
        radios.clear();
        for (const radio of snapshot.radios) radios.set(radio.issi, radio);
    });
    events.on('radio', ({ radio }) => radios.set(radio.issi, radio));
    events.on('radio.left', ({ issi }) => radios.delete(issi));
    return radios;
}
