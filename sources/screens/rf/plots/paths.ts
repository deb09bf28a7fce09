import type { IqPoint } from '@/station/model/instruments';
import { peakBins } from '@/station/monitor/spectrum';
import { depthOf, iqPosition, SIDE } from './scales';

const place = (position: number): number => Math.round(position * SIDE);

/** Written as steps from point to point, which is half as much to parse. */
export function tracePath(levels: readonly number[], maxColumns: number): string {
    const steps: number[] = [];
    const pen = { x: 0, y: 0 };
    for (const bin of peakBins(levels, maxColumns)) {
        const x = place(bin / levels.length);
        const y = place(depthOf(levels[bin] ?? 0));
        steps.push(x - pen.x, y - pen.y);
        pen.x = x;
        pen.y = y;
    }
    return steps.length > 0 ? `m${steps.join(' ')}H${SIDE}` : '';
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
