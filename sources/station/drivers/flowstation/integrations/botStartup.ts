import { noop } from 'es-toolkit';
import { z } from 'zod';
import { valueAt } from '@/station/config/document/values';
import { TABLES } from '@/station/integrations/tables';
import { BOT_EMERGENCY_KEY } from '@/station/integrations/writes';
import type { ConfigTable, StationConfig } from '@/station/model/config';
import type { EmergencyRelay } from '@/station/model/integrations';
import { keepValue } from '@/storage/keptValue';
import type { FlowWire } from '../frames';

interface BotStartup {
    /** The station starts its bot only if the table was there when it started. */
    isStarted: boolean;
    emergencies: EmergencyRelay;
}

/** When the file was seen without the bot's table, and without emergencies for the bot. */
const GAPS = { version: 1, schema: z.object({ noTableAt: z.number(), noEmergenciesAt: z.number() }) };

function relayIn(values: ConfigTable): EmergencyRelay {
    if (!values.emergency) return 'notConfigured';
    return valueAt(values, BOT_EMERGENCY_KEY) === false ? 'excluded' : 'covered';
}

/**
 * FlowStation reads both of these only at its start, and no route tells what it read. So a gap that was seen in the
 * file counts until the station has restarted, even once the file is mended.
 */
export function followBotStartup({ events, records }: FlowWire): (file: StationConfig) => Promise<BotStartup> {
    const gaps = keepValue(records, 'botGaps', GAPS, { noTableAt: 0, noEmergenciesAt: 0 });
    let startedAt = 0;
    let isOnFallback = false;

    events.on('snapshot', ({ snapshot: { status } }) => {
        // A station reports no health in its first seconds.
        startedAt = status.health?.startedAt ?? Date.now();
        isOnFallback = status.fallback !== null;
    });

    return async ({ values }) => {
        if (!values || isOnFallback) return { isStarted: true, emergencies: 'unknown' };
        const hasTable = TABLES.bot in values;
        const relay = relayIn(values);
        const note = (gap: keyof z.infer<typeof GAPS.schema>): Promise<void> =>
            gaps.update((seen) => (seen[gap] >= startedAt ? seen : { ...seen, [gap]: Date.now() })).catch(noop);

        await Promise.all([gaps.ready, hasTable || note('noTableAt'), relay === 'covered' || note('noEmergenciesAt')]);
        const { noTableAt, noEmergenciesAt } = gaps.getState();
        return {
            isStarted: hasTable && noTableAt < startedAt,
            emergencies: relay === 'covered' && noEmergenciesAt >= startedAt ? 'needsRestart' : relay,
        };
    };
}
