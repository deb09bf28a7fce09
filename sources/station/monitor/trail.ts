import type { Instant } from '@/station/model/identity';

/** Recent values, oldest first. */
export type Trail = readonly { at: Instant; value: number }[];

export interface TrailShape {
    /** A later value within one step replaces the earlier. */
    stepMs: number;
    spanMs: number;
}

/** A missing value ends the trail, so that no line is drawn across a time that was not measured. */
export function extendTrail(trail: Trail, value: number | null, { stepMs, spanMs }: TrailShape): Trail {
    if (value === null) return [];
    const at = Date.now();
    const stepStart = at - (at % stepMs);
    return [...trail.filter((point) => point.at >= at - spanMs && point.at < stepStart), { at, value }];
}
