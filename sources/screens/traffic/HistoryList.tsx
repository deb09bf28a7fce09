import { useMemo, type ReactElement, type ReactNode } from 'react';
import { PageList } from '@/components/PageList';
import { useHeldWhile } from '@/components/useHeldWhile';
import type { Occurrence } from '@/station/model/traffic';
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

/** A keystroke in a search can change every row that is drawn. */
const DRAW_DISTANCE = 200;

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
    return (
        <PageList
            {...list}
            {...watch}
            items={items}
            keyOf={idOf}
            drawDistance={DRAW_DISTANCE}
            ListFooterComponent={footer}
        />
    );
}
