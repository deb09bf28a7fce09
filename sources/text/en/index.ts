import { alerts } from './alerts';
import { calls } from './calls';
import { common } from './common';
import { config } from './config';
import { dashboard } from './dashboard';
import { emergencies } from './emergencies';
import { faults } from './faults';
import { glance } from './glance';
import { instruments } from './instruments';
import { integrations } from './integrations';
import { maintenance } from './maintenance';
import { radios } from './radios';
import { settings } from './settings';
import { shell } from './shell';
import { stations } from './stations';
import { traffic } from './traffic';
import { whitelist } from './whitelist';

export const en = {
    alerts,
    calls,
    common,
    config,
    dashboard,
    emergencies,
    faults,
    glance,
    instruments,
    integrations,
    maintenance,
    radios,
    settings,
    shell,
    stations,
    traffic,
    whitelist,
};
