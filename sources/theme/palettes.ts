export type Tone = 'neutral' | 'good' | 'warning' | 'danger' | 'info' | 'brand' | 'teal';

interface Shades {
    /** For dots, bars and traces. */
    solid: string;
    /** Readable on the page, on a card and on this tone's fill. */
    text: string;
    fill: string;
}

const lightTones: Record<Tone, Shades> = {
    neutral: { solid: '#8E8E93', text: '#5F5E66', fill: '#E6E6EB' },
    good: { solid: '#2DB350', text: '#17702F', fill: '#E3F6E8' },
    warning: { solid: '#F08C00', text: '#8F4E00', fill: '#FFF1DC' },
    danger: { solid: '#FF3B30', text: '#C0201A', fill: '#FFE9E7' },
    info: { solid: '#007AFF', text: '#005BC2', fill: '#E3F0FF' },
    brand: { solid: '#5E52A7', text: '#5E52A7', fill: '#ECE9FA' },
    teal: { solid: '#2BA5BC', text: '#0B6878', fill: '#DFF4F8' },
};

const darkTones: Record<Tone, Shades> = {
    neutral: { solid: '#8E8E93', text: '#ABAAB3', fill: '#323237' },
    good: { solid: '#32D74B', text: '#55DE6A', fill: '#1D3523' },
    warning: { solid: '#FF9F0A', text: '#FFB340', fill: '#3D2E16' },
    danger: { solid: '#FF453A', text: '#FF8A80', fill: '#42201F' },
    info: { solid: '#0A84FF', text: '#6DB6FF', fill: '#182E47' },
    brand: { solid: '#A99CF5', text: '#C8BFFF', fill: '#2F2B4A' },
    teal: { solid: '#40C8E0', text: '#5FD4E8', fill: '#17353B' },
};

export const lightPalette = {
    tones: lightTones,
    colors: {
        page: '#F2F2F7',
        card: '#FFFFFF',
        raised: '#E6E6EB',
        chosen: '#FFFFFF',
        input: '#F2F2F5',
        divider: '#E5E5EA',
        pressed: '#E9E9EE',
        text: '#18171C',
        secondary: '#5F5E66',
        faint: '#B4B4BA',
        button: '#18171C',
        onButton: '#FFFFFF',
        activeTab: '#18171C',
        alarm: '#CC2119',
        /** On `activeTab` and `alarm`, and a switch's thumb. */
        onStrong: '#FFFFFF',
        scrim: 'rgba(0, 0, 0, 0.45)',
        shadow: 'rgba(24, 23, 28, 0.1)',
    },
};

export const darkPalette: typeof lightPalette = {
    tones: darkTones,
    colors: {
        page: '#131316',
        card: '#212125',
        raised: '#323237',
        chosen: '#4E4D56',
        input: '#2E2E33',
        divider: '#34343A',
        pressed: '#2E2E33',
        text: '#FFFFFF',
        secondary: '#ABAAB3',
        faint: '#64646B',
        button: '#FFFFFF',
        onButton: '#18171C',
        activeTab: '#5E5CE6',
        alarm: '#CC2119',
        onStrong: '#FFFFFF',
        scrim: 'rgba(0, 0, 0, 0.65)',
        shadow: 'rgba(0, 0, 0, 0.4)',
    },
};
