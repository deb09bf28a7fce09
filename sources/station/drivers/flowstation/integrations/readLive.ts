import { pick } from 'es-toolkit';
import { z } from 'zod';
import { isSecret } from '@/station/config/document/secrets';
import { hideSecrets, isSwitchedOn, specsOf } from '@/station/integrations/tables';
import { orNull, usableEntries } from '@/station/link/decoding';
import type { ConfigTable } from '@/station/model/config';
import type { Integration, IntegrationKind, IntegrationStatus } from '@/station/model/integrations';
import type { FlowWire } from '../frames';

/** The integrations whose settings a route of their own changes without a restart. */
export type LiveKind = Exclude<IntegrationKind, 'sip'>;

export const LIVE_ROUTES: Record<LiveKind, string> = {
    bot: '/api/telegram',
    paging: '/api/dapnet',
    geoalarm: '/api/geoalarm',
    weather: '/api/wx',
    deskphone: '/api/snom-notify',
};

interface LiveReading {
    integration: Integration;
    /** The station's mask of each secret that is in effect. */
    masks: ConfigTable;
    /** Defaults shown in place of the zeros that a missing table reads as. A save must send them. */
    assumed: ConfigTable;
}

// The receiver looks at its settings only every so often, and `connected` comes before its login.
const PAGING_STATUSES: Partial<Record<string, IntegrationStatus>> = {
    disabled: 'connecting',
    connecting: 'connecting',
    connected: 'connecting',
    'logged in': 'connected',
    'receive disabled': 'sendOnly',
    error: 'failed',
};

const runtime = z.object({
    last_error: orNull(z.string()),
    rwth_core_status: z.string().catch(''),
    endpoint: orNull(z.string().min(1)),
    seen_positions: orNull(z.int()),
});
const geoEvent = z.object({
    ts: z.string(),
    device: z.string(),
    lat: z.number(),
    lon: z.number(),
    distance_m: z.number(),
    inside_radius: z.boolean(),
    alarmed: z.boolean(),
});
const liveReply = z
    .object({
        enabled: z.boolean(),
        runtime: orNull(runtime),
        events: usableEntries(geoEvent).catch([]),
    })
    .catchall(z.json());

function statusOf(kind: LiveKind, settings: ConfigTable, linkState = ''): IntegrationStatus {
    // A receiver that is logged in carries on after it is switched off.
    if (!isSwitchedOn(settings)) return PAGING_STATUSES[linkState] === 'connected' ? 'needsRestart' : 'off';
    return kind === 'paging' ? (PAGING_STATUSES[linkState] ?? 'unknown') : 'on';
}

function settingsOf(kind: LiveKind, reply: ConfigTable): Omit<LiveReading, 'integration'> & { stated: ConfigTable } {
    const specs = specsOf(kind);
    const secrets = specs.filter(({ key }) => isSecret([key]) && `${key}_masked` in reply);
    const unset = specs.filter(({ key, default_without_section: zero }) => zero === 0 && reply[key] === 0);
    return {
        stated: pick(
            reply,
            specs.map(({ key }) => key),
        ),
        masks: Object.fromEntries(secrets.map(({ key }) => [key, reply[`${key}_masked`]])),
        assumed: isSwitchedOn(reply) ? {} : Object.fromEntries(unset.map((spec) => [spec.key, spec.default])),
    };
}

export async function readLive({ api, clock }: FlowWire, kind: LiveKind): Promise<LiveReading> {
    const { runtime, events, ...reply } = await api.json(liveReply, { path: LIVE_ROUTES[kind] });
    const { stated, masks, assumed } = settingsOf(kind, reply as ConfigTable);
    const integration: Integration = {
        kind,
        status: statusOf(kind, stated, runtime?.rwth_core_status),
        ...hideSecrets({ ...stated, ...masks, ...assumed }),
        lastError: runtime?.last_error,
        server: runtime?.endpoint,
        positionsSeen: runtime?.seen_positions,
        events: events.map(({ ts, distance_m, inside_radius, ...event }) => ({
            ...event,
            at: clock.fromStamp(ts),
            distanceM: distance_m,
            inside: inside_radius,
        })),
    };
    return { integration, masks, assumed };
}
