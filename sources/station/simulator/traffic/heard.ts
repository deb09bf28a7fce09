import { timeTransmissions } from '@/station/link/transmissions';
import { STATION_ISSI, type Heard } from '@/station/model/traffic';
import type { Cell } from '../cell';

type Transmission = Pick<Heard, 'issi' | 'activity' | 'to' | 'toGroup' | 'at' | 'durationS'>;

export interface SimulatedHeard {
    list(): Heard[];
    note(transmission: Transmission): void;
}

const KEPT_ENTRIES = 50;

export function simulateHeard({ emit, events, power }: Cell): SimulatedHeard {
    const oldestFirst: Heard[] = [];
    let count = 0;

    function toHeard(transmission: Transmission): Heard {
        const id = String(++count);
        return { ...transmission, id, fingerprint: id, stationTime: transmission.at, isFromLog: false };
    }

    function report(heard: Heard): void {
        const index = oldestFirst.findIndex(({ id }) => id === heard.id);
        if (index >= 0) oldestFirst[index] = heard;
        else if (heard.id === String(count) && oldestFirst.push(heard) > KEPT_ENTRIES) oldestFirst.shift();
        emit({ type: 'heard', heard });
    }

    const transmissions = timeTransmissions<string>(report);
    const note = (transmission: Transmission): void => report(toHeard(transmission));

    events.on('call', ({ call: { id, kind, caller, peer, speaker, talkgroup } }) => {
        const issi = speaker ?? caller;
        if (issi === null) return;
        const destination = { to: talkgroup ?? (issi === peer ? caller : peer), toGroup: kind === 'group' };
        transmissions.begin(
            id,
            toHeard({ issi, activity: `${kind}Call`, ...destination, at: Date.now(), durationS: null }),
        );
    });
    events.on('call.ended', ({ id }) => transmissions.end(id));
    events.on('message', ({ message: { from, to, toGroup, at } }) => {
        if (![from, to].includes(STATION_ISSI)) note({ issi: from, activity: 'sds', to, toGroup, at, durationS: null });
    });
    power.on('halt', () => {
        transmissions.forget();
        oldestFirst.splice(0);
    });

    return { note, list: () => oldestFirst.map((heard) => ({ ...heard, isFromLog: true })) };
}
