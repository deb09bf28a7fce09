import type { IqPoint } from '@/station/model/instruments';
import { peakBins } from '@/station/monitor/spectrum';
import { depthOf, iqPosition, SIDE } from './scales';

const place = (position: number): number => Math.round(position * SIDE);

export function tracePath(levels: readonly number[], maxColumns: number): string {
    const points = peakBins(levels, maxColumns).map(
        (bin) => `${place(bin / levels.length)} ${place(depthOf(levels[bin] ?? 0))}`,
    );
    return points.length > 0 ? `M${points.join('L')}H${SIDE}` : '';
}

/** Strokes too short to see, which round caps turn into dots. */
export function dotsPath(points: readonly IqPoint[]): string {
    return points.map(([i, q]) => `M${place(iqPosition(i))} ${place(iqPosition(-q))}h1`).join('');
}

export function verticalsPath(positions: readonly number[]): string {
    return positions.map((position) => `M${place(position)} 0V${SIDE}`).join('');
}

export function horizontalsPath(positions: readonly number[]): string {
    return positions.map((position) => `M0 ${place(position)}H${SIDE}`).join('');
}
