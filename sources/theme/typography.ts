const sans = 'IBMPlexSans_400Regular';
const sansStrong = 'IBMPlexSans_600SemiBold';
const mono = 'IBMPlexMono_400Regular';
const monoStrong = 'IBMPlexMono_600SemiBold';

export const typography = {
    display: { fontFamily: sansStrong, fontSize: 34, lineHeight: 42, letterSpacing: -0.6 },
    title: { fontFamily: sansStrong, fontSize: 20, lineHeight: 28 },
    heading: { fontFamily: sansStrong, fontSize: 17, lineHeight: 22 },
    body: { fontFamily: sans, fontSize: 16, lineHeight: 22 },
    bodyStrong: { fontFamily: sansStrong, fontSize: 16, lineHeight: 22 },
    detail: { fontFamily: sans, fontSize: 14, lineHeight: 20 },
    detailStrong: { fontFamily: sansStrong, fontSize: 14, lineHeight: 20 },
    caption: { fontFamily: sans, fontSize: 12, lineHeight: 16 },
    captionStrong: { fontFamily: sansStrong, fontSize: 12, lineHeight: 16 },
    tiny: { fontFamily: sansStrong, fontSize: 11, lineHeight: 14 },
    section: { fontFamily: sans, fontSize: 13, lineHeight: 18, letterSpacing: 0.3, textTransform: 'uppercase' },
    label: { fontFamily: sansStrong, fontSize: 12, lineHeight: 16, letterSpacing: 0.4, textTransform: 'uppercase' },
    readout: { fontFamily: monoStrong, fontSize: 22, lineHeight: 28 },
    mono: { fontFamily: mono, fontSize: 15, lineHeight: 22 },
    monoStrong: { fontFamily: monoStrong, fontSize: 15, lineHeight: 22 },
    monoDetail: { fontFamily: mono, fontSize: 13, lineHeight: 20 },
    monoCaption: { fontFamily: mono, fontSize: 12, lineHeight: 16 },
} as const;

export type TextVariant = keyof typeof typography;
