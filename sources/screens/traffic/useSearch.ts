import { useCallback, useEffect, useMemo, useState } from 'react';
import { useLive } from '@/hooks/useLive';
import type { Occurrence } from '@/station/model/traffic';
import { createSearch, holdAll, type Found, type Searchable } from '@/station/traffic/search';

const PAGE_SIZE = 60;

/** The newest matches in the device's history, a page at a time. Keep both arguments stable. */
export function useSearch<Entry extends Occurrence>(
    archives: readonly Searchable<Entry>[],
    matches?: (entry: Entry) => boolean,
): Found<Entry> & { showMore(): void } {
    const search = useMemo(() => createSearch(archives, matches), [archives, matches]);
    const [depth, setDepth] = useState({ search, wanted: PAGE_SIZE });
    const wanted = depth.search === search ? depth.wanted : PAGE_SIZE;
    const found = useLive({ subscribe: search.subscribe, getState: () => search.find(wanted) });
    const isSearching = found.extent === 'searching';
    const hasMore = found.extent === 'more';

    useEffect(() => holdAll(archives), [archives]);
    useEffect(() => {
        if (!isSearching) return;
        const superseded = new AbortController();
        void search.load(wanted, superseded.signal);
        return () => superseded.abort();
    }, [isSearching, search, wanted]);

    const showMore = useCallback(() => {
        if (hasMore) setDepth({ search, wanted: wanted + PAGE_SIZE });
    }, [hasMore, search, wanted]);

    return { ...found, showMore };
}
