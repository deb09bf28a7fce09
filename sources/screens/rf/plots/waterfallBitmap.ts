import { fromByteArray } from 'base64-js';
import { range } from 'es-toolkit';
import { encode } from 'fast-bmp';
import type { Rgb } from '@/theme/plots';
import { depthOf } from './scales';

const SHADES = 128;

/** Blends a ramp into evenly spaced shades. */
export function paletteOf(ramp: readonly Rgb[]): Rgb[] {
    return range(SHADES).map((shade) => {
        const along = (shade / (SHADES - 1)) * (ramp.length - 1);
        const blend = (channel: 0 | 1 | 2): number => {
            const [from = 0, to = 0] = [ramp[Math.floor(along)]?.[channel], ramp[Math.ceil(along)]?.[channel]];
            return Math.round(from + (to - from) * (along % 1));
        };
        return [blend(0), blend(1), blend(2)];
    });
}

/** A pixel per level, as a data URI. Undefined when there is nothing to draw. */
export function waterfallBitmap(rows: readonly (readonly number[])[], palette: readonly Rgb[]): string | undefined {
    const width = rows[0]?.length;
    if (!width) return undefined;

    const data = new Uint8Array(3 * width * rows.length);
    let offset = 0;
    for (const row of rows) {
        for (const dbfs of row) {
            const shade = palette[Math.round((1 - depthOf(dbfs)) * (SHADES - 1))];
            for (let channel = 0; channel < 3; channel++) data[offset++] = shade?.[channel] ?? 0;
        }
    }
    const bitmap = encode({ data, width, height: rows.length, channels: 3, bitsPerPixel: 24 });
    return `data:image/bmp;base64,${fromByteArray(bitmap)}`;
}
