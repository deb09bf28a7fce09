import { clamp, range } from 'es-toolkit';
import { positionOf, type Tuning } from '@/station/monitor/spectrum';

/** A plot's size in points. */
export interface Box {
    width: number;
    height: number;
}

/** Paths are written in whole units. */
export const UNITS_PER_POINT = 4;

/** Fixed, so that a level which moves on the plot has really moved. */
export const FLOOR_DBFS = -140;
export const LEVEL_TICKS = range(0, FLOOR_DBFS - 1, -20);

/** How far the scatter reaches from its centre. The ideal symbols lie at 1. */
const IQ_REACH = 1.5;

const STEPS_HZ = range(1, 10).flatMap((power) => [1, 2, 5].map((factor) => factor * 10 ** power));
const CHARACTER_WIDTH = 6.6;
const LABEL_GAP = 12;

/** From 0 at full scale to 1 at the floor. */
export function depthOf(dbfs: number): number {
    return clamp(dbfs / FLOOR_DBFS, 0, 1);
}

/** An I coordinate, or a negated Q, as a position from 0 to 1. */
export function iqPosition(coordinate: number): number {
    return clamp(0.5 + coordinate / (2 * IQ_REACH), 0, 1);
}

interface FrequencyTick {
    position: number;
    /** In MHz. */
    label: string;
}

export function labelWidth(label: string): number {
    return label.length * CHARACTER_WIDTH;
}

function inMegahertz(hz: number, stepHz: number): string {
    return (hz / 1e6).toFixed(Math.max(0, 6 - Math.floor(Math.log10(stepHz))));
}

/** As many round frequencies as can be labelled across this width. */
export function frequencyTicks(tuning: Tuning, width: number): FrequencyTick[] {
    const { centerHz, spanHz } = tuning;
    const step = STEPS_HZ.find((hz) => (hz / spanHz) * width >= labelWidth(inMegahertz(centerHz, hz)) + LABEL_GAP);
    if (!step) return [];
    const counts = range(Math.ceil((centerHz - spanHz / 2) / step), Math.floor((centerHz + spanHz / 2) / step) + 1);
    return counts.map((count) => ({
        position: positionOf(tuning, count * step),
        label: inMegahertz(count * step, step),
    }));
}
