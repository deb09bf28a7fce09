import type { Heard } from '@/station/model/traffic';
import type { FlowServer } from '../flowServer';

const KEPT_ENTRIES = 50;
const ACTIVITIES = { groupCall: 'call_group', individualCall: 'call_individual', sds: 'sds' };

const toEntry = ({ activity, to, issi }: Heard): object => ({ activity: ACTIVITIES[activity], dest: to, issi });

export function serveLastHeard({ audience, journal, simulator: { events, traffic } }: FlowServer): void {
    const announcedCalls = new Set<string>();
    /** A caller who gets the floor is listed for the call's start, and again for the grant. */
    let listedTwice: (string | undefined)[] = [];

    audience.addToSnapshot(() => ({
        last_heard: traffic
            .heard()
            .flatMap((heard) => (listedTwice.includes(heard.id) ? [heard, heard] : [heard]))
            .slice(-KEPT_ENTRIES)
            .map((heard) => ({ ...toEntry(heard), ts: journal.localTime(heard.at).slice(11, 19) }))
            .reverse(),
    }));

    events.on('call', ({ call }) => {
        if (!announcedCalls.has(call.id) && call.speaker !== null) {
            listedTwice = [...listedTwice, traffic.heard().at(-1)?.id].slice(-KEPT_ENTRIES);
        }
        announcedCalls.add(call.id);
    });
    events.on('call.ended', ({ id }) => announcedCalls.delete(id));
    events.on('heard', ({ heard }) => {
        if (heard.activity === 'sds') audience.send({ ...toEntry(heard), type: 'last_heard' });
    });
}
