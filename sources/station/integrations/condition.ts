import type { ConfigTable } from '@/station/model/config';
import type { EmergencyCover, Integration, IntegrationKind, IntegrationStatus } from '@/station/model/integrations';
import { hasEntries } from './tables';

/** Why an integration that is switched on would still do nothing, or less than the operator expects. */
type Shortfall = 'noToken' | 'noChats' | 'noEmergencies' | 'noPositions' | 'noAction' | 'noPhones' | 'noAddress';

export type Condition = IntegrationStatus | Shortfall;

function botSetupShortfall({ secretsSet, settings }: Integration): 'noToken' | 'noChats' | null {
    if (!secretsSet.includes('bot_token')) return 'noToken';
    return hasEntries(settings, 'chat_ids') ? null : 'noChats';
}

export function hasGeoAction(settings: ConfigTable): boolean {
    return Boolean(
        (settings.forward_sds && settings.sds_dest_issi) ||
        (settings.forward_tpg2200 && settings.tpg2200_dest_issi) ||
        settings.forward_sip ||
        settings.forward_telegram,
    );
}

function lacksWeatherAddress(settings: ConfigTable): boolean {
    const canReport = settings.periodic_issi && settings.periodic_icao;
    return Boolean((settings.enabled && !settings.service_issi) || (settings.periodic_enabled && !canReport));
}

const SHORTFALLS: Partial<Record<IntegrationKind, (integration: Integration) => Shortfall | null>> = {
    bot: (bot) => botSetupShortfall(bot) ?? (keepsEmergenciesBack(bot) ? 'noEmergencies' : null),
    geoalarm({ positionsSeen, settings }) {
        if (!positionsSeen) return 'noPositions';
        return hasGeoAction(settings) ? null : 'noAction';
    },
    weather: ({ settings }) => (lacksWeatherAddress(settings) ? 'noAddress' : null),
    deskphone: ({ settings }) => (hasEntries(settings, 'endpoints') ? null : 'noPhones'),
};

function keepsEmergenciesBack({ emergencies }: Integration): boolean {
    return emergencies === 'notConfigured' || emergencies === 'excluded' || emergencies === 'needsRestart';
}

/** The integration's true state: `on` only when nothing is known to keep it from working. */
export function conditionOf(integration: Integration): Condition {
    if (integration.status !== 'on') return integration.status;
    return SHORTFALLS[integration.kind]?.(integration) ?? 'on';
}

export function emergencyCoverOf(bot: Integration | null): EmergencyCover {
    if (!bot) return 'noBot';
    if (bot.status === 'off') return 'off';
    const shortfall = botSetupShortfall(bot);
    if (shortfall) return shortfall;
    if (bot.status === 'on') return bot.emergencies ?? 'unknown';
    return bot.status === 'needsRestart' ? 'needsRestart' : 'unknown';
}
