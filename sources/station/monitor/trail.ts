import type { Instant } from '@/station/model/identity';

/** Recent values, oldest first. */
export type Trail = readonly { at: Instant; value: number }[];

export interface TrailShape {
    /** Only the first value of each step is kept. */
    stepMs: number;
    spanMs: number;
}

/** A missing value ends the trail, so that no line is drawn across a time that was not measured. */
export function extendTrail(trail: Trail, value: number | null, { stepMs, spanMs }: TrailShape): Trail {
    if (value === null) return trail.length > 0 ? [] : trail;
    const at = Date.now();
    const last = trail.at(-1);
    if (last && Math.floor(last.at / stepMs) === Math.floor(at / stepMs)) return trail;
    return [...trail.filter((point) => point.at >= at - spanMs && point.at < at), { at, value }];
}
