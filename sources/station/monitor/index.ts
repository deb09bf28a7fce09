import type { StationCore } from '@/station/core';
import type { Readable } from '@/storage/readable';
import { createScope, type Scope } from './scope';
import { keepTimeline } from './timeline';
import type { TimelineEntry } from './timelineRecords';
import { followVitals, type Vitals } from './vitals';

/** What RF Monitor and Health show. */
export interface Monitor {
    scope: Scope;
    vitals: Readable<Vitals>;
    /** Newest first. */
    timeline: Readable<readonly TimelineEntry[]>;
    /** Empties the timeline. */
    clear(): Promise<void>;
}

export function createMonitor(core: StationCore): Monitor {
    return { scope: createScope(core), vitals: followVitals(core), ...keepTimeline(core) };
}
