import { useCallback, useEffect, useMemo, useState } from 'react';
import { useLive } from '@/hooks/useLive';
import type { Occurrence } from '@/station/model/traffic';
import { createSearch, holdAll, type Found, type Searchable } from '@/station/traffic/search';

/** The newest matches in the device's history, a page at a time. Keep the arguments stable. */
export function useSearch<Entry extends Occurrence>(
    archives: readonly Searchable<Entry>[],
    matches?: (entry: Entry) => boolean,
    pageSize = 60,
): Found<Entry> & { showMore(): void } {
    const search = useMemo(() => createSearch(archives, matches), [archives, matches]);
    const [depth, setDepth] = useState({ search, wanted: pageSize });
    const wanted = depth.search === search ? depth.wanted : pageSize;
    const found = useLive({ subscribe: search.subscribe, getState: () => search.find(wanted) });
    const isSearching = found.extent === 'searching';
    // A list asks only once per length, so a full page counts even while the search for more goes on.
    const hasMore = found.extent !== 'all' && found.entries.length === wanted;

    useEffect(() => holdAll(archives), [archives]);
    useEffect(() => {
        if (!isSearching) return;
        const superseded = new AbortController();
        void search.load(wanted, superseded.signal);
        return () => superseded.abort();
    }, [isSearching, search, wanted]);

    const showMore = useCallback(() => {
        if (hasMore) setDepth({ search, wanted: wanted + pageSize });
    }, [hasMore, pageSize, search, wanted]);

    return { ...found, showMore };
}
