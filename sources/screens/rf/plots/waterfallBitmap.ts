import { fromByteArray } from 'base64-js';
import { range } from 'es-toolkit';
import { GifWriter } from 'omggif';
import type { Rgb } from '@/theme/plots';
import { depthOf } from './scales';

const SHADES = 64;
const HEADER_BYTES = 512;

const shaded = new WeakMap<readonly number[], number[]>();

/** A row is drawn again with every frame, but shaded only once. */
function shadesOf(row: readonly number[]): number[] {
    const shades = shaded.get(row) ?? row.map((dbfs) => Math.round((1 - depthOf(dbfs)) * (SHADES - 1)));
    shaded.set(row, shades);
    return shades;
}

/** Blends a ramp into evenly spaced 0xRRGGBB shades. */
export function paletteOf(ramp: readonly Rgb[]): number[] {
    return range(SHADES).map((shade) => {
        const along = (shade / (SHADES - 1)) * (ramp.length - 1);
        const [from = [], to = []] = [ramp[Math.floor(along)], ramp[Math.ceil(along)]];
        const channels = from.map((start, channel) => start + ((to[channel] ?? start) - start) * (along % 1));
        return channels.reduce((color, value) => (color << 8) | Math.round(value), 0);
    });
}

/** A pixel per level, as a GIF's data URI. Rows yet to come have the floor's shade. Null when there are none at all. */
export function waterfallBitmap(
    rows: readonly (readonly number[])[],
    height: number,
    palette: number[],
): string | null {
    const width = rows[0]?.length;
    if (!width) return null;

    const blank = new Array<number>(width * (height - rows.length)).fill(0);
    const pixels = new Array<number>().concat(...rows.map(shadesOf), blank);
    // No pixel takes more than 12 bits.
    const bytes = new Uint8Array(HEADER_BYTES + 2 * pixels.length);
    const writer = new GifWriter(bytes, width, height, { palette });
    writer.addFrame(0, 0, width, height, pixels);
    return `data:image/gif;base64,${fromByteArray(bytes.subarray(0, writer.end()))}`;
}
