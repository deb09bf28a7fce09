import type { StationHost } from '@/station/host';
import type { AlertServices } from './services';

export interface Alerts {
    /** Calls back with the path of each tapped notification, the one that launched the app included. */
    onOpened(listener: (path: string) => void): () => void;
}

export function startAlerts(_host: StationHost, _services: AlertServices): Alerts {
    return { onOpened: () => () => undefined };
}
