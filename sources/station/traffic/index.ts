import type { StationCore } from '@/station/core';
import type { Issi } from '@/station/model/identity';
import type { Heard } from '@/station/model/traffic';
import type { Readable } from '@/storage/readable';
import type { Archive } from './archive';
import { keepBookmarks } from './bookmarks';
import { keptHeard, type KeptMessage } from './formats';
import { keepHistory } from './history';
import { keepMailbox, type Mailbox } from './mailbox';
import { syncMessages, type MessageSync } from './messageSync';
import { followSystemLog, type SystemLog } from './systemLog';

/** The operator's record of what went over the air. */
export interface Traffic extends MessageSync, Pick<Mailbox, 'unread' | 'markRead' | 'threadWith'> {
    texts: Archive<KeptMessage>;
    /** Positions, delivery reports and whatever else is not text. */
    reports: Archive<KeptMessage>;
    heard: Archive<Heard>;
    /** In memory only. */
    log: Readable<SystemLog>;
    /** `older` is null once the station has no messages from before those on the device. */
    bookmarks: Readable<{ older: string | null }>;
    /** Unsent text by conversation, kept for as long as the station is open. */
    drafts: Map<Issi, string>;
    /** Removes the messages and last heard from the device. The station's own logs stay as they are. */
    clear(): Promise<void>;
}

const KEPT_HEARD = 10_000;

export function keepTraffic(core: StationCore): Traffic {
    const { events } = core.driver;
    const records = core.records.folder('traffic');
    const bookmarks = keepBookmarks(records);
    const mailbox = keepMailbox(core, records, bookmarks);
    const { texts, reports, unread, markRead, threadWith } = mailbox;
    const heard = keepHistory(core, {
        records,
        name: 'heard',
        schema: keptHeard,
        capacity: KEPT_HEARD,
        bookmarks,
        news: (kept, later) => ({ durationS: later.durationS ?? kept.durationS }),
    });

    events.on('heard', (event) => void heard.note(event.heard));
    events.on('backlog', (event) => void heard.merge(event.heard));

    return {
        ...syncMessages(core, mailbox, bookmarks),
        texts,
        reports,
        unread,
        markRead,
        threadWith,
        heard,
        bookmarks,
        log: followSystemLog(events, core.batch),
        drafts: new Map(),
        async clear() {
            // The entries go first, because a full disk has no room for the bookmark until then.
            await Promise.all([texts.clear(), reports.clear(), heard.clear()]);
            await bookmarks.update((marks) => ({ ...marks, older: null }));
        },
    };
}
