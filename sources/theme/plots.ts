export type Rgb = readonly [red: number, green: number, blue: number];

/** From the weakest level to the strongest. Brightness rises all the way, so it reads without colour vision. */
export const WATERFALL_RAMPS: Record<'live' | 'dimmed', readonly Rgb[]> = {
    live: [
        [8, 6, 24],
        [38, 22, 84],
        [104, 40, 134],
        [182, 56, 120],
        [246, 118, 92],
        [254, 206, 138],
        [255, 253, 225],
    ],
    dimmed: [
        [70, 70, 76],
        [230, 230, 235],
    ],
};
