import { clamp } from 'es-toolkit';
import type { RfFrame } from '@/station/model/instruments';

export type Tuning = Pick<RfFrame, 'centerHz' | 'spanHz'>;

export interface SpectrumPoint {
    hz: number;
    dbfs: number;
}

/** Where a frequency lies across the plot, from 0 to 1. */
export function positionOf({ centerHz, spanHz }: Tuning, hz: number): number {
    return 0.5 + (hz - centerHz) / spanHz;
}

function pointOf({ centerHz, spanHz, binsDbfs }: RfFrame, bin: number): SpectrumPoint | null {
    const dbfs = binsDbfs[bin];
    return dbfs === undefined ? null : { hz: centerHz + (bin / binsDbfs.length - 0.5) * spanHz, dbfs };
}

/** The bin nearest to a position across the plot. */
export function pointAt(frame: RfFrame, position: number): SpectrumPoint | null {
    const { length } = frame.binsDbfs;
    return pointOf(frame, clamp(Math.round(position * length), 0, length - 1));
}

/** The strongest bin of each column, so that a narrow spur survives on a plot with fewer columns than bins. */
export function peakBins(levels: readonly number[], maxColumns: number): number[] {
    const columnsPerBin = Math.min(1, maxColumns / levels.length);
    const peaks: number[] = [];
    let highest = -Infinity;
    levels.forEach((level, bin) => {
        const column = Math.floor(bin * columnsPerBin);
        if (column < peaks.length && level <= highest) return;
        peaks[column] = bin;
        highest = level;
    });
    return peaks;
}

export function strongestPoint(frame: RfFrame): SpectrumPoint | null {
    return pointOf(frame, peakBins(frame.binsDbfs, 1)[0] ?? 0);
}
