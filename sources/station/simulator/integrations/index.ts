import { hideSecrets, isSwitchedOn } from '@/station/integrations/tables';
import type { Integration, IntegrationKind } from '@/station/model/integrations';
import type { Cell } from '../cell';
import type { SimulatedConfig } from '../config';
import { emergencyRelayOf, simulateBot, type SimulatedBot } from './bot';
import { simulateGeoAlarm, type SimulatedGeoAlarm } from './geoAlarm';
import { simulatePaging, type SimulatedPaging } from './paging';
import { simulateSettings, type SimulatedSettings, type Surroundings } from './settings';
import { sipActivity } from './sip';
import { simulateWifi, type SimulatedWifi } from './wifi';

export interface SimulatedIntegrations {
    surroundings: Surroundings;
    settings: SimulatedSettings;
    read(kind: IntegrationKind): Integration;
    bot: SimulatedBot;
    paging: SimulatedPaging;
    geoAlarm: SimulatedGeoAlarm;
    wifi: SimulatedWifi;
}

export function simulateIntegrations(cell: Cell, config: SimulatedConfig): SimulatedIntegrations {
    const surroundings = { hasInternet: true, canWriteConfig: true };
    const settings = simulateSettings(cell, config, surroundings);
    const paging = simulatePaging(cell, settings, surroundings);
    const geoAlarm = simulateGeoAlarm(cell, settings);
    const activities: Partial<Record<IntegrationKind, () => Partial<Integration>>> = {
        bot: () => ({ emergencies: emergencyRelayOf(config) }),
        paging: paging.activity,
        geoalarm: geoAlarm.activity,
        sip: () => sipActivity(settings.inEffect('sip'), surroundings),
    };

    return {
        surroundings,
        settings,
        paging,
        geoAlarm,
        bot: simulateBot(settings, surroundings),
        wifi: simulateWifi(),
        read(kind) {
            const inEffect = settings.inEffect(kind);
            const status = isSwitchedOn(inEffect) ? 'on' : 'off';
            return { kind, status, ...hideSecrets(inEffect), ...activities[kind]?.() };
        },
    };
}
