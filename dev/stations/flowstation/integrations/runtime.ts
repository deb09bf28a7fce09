import type { LiveKind } from '@/station/drivers/flowstation/integrations/readLive';
import type { ConfigTable } from '@/station/model/config';
import type { Integration } from '@/station/model/integrations';

const PAGING_STATUSES: Partial<Record<Integration['status'], string>> = {
    connected: 'logged in',
    sendOnly: 'receive disabled',
    failed: 'error',
};

/** A worker that is switched off reports all of these as false. */
function flagsOf(settings: ConfigTable, keys: string[]): object {
    const flags = keys.map((key) => [key, settings.enabled && settings[key]]);
    return { configured: settings.enabled, enabled: settings.enabled, ...Object.fromEntries(flags) };
}

/** What a settings route adds about its worker. */
export const RUNTIMES: Partial<Record<LiveKind, (integration: Integration) => object>> = {
    paging: ({ settings, status, server, lastError }) => ({
        runtime: {
            ...flagsOf(settings, ['rwth_core_enabled', 'forward_sds', 'forward_callout', 'forward_telegram']),
            callsign: settings.rwth_core_callsign,
            endpoint: server ?? '',
            rwth_core_status: PAGING_STATUSES[status] ?? 'disabled',
            last_error: lastError ?? null,
            last_rx: null,
            seen_messages: 0,
        },
    }),
    // Nothing in this FlowStation feeds the alarm a position.
    geoalarm: ({ settings }) => ({
        events: [],
        runtime: {
            ...flagsOf(
                settings,
                Object.keys(settings).filter((key) => /^(forward|trigger)_/.test(key)),
            ),
            center: settings.enabled ? `${settings.flowstation_lat},${settings.flowstation_lon}` : '',
            radius_m: settings.enabled ? settings.radius_m : 0,
            seen_positions: 0,
            alarm_count: 0,
            last_position: null,
            last_alarm: null,
            last_error: null,
        },
    }),
};
