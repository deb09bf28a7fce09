import { isEqual } from 'es-toolkit';
import { describeObjection } from '@/screens/config/describe';
import { isMask, isSecret } from '@/station/config/document/secrets';
import { readTyped, typedFormOf } from '@/station/config/form/typing';
import type { KeySpec } from '@/station/config/rules/catalogue';
import { specsOf } from '@/station/integrations/tables';
import type { ConfigTable, ConfigValue } from '@/station/model/config';
import type { Integration } from '@/station/model/integrations';
import { parseHost } from '@/station/setup/parseHost';
import { words } from '@/text';

/** What stands in each switch and field, by config key. */
export type TypedSettings = Record<string, string | boolean>;

type Stated = Pick<Integration, 'kind' | 'settings'>;
type Reading = { value: ConfigValue } | { complaint: string };

const MAX_TYPED_LENGTH = 20_000;
const labels = words.integrations.form;

/** People paste BotFather's whole message, or a URL with the token in it. */
function readToken(typed: string): Reading {
    const token = /\d{1,20}:[\w-]{5,}/.exec(typed)?.[0];
    return token ? { value: token } : { complaint: labels.badToken };
}

function readHost(typed: string): Reading {
    const parsed = parseHost(typed);
    return typeof parsed === 'string' || parsed.port ? { complaint: labels.badHost } : { value: parsed.host };
}

function readAirport(typed: string): Reading {
    const code = typed.trim().toUpperCase();
    return /^([A-Z\d]{4})?$/.test(code) ? { value: code } : { complaint: labels.badAirport };
}

function readSecret(typed: string, { key }: KeySpec): Reading {
    const secret = typed.trim();
    if (isMask(typed)) return { complaint: describeObjection({ kind: 'looksMasked' }) };
    return key === 'bot_token' && secret ? readToken(secret) : { value: secret };
}

function readField(typed: string, spec: KeySpec): Reading {
    if (typed.length > MAX_TYPED_LENGTH) return { complaint: labels.tooLong(MAX_TYPED_LENGTH) };
    if (isSecret([spec.key])) return readSecret(typed, spec);
    if (spec.key.endsWith('_host')) return readHost(typed);
    if (spec.key === 'periodic_icao') return readAirport(typed);
    if (spec.key.endsWith('_issi') && spec.min === 0 && !typed.trim()) return { value: 0 };
    const reading = readTyped(spec.enum ? typed.toLowerCase() : typed, spec);
    return reading.objection ? { complaint: describeObjection(reading.objection) } : reading;
}

export function typedSettingsOf({ kind, settings }: Stated): TypedSettings {
    const fields = specsOf(kind).map(({ key, type }) => {
        if (type === 'boolean') return [key, settings[key] === true];
        const text = typedFormOf(settings[key] ?? undefined);
        return [key, type === 'map<ric,integer>' ? text.replaceAll(', ', '\n') : text];
    });
    return Object.fromEntries(fields);
}

/** Reads only what was edited, so an untouched secret is never sent and an odd stored value blocks nothing. */
export function readSettings(
    typed: TypedSettings,
    stated: Stated,
): { changes: ConfigTable; complaints: Record<string, string> } {
    const untouched = typedSettingsOf(stated);
    const changes: Record<string, ConfigValue> = {};
    const complaints: Record<string, string> = {};

    for (const spec of specsOf(stated.kind)) {
        const entry = typed[spec.key];
        if (entry === undefined || entry === untouched[spec.key]) continue;
        const reading = typeof entry === 'boolean' ? { value: entry } : readField(entry, spec);
        if ('complaint' in reading) complaints[spec.key] = reading.complaint;
        else if (!isEqual(reading.value, stated.settings[spec.key])) changes[spec.key] = reading.value;
    }
    return { changes, complaints };
}
