import Fuse from 'fuse.js/basic';
import type { Gssi, Issi } from '@/station/model/identity';

export interface SearchableRadio {
    issi: Issi;
    /** Its own name and its callsign. */
    names: string[];
    talkgroups: readonly Gssi[];
    talkgroupNames: string[];
}

/** Digits match as typed, within an ISSI or as a whole talkgroup. Anything else matches names loosely, best first. */
export function createRadioSearch(radios: readonly SearchableRadio[]): (query: string) => Issi[] {
    const fuse = new Fuse(radios, {
        keys: ['names', 'talkgroupNames'],
        threshold: 0.3,
        ignoreLocation: true,
        ignoreDiacritics: true,
    });

    return (query) => {
        const digits = query.replace(/[\s-]/g, '');
        if (!/^\d+$/.test(digits)) return fuse.search(query.trim()).map(({ item }) => item.issi);
        return radios
            .filter(
                ({ issi, names, talkgroups }) =>
                    [String(issi), ...names].some((text) => text.includes(digits)) ||
                    talkgroups.includes(Number(digits)),
            )
            .map((radio) => radio.issi);
    };
}
