import { z } from 'zod';
import type { ConfigEdit, ConfigTable, KeyPath } from '@/station/model/config';
import { valueAt } from '../document/values';

export interface TunedCarrier {
    number: number;
    downlinkHz: number;
    uplinkHz: number;
}

export const SDR_TABLE = ['phy_io', 'soapysdr'] as const;

/** The SDR's keys for each direction. */
export const DIRECTIONS = [
    { link: 'downlinkHz', tuning: 'tx_freq', centre: 'tx_center_freq' },
    { link: 'uplinkHz', tuning: 'rx_freq', centre: 'rx_center_freq' },
] as const;

/** In kHz, by `duplex_spacing` and then by `freq_band`. */
const SPACINGS: readonly Partial<Record<number, number>>[] = [
    { 1: 1600, 2: 10_000, 3: 10_000, 4: 10_000, 5: 10_000, 6: 10_000 },
    { 1: 4500, 3: 36_000, 4: 7000, 8: 45_000 },
    { 0: 0, 1: 0, 2: 0, 3: 0, 4: 0, 5: 0, 6: 0, 7: 0, 8: 0 },
    { 3: 8000, 4: 8000, 8: 18_000 },
    { 3: 18_000, 4: 5000, 6: 30_000, 7: 30_000 },
    { 4: 9500 },
];

const cellSchema = z.object({
    freq_band: z.int(),
    main_carrier: z.int(),
    freq_offset: z.int(),
    duplex_spacing: z.int(),
    reverse_operation: z.boolean(),
    custom_duplex_spacing: z.int().optional(),
    secondary_carrier: z.int().optional(),
    dual_carrier_enabled: z.boolean().default(true),
});

export function isTuningKey([table, key = '']: KeyPath): boolean {
    return table === 'cell_info' && Object.hasOwn(cellSchema.shape, key);
}

/** The carriers that these values put on the air, the main one first. Empty when they give no frequency. */
export function carriersOf(values: ConfigTable | null): TunedCarrier[] {
    const cell = cellSchema.safeParse(values?.cell_info).data;
    if (!cell) return [];
    const spacingHz = cell.custom_duplex_spacing ?? (SPACINGS[cell.duplex_spacing]?.[cell.freq_band] ?? NaN) * 1000;
    if (Number.isNaN(spacingHz)) return [];

    const secondary = cell.dual_carrier_enabled ? cell.secondary_carrier : undefined;
    return [cell.main_carrier, ...(secondary === undefined ? [] : [secondary])].map((number) => {
        const downlinkHz = cell.freq_band * 100_000_000 + number * 25_000 + cell.freq_offset;
        return { number, downlinkHz, uplinkHz: downlinkHz + (cell.reverse_operation ? spacingHz : -spacingHz) };
    });
}

/** The edits that tune the SDR to the main carrier. A centre frequency moves by the same amount. */
export function retuning(values: ConfigTable): ConfigEdit[] {
    const [main] = carriersOf(values);
    if (!main) return [];
    return DIRECTIONS.flatMap(({ link, tuning, centre }) => {
        const tunedHz = valueAt(values, [...SDR_TABLE, tuning]);
        if (typeof tunedHz !== 'number') return [];
        return [tuning, centre].flatMap((key) => {
            const path = [...SDR_TABLE, key];
            const hz = valueAt(values, path);
            return typeof hz === 'number' ? [{ path, value: main[link] + (hz - tunedHz) }] : [];
        });
    });
}
