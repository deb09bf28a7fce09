import type { UseQueryResult } from '@tanstack/react-query';
import { useCallback, useMemo, type ReactElement, type ReactNode } from 'react';
import { PageList } from '@/components/PageList';
import { PageBar, PageScroll } from '@/components/PageScroll';
import { LiveValues } from '@/screens/shared/LiveValues';
import { QueryView } from '@/screens/shared/QueryView';

interface StationKeptListProps<Entry> {
    query: UseQueryResult<unknown>;
    /** Newest first. */
    entries: readonly Entry[] | undefined;
    renderEntry(entry: Entry): ReactNode;
    empty: ReactNode;
    footer?: ReactElement;
}

interface Numbered<Entry> {
    key: string;
    entry: Entry;
}

const keyOf = ({ key }: Numbered<unknown>): string => key;

/** A list that the station keeps. Its entries have no ids, so they are counted from the oldest. */
export function StationKeptList<Entry>({
    query,
    entries,
    renderEntry,
    empty,
    footer,
}: StationKeptListProps<Entry>): ReactNode {
    const items = useMemo(() => entries?.map((entry, at) => ({ entry, key: String(entries.length - at) })), [entries]);
    const renderRow = useCallback(({ entry }: Numbered<Entry>) => renderEntry(entry), [renderEntry]);

    if (!items?.length) {
        return (
            <PageScroll>
                <QueryView query={query}>{() => empty}</QueryView>
            </PageScroll>
        );
    }
    return (
        <LiveValues>
            {query.isError && (
                <PageBar>
                    <QueryView query={query}>{() => null}</QueryView>
                </PageBar>
            )}
            <PageList items={items} keyOf={keyOf} renderRow={renderRow} ListFooterComponent={footer} />
        </LiveValues>
    );
}
