import type { ReactNode } from 'react';
import { Column } from '@/components/Flex';
import { PageScroll } from '@/components/PageScroll';
import { SplitPane } from '@/components/SplitPane';
import { usePaneLayout } from '@/components/usePaneLayout';
import { ScreenFrame } from '@/screens/frame/ScreenFrame';
import { words } from '@/text';
import { AttentionList } from './AttentionList';
import { HistoryList } from './HistoryList';
import { ListHeading } from './ListHeading';

export function EmergenciesScreen(): ReactNode {
    const { isRoomy } = usePaneLayout();
    const attention = (
        <Column gap="sm">
            <ListHeading title={words.emergencies.now} />
            <AttentionList />
        </Column>
    );
    return (
        <ScreenFrame wide={isRoomy}>
            {isRoomy ? (
                <SplitPane list={<PageScroll>{attention}</PageScroll>} detail={<HistoryList />} />
            ) : (
                <HistoryList>{attention}</HistoryList>
            )}
        </ScreenFrame>
    );
}
