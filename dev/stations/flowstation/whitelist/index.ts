import { isPlainObject } from 'es-toolkit';
import { ascendingSet, parseJson } from '@/station/link/decoding';
import { identitySchema, type Issi } from '@/station/model/identity';
import { json, plain, type StandInRequest } from '../../standIn';
import type { FlowServer } from '../flowServer';
import { writeLine } from '../lineWriter';

/** Gives the entries, or what is wrong. A body that comes without its length counts as an empty list. */
function entriesIn({ body, headers }: StandInRequest): Issi[] | string {
    if (headers['transfer-encoding'] || body.trim() === '') return [];
    const sent = parseJson(body);
    if (sent === null) return 'invalid JSON object';
    const list: unknown = isPlainObject(sent) ? sent.issi_whitelist : sent;
    if (!Array.isArray(list)) return "missing 'issi_whitelist' field";

    const entries = list.map(Number);
    const bad = entries.find((entry) => !identitySchema.safeParse(entry).success);
    return bad === undefined ? ascendingSet(entries) : `ISSI ${bad} out of range (1..=16777215)`;
}

export function serveWhitelist({ route, simulator: { config, power, whitelist } }: FlowServer): void {
    let source = 'config';
    power.on('halt', () => (source = 'config'));

    route('GET /api/whitelist', () => {
        const { entries } = whitelist.current();
        return json({ issi_whitelist: entries, source, enabled: entries.length > 0 });
    });

    route('POST /api/whitelist', (request) => {
        const entries = entriesIn(request);
        if (typeof entries === 'string') return plain(`Invalid whitelist: ${entries}`, 400);

        source = 'override';
        whitelist.override(entries);
        // Whatever the mode.
        if (entries.length > 0) whitelist.kickUnlisted();
        config.text = writeLine(config.text, 'security', 'issi_whitelist', `[${entries.join(', ')}]`);
        return plain('OK');
    });
}
