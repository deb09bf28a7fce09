import { noop } from 'es-toolkit';
import { z } from 'zod';
import { valueAt } from '@/station/config/document/values';
import { TABLES } from '@/station/integrations/tables';
import { BOT_EMERGENCY_KEY } from '@/station/integrations/writes';
import type { ConfigControl, ConfigTable, StationConfig } from '@/station/model/config';
import type { Instant } from '@/station/model/identity';
import type { EmergencyRelay } from '@/station/model/integrations';
import { onOnline } from '@/station/model/link';
import { keepValue } from '@/storage/keptValue';
import type { FlowWire } from '../frames';

interface BotStartup {
    /** FlowStation starts its bot only if the table was there when it started. The Bost fork always does. */
    isStarted: boolean;
    emergencies: EmergencyRelay;
}

const sightingsSchema = z.object({
    /** When the file was seen without the bot's table, and without emergencies for the bot. */
    noTableAt: z.number(),
    noEmergenciesAt: z.number(),
    /** The start of a run whose file was read at once and had neither gap. */
    coveredStart: z.number().optional(),
});
const SIGHTINGS = { version: 1, schema: sightingsSchema };

/** This soon after a start, the file is taken for the one that the station read. */
const JUST_STARTED_MS = 30_000;
/** The uptime in a snapshot is as old as the station's last health report. */
const SAME_START_MS = 10_000;

function relayIn(values: ConfigTable): EmergencyRelay {
    if (!values.emergency) return 'notConfigured';
    return valueAt(values, BOT_EMERGENCY_KEY) === false ? 'excluded' : 'covered';
}

/**
 * FlowStation reads both of these only at its start, and no route tells what it read. So cover counts only for a run
 * whose start the app saw, and a gap that was seen in the file counts until the next start, even once it is mended.
 */
export function followBotStartup(
    { events, identity, link, records }: FlowWire,
    config: ConfigControl,
): (file: StationConfig) => Promise<BotStartup> {
    const sightings = keepValue(records, 'botGaps', SIGHTINGS, { noTableAt: 0, noEmergenciesAt: 0 });
    let connectedAt = 0;
    /** Null in a station's first seconds, and with health reports off. */
    let startedAt: Instant | null = null;
    let isOnFallback = false;
    let startChecked = Promise.resolve();

    async function judgeByGaps({ values }: StationConfig): Promise<BotStartup> {
        if (!values || isOnFallback) return { isStarted: true, emergencies: 'unknown' };
        const runsSince = startedAt ?? connectedAt;
        const hasTable = TABLES.bot in values;
        const relay = relayIn(values);
        const note = (gap: 'noTableAt' | 'noEmergenciesAt'): Promise<void> =>
            sightings.update((seen) => (seen[gap] >= runsSince ? seen : { ...seen, [gap]: Date.now() })).catch(noop);

        await Promise.all([
            sightings.ready,
            hasTable || note('noTableAt'),
            relay === 'covered' || note('noEmergenciesAt'),
        ]);
        const { noTableAt, noEmergenciesAt } = sightings.getState();
        return {
            isStarted: identity()?.isFork || (hasTable && noTableAt < runsSince),
            emergencies: relay === 'covered' && noEmergenciesAt >= runsSince ? 'needsRestart' : relay,
        };
    }

    async function checkStart(start: Instant): Promise<void> {
        const { isStarted, emergencies } = await judgeByGaps(await config.read());
        const coveredStart = isStarted && emergencies === 'covered' ? start : undefined;
        await sightings.update((seen) => (seen.coveredStart === coveredStart ? seen : { ...seen, coveredStart }));
    }

    function noteStart(start: Instant | null = null): void {
        startedAt = start;
        if (start !== null && Date.now() - start < JUST_STARTED_MS) startChecked = checkStart(start).catch(noop);
    }

    events.on('snapshot', ({ snapshot: { status } }) => {
        connectedAt = Date.now();
        startedAt = status.health?.startedAt ?? null;
        isOnFallback = status.fallback !== null;
    });
    onOnline(link, () => noteStart(startedAt));
    events.on('status', ({ change }) => {
        if (startedAt === null) noteStart(change.health?.startedAt);
        else startedAt = change.health?.startedAt ?? startedAt;
    });

    return async (file) => {
        const [startup] = await Promise.all([judgeByGaps(file), startChecked]);
        const { coveredStart = -Infinity } = sightings.getState();
        const isConfirmed = startedAt !== null && Math.abs(startedAt - coveredStart) < SAME_START_MS;
        return startup.emergencies === 'covered' && !isConfirmed ? { ...startup, emergencies: 'unconfirmed' } : startup;
    };
}
