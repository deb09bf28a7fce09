import { radioNameOf, type StationCore } from '@/station/core';
import type { Instant, Issi } from '@/station/model/identity';
import { words } from '@/text';
import { formatMoment } from '@/text/format';
import { radioLabel } from './incidentWords';
import type { Notice } from './services';
import type { WatchList } from './watchList';

export interface Noticeboard {
    post(notice: Notice): void;
    takeDown(id: string): void;
}

export const WATCH_PAUSE_MS = 15 * 60_000;
/** A restart or a change of network is over sooner. */
export const LOST_AFTER_MS = 30_000;
const LOST_ID = 'link';

const labels = words.alerts.notices;

export function noticeWatchedRadios(core: StationCore, watchList: WatchList, { post }: Noticeboard): void {
    const { events } = core.driver;
    const toldAt = new Map<Issi, Instant>();
    let registered = new Set<Issi>();

    function tell(issi: Issi, body: string): void {
        if (!watchList.getState().includes(issi)) return;
        if (Math.abs(Date.now() - (toldAt.get(issi) ?? 0)) < WATCH_PAUSE_MS) return;
        toldAt.set(issi, Date.now());
        const title = radioLabel(issi, radioNameOf(core, issi));
        post({ kind: 'watch', id: `watch-${issi}`, title, body, path: `/radios/${issi}` });
    }

    events.on('snapshot', ({ snapshot }) => (registered = new Set(snapshot.radios.map(({ issi }) => issi))));
    events.on('radio.left', ({ issi }) => registered.delete(issi));
    events.on('radio', ({ radio: { issi } }) => {
        if (!registered.has(issi)) tell(issi, labels.registered);
        registered.add(issi);
    });
    events.on('heard', ({ heard }) => tell(heard.issi, labels.heard[heard.activity]));
}

export function noticeMessages(core: StationCore, { post }: Noticeboard): void {
    core.driver.events.on('message', ({ message: { direction, content, from, text } }) => {
        if (direction !== 'in' || content !== 'text') return;
        const title = labels.messageFrom(radioLabel(from, radioNameOf(core, from)));
        post({ kind: 'messages', id: `message-${from}`, title, body: text, path: `/messages/${from}` });
    });
}

/** Judged at each failed attempt and not by a timer, so that a link which the app itself closed is never lost. */
export function noticeLostStation({ live }: StationCore, { post, takeDown }: Noticeboard): void {
    let failingSince: number | null = null;
    let isTold = false;

    live.link.subscribe(({ phase, retryAt, lastUpdateAt }) => {
        if (phase === 'online') {
            [failingSince, isTold] = [null, false];
            return takeDown(LOST_ID);
        }
        const isFinal = phase === 'rejected';
        if (isTold || lastUpdateAt === null || (retryAt === null && !isFinal)) return;
        failingSince ??= performance.now();
        isTold = isFinal || performance.now() - failingSince >= LOST_AFTER_MS;
        const body = labels.lostBody(formatMoment(lastUpdateAt));
        if (isTold) post({ kind: 'link', id: LOST_ID, title: labels.lost, body, path: '/' });
    });
}
