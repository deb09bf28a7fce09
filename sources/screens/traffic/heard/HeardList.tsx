import type { ReactNode } from 'react';
import { BlankSlate } from '@/components/BlankSlate';
import type { Heard } from '@/station/model/traffic';
import type { Archive } from '@/station/traffic/archive';
import { words } from '@/text';
import { HistoryList } from '../HistoryList';
import { useSearch } from '../useSearch';
import { HeardRow } from './HeardRow';

const labels = words.traffic.heard;
const renderRow = (heard: Heard): ReactNode => <HeardRow heard={heard} />;

export function HeardList({ archives }: { archives: readonly Archive<Heard>[] }): ReactNode {
    const { entries, extent, showMore } = useSearch(archives);
    if (entries.length > 0) return <HistoryList entries={entries} renderRow={renderRow} onEndReached={showMore} />;
    if (extent === 'searching') return <BlankSlate title={words.traffic.reading} />;
    return <BlankSlate icon="time-outline" title={labels.emptyTitle} body={labels.emptyBody} />;
}
