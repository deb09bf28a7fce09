import type { IqPoint } from '@/station/model/instruments';
import { peakBins } from '@/station/monitor/spectrum';
import { depthOf, iqPosition, UNITS_PER_POINT, type Box } from './scales';

/** A position from 0 to 1, in units along a side of that many points. */
export const place = (position: number, side: number): number => Math.round(position * side * UNITS_PER_POINT);

/** At most one level per point of width, written as steps from each to the next, which is half as much to parse. */
export function tracePath(levels: readonly number[], { width, height }: Box): string {
    const steps: number[] = [];
    const pen = { x: 0, y: 0 };
    for (const bin of peakBins(levels, Math.ceil(width))) {
        const x = place(bin / levels.length, width);
        const y = place(depthOf(levels[bin] ?? 0), height);
        steps.push(x - pen.x, y - pen.y);
        pen.x = x;
        pen.y = y;
    }
    return steps.length > 0 ? `m${steps.join(' ')}H${place(1, width)}` : '';
}

/** Strokes too short to see, which round caps turn into dots. */
export function dotsPath(points: readonly IqPoint[], { width, height }: Box): string {
    return points.map(([i, q]) => `M${place(iqPosition(i), width)} ${place(iqPosition(-q), height)}h1`).join('');
}

export function verticalsPath(positions: readonly number[], { width, height }: Box): string {
    return positions.map((position) => `M${place(position, width)} 0V${place(1, height)}`).join('');
}

export function horizontalsPath(positions: readonly number[], { width, height }: Box): string {
    return positions.map((position) => `M0 ${place(position, height)}H${place(1, width)}`).join('');
}
