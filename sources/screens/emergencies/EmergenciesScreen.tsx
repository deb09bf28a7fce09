import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useEffect, type ReactNode } from 'react';
import { Keyboard } from 'react-native';
import { Column } from '@/components/Flex';
import { PageScroll } from '@/components/PageScroll';
import { SectionHeading } from '@/components/SectionHeading';
import { SplitPane } from '@/components/SplitPane';
import { usePaneLayout } from '@/components/usePaneLayout';
import { useDialogs } from '@/dialogs';
import { ScreenFrame } from '@/screens/frame/ScreenFrame';
import { words } from '@/text';
import { AttentionList } from './AttentionList';
import { PastIncidents } from './PastIncidents';

/** However the screen was opened, nothing covers it. What was being typed returns when it is left. */
function useClearView(): void {
    const { makeWay, bringBack } = useDialogs();
    useFocusEffect(
        useCallback(() => {
            Keyboard.dismiss();
            makeWay();
        }, [makeWay]),
    );
    useEffect(() => bringBack, [bringBack]);
}

export function EmergenciesScreen(): ReactNode {
    const { isRoomy } = usePaneLayout();
    useClearView();
    const attention = (
        <Column gap="sm">
            <SectionHeading title={words.emergencies.now} />
            <AttentionList />
        </Column>
    );
    return (
        <ScreenFrame wide={isRoomy}>
            {isRoomy ? (
                <SplitPane list={<PageScroll>{attention}</PageScroll>} detail={<PastIncidents />} />
            ) : (
                <PastIncidents>{attention}</PastIncidents>
            )}
        </ScreenFrame>
    );
}
