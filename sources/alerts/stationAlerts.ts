import { noop } from 'es-toolkit';
import type { Connection } from '@/station/connection';
import type { StationHost } from '@/station/host';
import { words } from '@/text';
import { joinParts } from '@/text/format';
import { alertOnIncidents } from './emergencyAlerts';
import { noticeLostStation, noticeMessages, noticeWatchedRadios, type Noticeboard } from './notices';
import type { AlertChannel, NoticeKind, Notification } from './services';
import { keepWatchList, type WatchList } from './watchList';

export interface StationAlerts {
    watchList: WatchList;
    settled(): Promise<void>;
}

type IsWanted = (kind: NoticeKind) => boolean;

/** Makes every notification say which station it is about, and the demo's begin with that. */
function signedChannel({ stationName }: StationHost, { isDemo }: Connection, channel: AlertChannel): AlertChannel {
    const sign = <Kind extends Notification>(notification: Kind): Kind => ({
        ...notification,
        title: isDemo ? words.alerts.demo(notification.title) : joinParts(notification.title, stationName.getState()),
    });
    return {
        notify: (emergency) => channel.notify(sign(emergency)),
        inform: (notice) => channel.inform(sign(notice)),
        withdraw: (id) => channel.withdraw(id),
    };
}

function openNoticeboard({ lifetime }: Connection, channel: AlertChannel, isWanted: IsWanted): Noticeboard {
    const posted = new Set<string>();
    const takeDown = (id: string): void => void channel.withdraw(id).catch(noop);
    lifetime.addEventListener('abort', () => posted.forEach(takeDown));
    return {
        takeDown,
        post(notice) {
            if (!isWanted(notice.kind)) return;
            posted.add(notice.id);
            channel.inform(notice).catch(noop);
        },
    };
}

export function alertOnStation(
    host: StationHost,
    connection: Connection,
    unsigned: AlertChannel,
    isWanted: IsWanted,
): StationAlerts {
    const channel = signedChannel(host, connection, unsigned);
    const noticeboard = openNoticeboard(connection, channel, isWanted);
    const watchList = keepWatchList(connection.records);
    noticeWatchedRadios(connection, watchList, noticeboard);
    noticeMessages(connection, noticeboard);
    noticeLostStation(connection, noticeboard);
    return { watchList, settled: alertOnIncidents(connection, channel) };
}
