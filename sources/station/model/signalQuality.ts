import type { Signal, SignalUnit } from './radio';

/** From worst to best. */
export const SIGNAL_QUALITIES = ['weak', 'fair', 'good', 'strong'] as const;
export type SignalQuality = (typeof SIGNAL_QUALITIES)[number];

/** The usual range of each unit, and where each quality above `weak` begins. dBFS follows FlowStation's own bar. */
export const SIGNAL_SCALES: Record<SignalUnit, { floor: number; ceiling: number; steps: readonly number[] }> = {
    dBm: { floor: -115, ceiling: -55, steps: [-100, -90, -75] },
    dBFS: { floor: -60, ceiling: -10, steps: [-40, -30, -20] },
};

export function signalQuality({ value, unit }: Signal): SignalQuality {
    return SIGNAL_QUALITIES[SIGNAL_SCALES[unit].steps.filter((step) => value >= step).length] ?? 'strong';
}
