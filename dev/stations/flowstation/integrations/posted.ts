import { clamp, mapKeys } from 'es-toolkit';
import { isSecret } from '@/station/config/document/secrets';
import { isList, isTable, tableAt } from '@/station/config/document/values';
import type { KeySpec } from '@/station/config/rules/catalogue';
import { objectionTo } from '@/station/config/rules/valueRules';
import type { LiveKind } from '@/station/drivers/flowstation/integrations/readLive';
import { specsOf } from '@/station/integrations/tables';
import type { ConfigTable, ConfigValue } from '@/station/model/config';
import { identitySchema } from '@/station/model/identity';

const pagerCode = (code: unknown): string => String(Number(code)).padStart(7, '0');

function tidied(value: ConfigValue, { key, type, out_of_range, min = 0, max = Infinity }: KeySpec): ConfigValue {
    if (key === 'periodic_icao')
        return String(value)
            .replace(/[^a-z\d]/gi, '')
            .slice(0, 4)
            .toUpperCase();
    if (typeof value === 'string') return value.trim();
    if (typeof value === 'number' && out_of_range === 'clamped' && key !== 'periodic_interval_secs') {
        return clamp(value, min, max);
    }
    if (isList(value) && type === 'ric[]') return value.map(pagerCode);
    return isTable(value) ? mapKeys(value, (_, code) => pagerCode(code)) : value;
}

/** An empty secret erases the stored one, except the bot's, and a row of dots is stored as it is. */
function isIgnored(value: ConfigValue, spec: KeySpec): boolean {
    if (objectionTo(value, spec)?.kind === 'type') return true;
    return isSecret([spec.key]) && (String(value).includes('…') || (spec.key === 'bot_token' && value === ''));
}

/** What the station takes from a POST. Unknown and wrongly typed fields are passed over in silence. */
export function changesIn(posted: ConfigTable, kind: LiveKind): ConfigTable {
    const taken = specsOf(kind).flatMap((spec) => {
        const value = posted[spec.key];
        return value === undefined || isIgnored(value, spec) ? [] : [[spec.key, tidied(value, spec)]];
    });
    return Object.fromEntries(taken);
}

function routeComplaint(settings: ConfigTable): string | null {
    const toRadios = tableAt(settings, ['ric_issi_routes']);
    const toGroups = tableAt(settings, ['ric_gssi_routes']);
    for (const [label, routes] of [
        ['RIC', toRadios],
        ['group RIC', toGroups],
    ] as const) {
        const code = Object.keys(routes).find((key) => !identitySchema.safeParse(routes[key]).success);
        if (code) return `Invalid DAPNET ${label} route: RIC route ${Number(code)}: ISSI out of range`;
    }
    const shared = Object.keys(toRadios).find((code) => code in toGroups);
    return shared ? `Invalid DAPNET RIC route: RIC ${shared} is configured as both ISSI and GSSI route` : null;
}

function fenceComplaint({ enabled, flowstation_lat, flowstation_lon, radius_m }: ConfigTable): string | null {
    if (!enabled) return null;
    if (Math.abs(Number(flowstation_lat)) > 90) return 'geoalarm: flowstation_lat must be -90..=90';
    if (Math.abs(Number(flowstation_lon)) > 180) return 'geoalarm: flowstation_lon must be -180..=180';
    return Number(radius_m) > 0 ? null : 'geoalarm: radius_m must be greater than 0';
}

/** Why the station would answer 400 to these settings. It checks nothing of the weather service. */
export const COMPLAINTS: Record<LiveKind, (settings: ConfigTable) => string | null> = {
    bot: ({ bot_token }) =>
        /^(\S*:\S*)?$/.test(String(bot_token))
            ? null
            : "Invalid token: no spaces or control characters, and must contain ':'.",
    paging: routeComplaint,
    geoalarm: fenceComplaint,
    weather: () => null,
    deskphone: ({ ami_port }) => (ami_port === 0 ? 'Invalid Snom NOTIFY setting: AMI port cannot be 0' : null),
};
