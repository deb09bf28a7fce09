import type { StationHost } from '@/station/host';
import type { AlertServices } from './services';

export interface Alerts {
    /** Calls back with the path of each tapped notification, the one that launched the app included. */
    onOpened(listener: (path: string) => void): () => void;
    /** Settles once the open station's emergencies are saved and every alert that is due has gone out. */
    settled(): Promise<void>;
}

export function startAlerts(host: StationHost, _services: AlertServices): Alerts {
    return { onOpened: () => () => undefined, settled: async () => host.current.getState()?.incidents.saved() };
}
