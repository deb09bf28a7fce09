import { compact, sortBy } from 'es-toolkit';
import { useMemo, useState } from 'react';
import { useConnection } from '@/hooks/useConnection';
import { useLive } from '@/hooks/useLive';
import type { Issi } from '@/station/model/identity';
import { createRadioSearch, type SearchableRadio } from './radioSearch';

export type RadioSort = 'issi' | 'name' | 'signal';

interface RadioOrder {
    issis: readonly Issi[];
    sort: RadioSort;
    setSort(sort: RadioSort): void;
}

const AFTER_EVERY_NAME = '\uffff';

function useSearchableRadios(): SearchableRadio[] {
    const connection = useConnection();
    const radios = useLive(connection.live.radios);
    const stationNames = useLive(connection.live.talkgroupNames);
    const ownNames = useLive(connection.names);
    const callsigns = useLive(connection.callsigns);

    return useMemo(
        () =>
            [...(radios?.values() ?? [])].map(({ issi, talkgroups }) => ({
                issi,
                talkgroups,
                names: compact([ownNames.radios[issi], callsigns.get(issi)?.callsign]),
                talkgroupNames: compact(talkgroups.flatMap((id) => [ownNames.talkgroups[id], stationNames.get(id)])),
            })),
        [radios, stationNames, ownNames, callsigns],
    );
}

export function useRadioOrder(query: string): RadioOrder {
    const { signals } = useConnection().live;
    const radios = useSearchableRadios();
    // The signals as they stood when the sort was chosen. Live ones would shuffle the rows under the finger.
    const [{ sort, strengths }, setChoice] = useState({
        sort: 'issi' as RadioSort,
        strengths: new Map<Issi, number>(),
    });

    const sorted = useMemo(() => {
        const rank = ({ issi, names }: SearchableRadio): number | string => {
            if (sort === 'name') return names[0]?.toLowerCase() ?? AFTER_EVERY_NAME;
            return sort === 'signal' ? (strengths.get(issi) ?? Infinity) : issi;
        };
        return sortBy(radios, [rank, 'issi']);
    }, [radios, sort, strengths]);

    const isSearching = query.trim() !== '';
    const search = useMemo(() => (isSearching ? createRadioSearch(sorted) : null), [isSearching, sorted]);

    return {
        issis: useMemo(() => search?.(query) ?? sorted.map((radio) => radio.issi), [search, query, sorted]),
        sort,
        setSort(chosen) {
            const { latest } = signals.getState();
            setChoice({
                sort: chosen,
                strengths: new Map(radios.map(({ issi }) => [issi, latest(issi)?.value ?? Infinity])),
            });
        },
    };
}
