import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { BlankSlate } from '@/components/BlankSlate';
import { PageScroll } from '@/components/PageScroll';
import { QueryView } from '@/screens/shared/QueryView';
import { words } from '@/text';
import { TOPIC_ICONS, type Topic } from './topics';

interface TopicPageProps<Data> {
    topic: Topic;
    query: UseQueryResult<Data | null>;
    children(data: Data): ReactNode;
}

/** The scrolling body of something that the station may not have. */
export function TopicPage<Data>({ topic, query, children }: TopicPageProps<Data>): ReactNode {
    const { absent, absentBody } = words.integrations;
    return (
        <PageScroll>
            <QueryView query={query}>
                {(data) =>
                    data === null ? (
                        <BlankSlate icon={TOPIC_ICONS[topic]} title={absent} body={absentBody} />
                    ) : (
                        children(data)
                    )
                }
            </QueryView>
        </PageScroll>
    );
}
