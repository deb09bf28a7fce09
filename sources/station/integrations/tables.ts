import { mapValues } from 'es-toolkit';
import { isSecret } from '@/station/config/document/secrets';
import { isList, tableAt } from '@/station/config/document/values';
import { keySpecsIn, type KeySpec } from '@/station/config/rules/catalogue';
import type { ConfigTable, ConfigEdit } from '@/station/model/config';
import type { Integration, IntegrationKind } from '@/station/model/integrations';

/** The config table that holds each integration's settings. */
export const TABLES: Record<IntegrationKind, string> = {
    bot: 'telegram_alerts',
    paging: 'dapnet',
    geoalarm: 'geoalarm',
    sip: 'asterisk',
    weather: 'wx_service',
    deskphone: 'snom_notify',
};

export function specsOf(kind: IntegrationKind): readonly KeySpec[] {
    return keySpecsIn([TABLES[kind]]);
}

/** The settings that a config gives, with a default for each key that it leaves out. */
export function settingsIn(config: ConfigTable, kind: IntegrationKind): ConfigTable {
    const table = tableAt(config, [TABLES[kind]]);
    return Object.fromEntries(specsOf(kind).map((spec) => [spec.key, table[spec.key] ?? spec.default]));
}

export function editsOf(kind: IntegrationKind, changes: ConfigTable): ConfigEdit[] {
    return Object.entries(changes).map(([key, value]) => ({ path: [TABLES[kind], key], value }));
}

export function hideSecrets(settings: ConfigTable): Pick<Integration, 'settings' | 'secretsSet'> {
    return {
        settings: mapValues(settings, (value, key) => (isSecret([key]) ? '' : value)),
        secretsSet: Object.keys(settings).filter((key) => isSecret([key]) && settings[key]),
    };
}

/** The weather service's timed reports run whether or not it answers requests. */
export function isSwitchedOn(settings: ConfigTable): boolean {
    return settings.enabled === true || settings.periodic_enabled === true;
}

export function hasEntries(settings: ConfigTable, key: string): boolean {
    const list = settings[key];
    return isList(list) && list.length > 0;
}
