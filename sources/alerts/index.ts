import { z } from 'zod';
import type { Connection } from '@/station/connection';
import { forEachConnection, type StationHost } from '@/station/host';
import { keepValue, type KeptValue } from '@/storage/keptValue';
import { words } from '@/text';
import { followPermission, type NotificationPermission } from './permission';
import { NOTICE_KINDS, type AlertServices, type NoticeKind } from './services';
import { alertOnStation, type StationAlerts } from './stationAlerts';
import type { WatchList } from './watchList';

export interface Alerts extends Pick<AlertServices, 'onOpened'> {
    permission: NotificationPermission;
    /** Which kinds of notice are switched on. Emergencies have no switch. */
    wanted: KeptValue<Record<NoticeKind, boolean>>;
    watchListOf(connection: Connection): WatchList;
    /** Alerts as an emergency would, and leaves nothing on record. */
    test(): Promise<void>;
    /** Settles once the open station's emergencies are saved and every alert that is due has gone out. */
    settled(): Promise<void>;
}

const WANTED_FORMAT = { version: 1, schema: z.record(z.enum(NOTICE_KINDS), z.boolean()) };
const WANTED_AT_FIRST = { watch: true, messages: false, link: true };

export function startAlerts(host: StationHost, services: AlertServices): Alerts {
    const wanted = keepValue(host.preferences, 'notices', WANTED_FORMAT, WANTED_AT_FIRST);
    const isWanted = (kind: NoticeKind): boolean => wanted.getState()[kind];
    const stations = new WeakMap<Connection, StationAlerts>();

    function alertsOf(connection: Connection): StationAlerts {
        const alerts = stations.get(connection) ?? alertOnStation(host, connection, services, isWanted);
        stations.set(connection, alerts);
        return alerts;
    }

    forEachConnection(host, alertsOf);

    return {
        permission: followPermission(host, services),
        wanted,
        onOpened: services.onOpened,
        watchListOf: (connection) => alertsOf(connection).watchList,
        test: () => services.notify({ ...words.alerts.test, id: 'test', issi: null, isReminder: false, isDemo: false }),
        async settled() {
            const connection = host.current.getState();
            if (connection) await alertsOf(connection).settled();
        },
    };
}
