import { Platform } from 'react-native';

export const space = { none: 0, xs: 4, sm: 8, md: 12, lg: 16, xl: 20, xxl: 24 } as const;
export type Space = keyof typeof space;

export const radius = {
    field: 8,
    banner: 12,
    card: Platform.select({ ios: 10, default: 16 }),
    dialog: 18,
    pill: 999,
} as const;

export const size = {
    target: 44,
    row: Platform.select({ ios: 48, default: 56 }),
    header: 56,
    /** The bar under a long form, with its margins. */
    editBar: 68,
    page: 880,
    widePage: 1200,
} as const;
