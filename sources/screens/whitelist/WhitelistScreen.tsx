import type { ReactNode } from 'react';
import { BlankSlate } from '@/components/BlankSlate';
import { Column } from '@/components/Flex';
import { PageList } from '@/components/PageList';
import { FieldScroller, PageBar, PageScroll } from '@/components/PageScroll';
import { SectionHeading } from '@/components/SectionHeading';
import { SplitPane } from '@/components/SplitPane';
import { usePaneLayout } from '@/components/usePaneLayout';
import { ScreenFrame } from '@/screens/frame/ScreenFrame';
import { QueryView } from '@/screens/shared/QueryView';
import type { Issi } from '@/station/model/identity';
import type { Whitelist } from '@/station/model/whitelist';
import { words } from '@/text';
import { AddPanel } from './AddPanel';
import { EnforcementPanel } from './EnforcementPanel';
import { EntryRow } from './EntryRow';
import { useWhitelist } from './useWhitelist';

const labels = words.whitelist;
const renderRow = (issi: Issi): ReactNode => <EntryRow issi={issi} />;

function WhitelistPanes({ whitelist }: { whitelist: Whitelist }): ReactNode {
    const { isRoomy } = usePaneLayout();
    const { entries } = whitelist;
    const controls = (
        <Column gap="xl">
            <EnforcementPanel whitelist={whitelist} />
            <AddPanel listed={entries} />
        </Column>
    );
    const header = (
        <PageBar>
            <Column gap="xl">
                {!isRoomy && controls}
                {entries.length > 0 && <SectionHeading title={labels.listed(entries.length)} />}
            </Column>
        </PageBar>
    );

    return (
        <SplitPane
            list={
                <PageList
                    items={entries}
                    keyOf={String}
                    renderRow={renderRow}
                    ListHeaderComponent={header}
                    renderScrollComponent={FieldScroller}
                    ListEmptyComponent={
                        <BlankSlate icon="shield-outline" title={labels.emptyTitle} body={labels.emptyBody} />
                    }
                />
            }
            detail={isRoomy && <PageScroll>{controls}</PageScroll>}
        />
    );
}

export function WhitelistScreen(): ReactNode {
    const query = useWhitelist();
    return (
        <ScreenFrame wide>
            <QueryView query={query}>{(whitelist) => <WhitelistPanes whitelist={whitelist} />}</QueryView>
        </ScreenFrame>
    );
}
