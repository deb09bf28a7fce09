import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { BlankSlate } from '@/components/BlankSlate';
import { Dimmed } from '@/components/dimming';
import { NoticeStrip } from '@/components/NoticeStrip';
import { describeError } from '@/hooks/describeError';
import { useIsOnline } from '@/hooks/useIsOnline';
import { words } from '@/text';
import { formatMoment } from '@/text/format';
import { AwaitingStation } from './AwaitingStation';

interface QueryViewProps<Data> {
    query: UseQueryResult<Data>;
    children(data: Data): ReactNode;
}

/** The loading, offline and error states of a station query. An answer that could not be renewed shows its age. */
export function QueryView<Data>({ query, children }: QueryViewProps<Data>): ReactNode {
    const isOnline = useIsOnline();
    const failure = isOnline &&
        query.isError && {
            body: describeError(query.error),
            action: { label: words.common.tryAgain, busy: query.isFetching, onPress: () => void query.refetch() },
        };

    if (query.data === undefined) {
        if (!failure) return <AwaitingStation />;
        return (
            <BlankSlate
                icon="alert-circle-outline"
                tone="danger"
                title={words.shell.waiting.failedTitle}
                {...failure}
            />
        );
    }
    return (
        <Dimmed value={!isOnline || query.isError}>
            {failure && (
                <NoticeStrip
                    tone="warning"
                    title={words.shell.waiting.staleTitle(formatMoment(query.dataUpdatedAt))}
                    {...failure}
                />
            )}
            {children(query.data)}
        </Dimmed>
    );
}
