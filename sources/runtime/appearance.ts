import { z } from 'zod';
import { keepValue, type KeptValue } from '@/storage/keptValue';
import type { Records } from '@/storage/records';

export const THEME_CHOICES = ['system', 'light', 'dark'] as const;
export type ThemeChoice = (typeof THEME_CHOICES)[number];
export type Appearance = KeptValue<ThemeChoice>;

export function keepAppearance(preferences: Records): Appearance {
    return keepValue<ThemeChoice>(preferences, 'theme', { version: 1, schema: z.enum(THEME_CHOICES) }, 'system');
}
