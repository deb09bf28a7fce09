import { partition, sumBy, takeRightWhile } from 'es-toolkit';
import { createStore } from 'zustand/vanilla';
import type { StationCore } from '@/station/core';
import type { Issi } from '@/station/model/identity';
import { MESSAGE_STATUSES, type Message } from '@/station/model/traffic';
import type { Readable } from '@/storage/readable';
import type { Records } from '@/storage/records';
import { RECENT_CHUNKS } from './archive';
import type { Bookmarks } from './bookmarks';
import { asRead, keptMessage, type KeptMessage } from './formats';
import { keepHistory, type End, type History } from './history';
import { placeInLog } from './reconcile';
import type { Searchable } from './search';
import { keepThreads } from './threads';

export const KEPT_TEXTS = 50_000;
const KEPT_REPORTS = 5000;

/** The messages on the device. Reports have a history of their own, so that beacons cannot push texts out. */
export interface Mailbox {
    texts: History<KeptMessage>;
    reports: History<KeptMessage>;
    unread: Readable<number>;
    /** For one opening of a conversation. The older texts that it loads count as read. */
    threadWith(issi: Issi): Searchable<KeptMessage>;
    /** One radio's texts, or everyone's. */
    markRead(from?: Issi): void;
    note(live: Message): void;
    /** Gives what was missing. Only as `isNews` can that count as unread. */
    merge(oldestFirst: readonly Message[], how: { end: End; isNews: boolean }): Promise<Message[]>;
    saved(): Promise<unknown>;
}

const isText = ({ content }: Message): boolean => content === 'text';
const progressOf = ({ status }: Message): number => (status ? MESSAGE_STATUSES.indexOf(status) : -1);

/** A status only moves on, since a log can know less than the live events did. */
function news(kept: KeptMessage, later: KeptMessage): Partial<KeptMessage> {
    return progressOf(later) > progressOf(kept) ? { status: later.status } : {};
}

function toKept(message: Message, isNews: boolean): KeptMessage {
    return { ...message, isUnread: isNews && isText(message) && message.direction === 'in' };
}

export function keepMailbox(core: StationCore, records: Records, bookmarks: Bookmarks): Mailbox {
    const shared = { schema: keptMessage, bookmarks, records, news };
    const texts = keepHistory(core, { ...shared, name: 'texts', capacity: KEPT_TEXTS });
    const reports = keepHistory(core, { ...shared, name: 'reports', capacity: KEPT_REPORTS });
    const unread = createStore(() => 0);

    texts.subscribe(({ chunks }) => {
        unread.setState(sumBy(chunks.slice(0, RECENT_CHUNKS).flat(), ({ isUnread }) => Number(isUnread)));
    });

    return {
        texts,
        reports,
        unread,
        threadWith: keepThreads(texts, records.folder('texts')),
        markRead: (from) => texts.revise(asRead(from)),
        note: (live) => void (isText(live) ? texts : reports).note(toKept(live, true)),
        async merge(oldestFirst, { end, isNews }) {
            const kept = oldestFirst.map((message) => toKept(message, isNews));
            const [loggedTexts, loggedReports] = partition(kept, isText);
            const { readUpTo } = bookmarks.getState();
            const unseen = new Set(takeRightWhile(kept, (message) => placeInLog(message) !== readUpTo));
            const merges = [texts.merge(loggedTexts, end, unseen), reports.merge(loggedReports, end, unseen)];
            return (await Promise.all(merges)).flat();
        },
        saved: () => Promise.all([texts.saved(), reports.saved()]),
    };
}
