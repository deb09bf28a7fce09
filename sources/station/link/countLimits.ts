import type { Emergency } from '@/station/model/emergency';
import type { Emit } from '@/station/model/events';
import type { Issi } from '@/station/model/identity';
import { LIMITS } from '@/station/model/limits';

const isActiveAlarm = ({ call, end }: Emergency): boolean => !call && !end;

/** Passes events on, except those that would take the station past the limit on radios, calls or emergencies. */
export function limitCounts(emit: Emit, exceeded: () => void): Emit {
    let radios = new Set<Issi>();
    let calls = new Set<string>();
    let alarms = new Set<Issi>();

    const count: Emit = (event) => {
        if (event.type === 'snapshot') {
            const { snapshot } = event;
            radios = new Set(snapshot.radios.map(({ issi }) => issi));
            calls = new Set(snapshot.calls.map(({ id }) => id));
            alarms = new Set(snapshot.emergencies.filter(isActiveAlarm).map(({ issi }) => issi));
        } else if (event.type === 'radio') radios.add(event.radio.issi);
        else if (event.type === 'radio.left') radios.delete(event.issi);
        else if (event.type === 'call') calls.add(event.call.id);
        else if (event.type === 'call.ended') calls.delete(event.id);
        else if (event.type === 'emergency' && isActiveAlarm(event.emergency)) alarms.add(event.emergency.issi);
        else if (event.type === 'emergency.ended') alarms.delete(event.issi);
    };

    return (event) => {
        count(event);
        if (radios.size <= LIMITS.radios && calls.size <= LIMITS.calls && alarms.size <= LIMITS.emergencies) {
            return emit(event);
        }
        [radios, calls, alarms].forEach((counted) => counted.clear());
        exceeded();
    };
}
