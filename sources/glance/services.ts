import type { Readable } from '@/storage/readable';
import type { CallFace } from './callFace';
import type { Summary } from './summary';

export interface Widgets {
    /** Null is "no station". */
    show(summary: Summary | null): Promise<void>;
}

/** A Live Activity on iOS, and an ongoing notification on Android. */
export interface CallActivity {
    /** Gives false when the system's settings do not allow it. */
    start(face: CallFace): Promise<boolean>;
    /** Rejects when the activity is gone, as after the operator has swiped it away. */
    update(face: CallFace): Promise<void>;
    /** Also ends any that an earlier launch left behind. */
    end(): Promise<void>;
}

export interface BackgroundTask {
    /** Must be called while the app loads, because the system may have launched it only to run this. */
    define(work: () => Promise<void>): void;
    setScheduled(isScheduled: boolean): Promise<void>;
}

export interface WatchNotice {
    title: string;
    body: string;
}

/** Android's foreground service, which keeps the app running with the screen off. */
export interface WatchService {
    /** Starts the service, or changes its notification. Android allows a start only from the foreground. */
    run(notice: WatchNotice): Promise<void>;
    stop(): Promise<void>;
    /** Says aloud that nothing is being watched. Null takes that back. */
    warn(notice: WatchNotice | null): Promise<void>;
    onStopPressed(listener: () => Promise<void>): void;
    isOnWifi: Readable<boolean>;
}

export interface GlanceServices {
    widgets: Widgets;
    callActivity: CallActivity;
    backgroundTask: BackgroundTask;
    /** Null where the system suspends the app whatever it does, as iOS does. */
    watchService: WatchService | null;
    keepScreenAwake(isAwake: boolean): Promise<void>;
}
