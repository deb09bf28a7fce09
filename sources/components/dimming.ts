import { createContext, useContext } from 'react';
import type { lightPalette, Tone } from '@/theme/palettes';

export type Ink = Tone | 'text' | 'secondary' | 'faint' | 'onButton' | 'onStrong' | 'alarm';

/** True around values that are no longer current. Every primitive inside turns grey. */
export const Dimmed = createContext(false);

export function useTone(tone: Tone): Tone {
    return useContext(Dimmed) ? 'neutral' : tone;
}

export function useInk(ink: Ink): Ink {
    const keepsItsColor = ink === 'onButton' || ink === 'onStrong' || ink === 'faint';
    return useContext(Dimmed) && !keepsItsColor ? 'secondary' : ink;
}

export function inkColor({ colors, tones }: typeof lightPalette, ink: Ink): string {
    return ink in tones ? tones[ink as Tone].text : colors[ink as Exclude<Ink, Tone>];
}
