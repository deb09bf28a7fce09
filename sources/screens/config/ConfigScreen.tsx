import type { ReactNode } from 'react';
import { PageScroll } from '@/components/PageScroll';
import { useStationQuery } from '@/hooks/useStationQuery';
import { ScreenFrame } from '@/screens/frame/ScreenFrame';
import { QueryView } from '@/screens/shared/QueryView';
import { ConfigEditor } from './ConfigEditor';
import { ConfigTools } from './ConfigTools';
import { CONFIG_QUERY } from './review/useReview';

export function ConfigScreen(): ReactNode {
    const query = useStationQuery({ key: CONFIG_QUERY, read: ({ config }) => config.read() });
    const trouble = <QueryView query={query}>{() => null}</QueryView>;
    if (query.data) return <ConfigEditor stored={query.data} notice={trouble} />;
    return (
        <ScreenFrame>
            <PageScroll>
                <ConfigTools />
                {trouble}
            </PageScroll>
        </ScreenFrame>
    );
}
