import type { Callsign } from '@/station/model/callsign';
import type { Gssi, Issi } from '@/station/model/identity';

export interface FleetRadio {
    issi: Issi;
    talkgroups: Gssi[];
    usualDbm: number;
    energySaving: boolean;
}

const FIRST_ISSI = 2_620_001;

export const TALKGROUP_NAMES: ReadonlyMap<Gssi, string> = new Map([
    [9, 'Local'],
    [91, 'Worldwide'],
    [262, 'National'],
]);

/** The callsigns are made up, and two radios are not in the directory. */
const PATTERNS: (Omit<FleetRadio, 'issi' | 'energySaving'> & { listed?: Callsign })[] = [
    { talkgroups: [91, 262], usualDbm: -68, listed: { callsign: 'DL0ALFA', flag: '🇩🇪' } },
    { talkgroups: [9, 91], usualDbm: -79, listed: { callsign: 'DK0BRAV', flag: '🇩🇪' } },
    { talkgroups: [91], usualDbm: -84, listed: { callsign: 'OE0CHAR', flag: '🇦🇹' } },
    { talkgroups: [9], usualDbm: -95, listed: { callsign: 'YO0DELT', flag: '🇷🇴' } },
    { talkgroups: [9, 262], usualDbm: -62, listed: { callsign: 'DM0ECHO', flag: '🇩🇪' } },
    { talkgroups: [9, 91, 262], usualDbm: -81, listed: { callsign: 'PA0FOXT', flag: '🇳🇱' } },
    { talkgroups: [262], usualDbm: -106, listed: { callsign: 'DO0GOLF', flag: '🇩🇪' } },
    { talkgroups: [9], usualDbm: -86 },
    { talkgroups: [91, 2621], usualDbm: -71, listed: { callsign: 'SP0INDI', flag: '🇵🇱' } },
    { talkgroups: [9, 2621], usualDbm: -97, listed: { callsign: 'DB0KILO', flag: '🇩🇪' } },
    { talkgroups: [262, 2621], usualDbm: -83, listed: { callsign: 'OK0LIMA', flag: '🇨🇿' } },
    { talkgroups: [], usualDbm: -93 },
];

export function createFleet(size: number = PATTERNS.length): FleetRadio[] {
    return Array.from({ length: Math.ceil(size / PATTERNS.length) }, () => PATTERNS)
        .flat()
        .slice(0, size)
        .map(({ talkgroups, usualDbm }, index) => ({
            issi: FIRST_ISSI + index,
            talkgroups,
            usualDbm,
            energySaving: index % 5 === 4,
        }));
}

export function directoryEntry(issi: Issi): Callsign | null {
    return PATTERNS[issi - FIRST_ISSI]?.listed ?? null;
}
