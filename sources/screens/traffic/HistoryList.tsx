import { useMemo, type ReactElement, type ReactNode } from 'react';
import { PageList } from '@/components/PageList';
import type { Occurrence } from '@/station/model/traffic';
import { useHeldWhile } from './useHeldWhile';
import { useScrolledAway } from './useScrolledAway';

interface HistoryListProps<Entry> {
    /** Newest first. */
    entries: readonly Entry[];
    /** Whatever chose the entries. */
    filter?: unknown;
    renderRow(entry: Entry): ReactNode;
    onEndReached(): void;
    footer?: ReactElement;
}

const idOf = ({ id }: Occurrence): string => id;

/** New entries wait while the reader is further down, so that no row moves. */
export function HistoryList<Entry extends Occurrence>({
    entries,
    filter,
    footer,
    ...list
}: HistoryListProps<Entry>): ReactNode {
    const { isAway, watch } = useScrolledAway(filter);
    const topId = useHeldWhile(isAway, entries[0]?.id);
    const items = useMemo(() => entries.slice(Math.max(0, entries.map(idOf).indexOf(topId ?? ''))), [entries, topId]);
    return <PageList {...list} {...watch} items={items} keyOf={idOf} ListFooterComponent={footer} />;
}
