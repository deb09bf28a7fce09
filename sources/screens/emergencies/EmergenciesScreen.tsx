import type { ReactNode } from 'react';
import { PageScroll } from '@/components/PageScroll';
import { SplitPane } from '@/components/SplitPane';
import { usePaneLayout } from '@/components/usePaneLayout';
import { ScreenFrame } from '@/screens/frame/ScreenFrame';
import { AttentionList } from './AttentionList';
import { HistoryList } from './HistoryList';

export function EmergenciesScreen(): ReactNode {
    const { isRoomy } = usePaneLayout();
    const attention = <AttentionList />;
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
