import type { Emit } from '@/station/model/events';
import type { Issi } from '@/station/model/identity';
import { LIMITS } from '@/station/model/limits';

/** Passes events on, except those that would take the station past the limit on radios. */
export function limitRadios(emit: Emit, exceeded: () => void): Emit {
    let known = new Set<Issi>();
    return (event) => {
        if (event.type === 'snapshot') known = new Set(event.snapshot.radios.map((radio) => radio.issi));
        else if (event.type === 'radio') known.add(event.radio.issi);
        else if (event.type === 'radio.left') known.delete(event.issi);

        if (known.size <= LIMITS.radios) return emit(event);
        known.clear();
        exceeded();
    };
}
