import { noop } from 'es-toolkit';
import { createStore } from 'zustand/vanilla';
import type { StationCore } from '@/station/core';
import { isOnline, onOnline } from '@/station/model/link';
import { hasFault } from '@/station/model/stationError';
import type { Message, MessageControl, MessagePage } from '@/station/model/traffic';
import type { Readable } from '@/storage/readable';
import { createSerialQueue } from '@/storage/serialQueue';
import type { Bookmarks } from './bookmarks';
import { datedWithinGap, type LastRead } from './gapDates';
import { KEPT_TEXTS, type Mailbox } from './mailbox';
import { mayBeSame, placeInLog } from './reconcile';

export interface MessageSync {
    /** True while the station is online but its log could not be read. */
    isBehind: Readable<boolean>;
    /** Brings the next page from before the oldest message on the device. */
    fetchOlder(): Promise<void>;
}

const READ_AGAIN_MS = 15_000;
/** For this long after a connection's first read, the log may have been ahead of the socket. */
const OVERTAKING_MS = 10_000;
/** Stands for the newest entry of a log that had none. */
const START_OF_LOG = '';

/** Reads back to the bookmark. Without one, the newest page is enough to begin with. */
async function readSince(station: MessageControl, bookmark: string | null): Promise<MessagePage> {
    let page = await station.page();
    const messages = [...page.messages];
    const asked = new Set<string>();
    while (bookmark !== null && page.older !== null && !asked.has(page.older) && messages.length < KEPT_TEXTS) {
        if (page.messages.length === 0 || page.messages.some((message) => placeInLog(message) === bookmark)) break;
        asked.add(page.older);
        page = await station.page(page.older);
        messages.push(...page.messages);
    }
    return { messages, older: page.older };
}

/** Feeds the mailbox with live messages, and with those that the station logged while the app was away. */
export function syncMessages({ driver, lifetime }: StationCore, mailbox: Mailbox, bookmarks: Bookmarks): MessageSync {
    const isBehind = createStore(() => false);
    const inTurn = createSerialQueue();
    let retry: ReturnType<typeof setTimeout> | undefined;
    let isReadDue = false;
    /** Held for the whole connection, so that a second read dates the same gap. */
    let beforeGap: LastRead | null = null;
    let justMerged: { messages: Message[]; until: number } | null = null;

    async function fillGap(): Promise<void> {
        await bookmarks.ready;
        const isFirst = bookmarks.getState().readUpTo === null;
        const lastRead = (beforeGap ??= bookmarks.getState());
        const readAt = Date.now();
        const { messages, older } = await readSince(driver.messages, bookmarks.getState().readUpTo);
        const oldestFirst = datedWithinGap(messages, lastRead).reverse();
        const added = await mailbox.merge(oldestFirst, { end: 'append', isNews: !isFirst });
        justMerged ??= { messages: [], until: performance.now() + OVERTAKING_MS };
        justMerged.messages = justMerged.messages.concat(added);

        const readUpTo = messages[0] ? placeInLog(messages[0]) : START_OF_LOG;
        const moveBookmark = (): Promise<void> =>
            bookmarks.update((marks) => ({ ...marks, readUpTo, readAt, older: isFirst ? older : marks.older }));
        await mailbox.saved().then(moveBookmark).catch(noop);
    }

    function catchUp(): void {
        if (isReadDue) return;
        isReadDue = true;
        void inTurn(async () => {
            isReadDue = false;
            clearTimeout(retry);
            const hasFailed = await fillGap().then(
                () => false,
                (error: unknown) => isOnline(driver.link) && !lifetime.aborted && !hasFault(error, 'unsupported'),
            );
            isBehind.setState(hasFailed);
            if (hasFailed) retry = setTimeout(catchUp, READ_AGAIN_MS);
        });
    }

    driver.events.on('message', ({ message }) => {
        if (justMerged && performance.now() > justMerged.until) justMerged.messages = [];
        // Only the log can tell a message that it has already brought from an identical new one.
        const isInDoubt = justMerged?.messages.some((merged) => merged.id !== message.id && mayBeSame(merged, message));
        if (isInDoubt) catchUp();
        else mailbox.note(message);
    });
    driver.events.on('backlog.misdated', catchUp);
    onOnline(driver.link, () => {
        justMerged = null;
        beforeGap = null;
        catchUp();
    });
    lifetime.addEventListener('abort', () => clearTimeout(retry));

    return {
        isBehind,
        fetchOlder: () =>
            inTurn(async () => {
                const before = bookmarks.getState().older;
                if (before === null) return;
                const { messages, older } = await driver.messages.page(before);
                await mailbox.merge([...messages].reverse(), { end: 'prepend', isNews: false });
                await mailbox.saved();
                await bookmarks.update((marks) => (marks.older === before ? { ...marks, older } : marks));
            }),
    };
}
