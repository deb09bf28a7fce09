import type { Alerts } from '@/alerts';
import type { StationHost } from '@/station/host';
import type { GlanceServices } from './services';

export type Glance = object;

export function startGlance(_host: StationHost, _services: GlanceServices, _alerts: Alerts): Glance {
    return {};
}
