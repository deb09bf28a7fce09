import { createStore } from 'zustand/vanilla';
import type { Instant } from '@/station/model/identity';
import type { RfFrame } from '@/station/model/instruments';
import type { Readable } from '@/storage/readable';
import { peakBins, strongestPoint, type SpectrumPoint, type Tuning } from './spectrum';

export const WATERFALL_ROWS = 60;
const WATERFALL_COLUMNS = 256;

type Levels = readonly number[];

/** What the plots show. */
export interface Picture {
    frame: RfFrame | null;
    /** Counts the frames since the picture began. */
    serial: number;
    /** The same object for as long as the station stays on its frequency. */
    tuning: Tuning | null;
    /** Renewed with the meters, because a figure that changed with every frame could not be read. */
    strongest: SpectrumPoint | null;
    /** The highest level of each bin. Null while peak hold is off. */
    peaks: Levels | null;
    /** Newest row first. Null while the waterfall is off. */
    waterfall: readonly Levels[] | null;
    frozenAt: Instant | null;
}

export interface PictureControls {
    toggleFreeze(): void;
    togglePeakHold(): void;
    toggleWaterfall(): void;
}

interface PictureKeeper {
    picture: Readable<Picture>;
    controls: PictureControls;
    draw(frame: RfFrame, renewsReadout: boolean): void;
    /** Frames were missed, so the waterfall's rows would no longer be evenly spaced in time. */
    interrupt(): void;
    wipe(): void;
}

const BLANK = { frame: null, serial: 0, tuning: null, strongest: null, frozenAt: null };

function wiped({ peaks, waterfall }: Picture): Picture {
    return { ...BLANK, peaks: peaks && [], waterfall: waterfall && [] };
}

function isSameAxis(a: RfFrame, b: RfFrame): boolean {
    return a.centerHz === b.centerHz && a.spanHz === b.spanHz && a.binsDbfs.length === b.binsDbfs.length;
}

function withFrame({ serial, tuning, strongest, peaks, waterfall }: Picture, frame: RfFrame): Picture {
    const levels = frame.binsDbfs;
    const row = (): Levels => peakBins(levels, WATERFALL_COLUMNS).map((bin) => levels[bin] ?? -Infinity);
    return {
        frame,
        serial: serial + 1,
        tuning: tuning ?? { centerHz: frame.centerHz, spanHz: frame.spanHz },
        strongest: strongest ?? strongestPoint(frame),
        peaks: peaks && levels.map((level, bin) => Math.max(level, peaks[bin] ?? level)),
        waterfall: waterfall && [row(), ...waterfall.slice(0, WATERFALL_ROWS - 1)],
        frozenAt: null,
    };
}

export function keepPicture(): PictureKeeper {
    const store = createStore<Picture>(() => ({ ...BLANK, peaks: null, waterfall: null }));
    let drawnAt = 0;
    let wasInterrupted = false;

    function draw(frame: RfFrame, renewsReadout: boolean): void {
        let before = store.getState();
        if (before.frozenAt !== null) return;
        if (before.frame && !isSameAxis(before.frame, frame)) before = wiped(before);
        if (wasInterrupted) before = { ...before, waterfall: before.waterfall && [] };
        wasInterrupted = false;
        drawnAt = Date.now();
        store.setState(withFrame(renewsReadout ? { ...before, strongest: null } : before, frame), true);
    }

    function toggleFreeze(): void {
        const { frame, frozenAt } = store.getState();
        if (!frame) return;
        wasInterrupted = true;
        store.setState({ frozenAt: frozenAt === null ? drawnAt : null, strongest: strongestPoint(frame) });
    }

    return {
        picture: store,
        controls: {
            toggleFreeze,
            togglePeakHold: () => store.setState(({ peaks }) => ({ peaks: peaks ? null : [] })),
            toggleWaterfall: () => store.setState(({ waterfall }) => ({ waterfall: waterfall ? null : [] })),
        },
        draw,
        interrupt: () => (wasInterrupted = true),
        wipe: () => store.setState(wiped, true),
    };
}
