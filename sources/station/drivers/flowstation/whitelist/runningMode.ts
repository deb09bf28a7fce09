import { noop } from 'es-toolkit';
import { z } from 'zod';
import { WHITELIST_MODES, type WhitelistMode } from '@/station/whitelist/securityKeys';
import type { FlowWire } from '../frames';

const RECORD = 'whitelistMode';
const FORMAT = { version: 1, schema: z.object({ mode: z.enum(WHITELIST_MODES), seenAt: z.number() }) };

/**
 * The station reads its mode at startup and never reports it. So the first mode seen in its file counts as the
 * running one until the station next starts.
 */
export function trackRunningMode({ events, records }: FlowWire): (stored: WhitelistMode) => Promise<WhitelistMode> {
    let startedAt = 0;
    // A station that has only just started reports no uptime yet.
    events.on('snapshot', ({ snapshot }) => (startedAt = snapshot.status.health?.startedAt ?? Date.now()));

    return async (stored) => {
        const last = await records.read(RECORD, FORMAT).catch(noop);
        const mode = last && last.seenAt >= startedAt ? last.mode : stored;
        await records.write(RECORD, FORMAT, { mode, seenAt: Date.now() }).catch(noop);
        return mode;
    };
}
