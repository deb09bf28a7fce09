/** Far above what a real station sends, so that a broken one cannot exhaust the phone. */
export const LIMITS = {
    frameCharacters: 4_000_000,
    replyBytes: 8_000_000,
    radios: 10_000,
    calls: 1_000,
    emergencies: 1_000,
    logLineCharacters: 4_000,
} as const;
