import type { SensorKind } from '@/station/model/instruments';
import { words } from '@/text';
import { formatReading } from '@/text/format';

const { units } = words.instruments;

export function formatSensor(kind: SensorKind, value: number | null | undefined): string {
    return formatReading(value, kind === 'temperature' ? 1 : 2, units[kind]);
}

/** Five decimals where a carrier's 6.25 kHz offset needs them. */
export function formatFrequency(hz: number | null): string {
    return formatReading(hz && hz / 1e6, hz && hz % 100 === 50 ? 5 : 4, units.mhz);
}
