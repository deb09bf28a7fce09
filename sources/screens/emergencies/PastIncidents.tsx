import { useDeferredValue, useMemo, useState, type PropsWithChildren, type ReactNode } from 'react';
import { BlankSlate } from '@/components/BlankSlate';
import { FilterBox } from '@/components/FilterBox';
import { Column } from '@/components/Flex';
import { PageList } from '@/components/PageList';
import { FieldScroller, PageBar } from '@/components/PageScroll';
import { SectionHeading } from '@/components/SectionHeading';
import { useConnection } from '@/hooks/useConnection';
import { useLive } from '@/hooks/useLive';
import type { Incident } from '@/station/emergencies/incident';
import { words } from '@/text';
import { PastIncidentRow } from './PastIncidentRow';
import { searchHistory } from './searchHistory';

const labels = words.emergencies;
const keyOf = ({ id }: Incident): string => id;
const renderRow = (incident: Incident): ReactNode => <PastIncidentRow incident={incident} />;

/** The past incidents and their search. The children scroll above them. */
export function PastIncidents({ children }: PropsWithChildren): ReactNode {
    const connection = useConnection();
    const history = useLive(connection.incidents.history);
    const [query, setQuery] = useState('');
    const settledQuery = useDeferredValue(query);
    const found = useMemo(() => searchHistory(connection, history, settledQuery), [connection, history, settledQuery]);

    const header = (
        <PageBar>
            <Column gap="xl">
                {children}
                <Column gap="sm">
                    <SectionHeading title={labels.history} />
                    {history.length > 0 && (
                        <FilterBox
                            label={labels.search}
                            placeholder={labels.searchHint}
                            value={query}
                            onChange={setQuery}
                        />
                    )}
                </Column>
            </Column>
        </PageBar>
    );
    const blank =
        history.length === 0 ? (
            <BlankSlate icon="time-outline" title={labels.noHistory} body={labels.noHistoryBody} />
        ) : (
            <BlankSlate icon="search-outline" title={labels.noMatch} body={labels.noMatchBody} />
        );

    return (
        <PageList
            items={found}
            keyOf={keyOf}
            renderRow={renderRow}
            ListHeaderComponent={header}
            renderScrollComponent={FieldScroller}
            ListEmptyComponent={blank}
        />
    );
}
