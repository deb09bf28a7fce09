import { directoryEntry } from '@/station/simulator/fleet';
import { json } from '../standIn';
import type { FlowServer } from './flowServer';

const MAX_IDS = 256;

/** The first question about an ISSI only starts the station's own look-up, so it gets no answer. */
export function serveCallsigns(server: FlowServer, isDirectoryOnline: () => boolean): void {
    const lookedUp = new Set<number>();

    server.route('GET /api/callsigns', ({ path }) => {
        const ids = (/ids=([^&]*)/.exec(path)?.[1] ?? '').split(',').filter((id) => /^\d+$/.test(id));
        const answers: Record<number, unknown> = {};
        for (const issi of ids.slice(0, MAX_IDS).map(Number)) {
            const entry = directoryEntry(issi);
            if (lookedUp.has(issi)) answers[issi] = entry ? { cs: entry.callsign, fl: entry.flag ?? '' } : '';
            else if (isDirectoryOnline()) lookedUp.add(issi);
        }
        return json(answers);
    });
}
