import { darkPalette, lightPalette } from '@/theme/palettes';

export type Inks = Record<'card' | 'text' | 'secondary' | 'brand' | 'danger' | 'alarm' | 'onAlarm', `#${string}`>;

function inksOf({ colors, tones }: typeof lightPalette): Inks {
    const { card, text, secondary, alarm, onStrong } = colors;
    return {
        card,
        text,
        secondary,
        alarm,
        onAlarm: onStrong,
        brand: tones.brand.text,
        danger: tones.danger.text,
    } as Inks;
}

/** The theme's colours for what the system draws, which follows the system's light or dark setting. */
export const INKS = { light: inksOf(lightPalette), dark: inksOf(darkPalette) };
