import { decode } from 'fast-bmp';
import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { dotsPath, tracePath } from './paths';
import { frequencyTicks } from './scales';
import { paletteOf, waterfallBitmap } from './waterfallBitmap';

const BOX = { width: 256, height: 256 };

describe('a trace', () => {
    it('runs from 0 dBFS at the top to −140 at the bottom, and stays inside the plot', () => {
        expect(tracePath([6, -70, -140, -240], BOX)).toBe('m0 0 256 512 256 512 256 0H1024');
    });

    it('is nothing for no bins, and a level line for constant ones', () => {
        expect(tracePath([], BOX)).toBe('');
        expect(tracePath([-35], BOX)).toBe('m0 256H1024');
        expect(tracePath(Array(512).fill(-35), { width: 2, height: 100 })).toBe('m0 100 4 0H8');
    });

    it('keeps a spur of one bin, at its own frequency, however narrow the plot', () => {
        fc.assert(
            fc.property(fc.nat(511), fc.integer({ min: 1, max: 900 }), (bin, columns) => {
                const steps = tracePath(Array(512).fill(-105).with(bin, -35), { ...BOX, width: columns }).matchAll(
                    /(\d+) (-?\d+)/g,
                );
                let [x, y] = [0, 0];
                const points = [...steps].map(([, right, down]) => `${(x += +right)} ${(y += +down)}`);
                expect(points).toContain(`${Math.round((bin / 512) * columns * 4)} 256`);
                expect(points).toHaveLength(Math.min(columns, 512));
            }),
        );
    });
});

it('draws I to the right and Q upwards, out to 1.5', () => {
    expect(
        dotsPath(
            [
                [0, 0],
                [0.75, 0],
                [0, 0.75],
                [-9, -9],
            ],
            BOX,
        ),
    ).toBe('M512 512h1M768 512h1M512 256h1M0 1024h1');
    expect(dotsPath([], BOX)).toBe('');
});

it('labels as many round frequencies as fit', () => {
    const ticks = (spanHz, width) => frequencyTicks({ centerHz: 438_025_000, spanHz }, width);
    expect(
        ticks(600_000, 300)
            .map(({ label }) => label)
            .join(' '),
    ).toBe('437.8 437.9 438.0 438.1 438.2 438.3');
    expect(ticks(50_000, 200)).toEqual([
        { label: '438.00', position: 0 },
        { label: '438.02', position: 0.4 },
        { label: '438.04', position: 0.8 },
    ]);
});

it('gives the waterfall a pixel per level, with the newest row at the top', () => {
    const palette = paletteOf([
        [0, 0, 9],
        [255, 100, 0],
    ]);
    const uri = waterfallBitmap(
        [
            [0, -140],
            [-240, 12],
        ],
        palette,
    );
    const { width, height, data } = decode(Buffer.from(uri.split(',')[1], 'base64'));

    expect([width, height]).toEqual([2, 2]);
    expect([...data]).toEqual([255, 100, 0, 0, 0, 9, 0, 0, 9, 255, 100, 0]);
    expect(waterfallBitmap([[]], palette)).toBeUndefined();
});
