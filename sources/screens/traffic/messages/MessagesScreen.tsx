import { useCallback, useMemo, useState, type ReactNode } from 'react';
import { BlankSlate } from '@/components/BlankSlate';
import { SplitPane } from '@/components/SplitPane';
import { usePaneLayout } from '@/components/usePaneLayout';
import { useConnection } from '@/hooks/useConnection';
import { useGo } from '@/hooks/useGo';
import { ScreenFrame } from '@/screens/frame/ScreenFrame';
import type { Issi } from '@/station/model/identity';
import { messageMatcher } from '@/station/traffic/filters';
import { words } from '@/text';
import { ConversationPane } from '../conversation/ConversationPane';
import { MessageActions } from './MessageActions';
import { isFiltered, MessageFilters, NO_FILTERS } from './MessageFilters';
import { MessageList } from './MessageList';
import { MessageNotices } from './MessageNotices';

export function MessagesScreen(): ReactNode {
    const go = useGo();
    const { isRoomy } = usePaneLayout();
    const { texts, reports } = useConnection().traffic;
    const [filters, setFilters] = useState(NO_FILTERS);
    const [opened, setOpened] = useState<Issi | null>(null);
    const archives = useMemo(() => (filters.textOnly ? [texts] : [texts, reports]), [filters.textOnly, texts, reports]);
    const matches = useMemo(() => messageMatcher(filters), [filters]);

    const open = useCallback(
        (issi: Issi) => (isRoomy ? setOpened(issi) : go.to('Conversation', { issi: String(issi) })),
        [isRoomy, go],
    );

    const list = (
        <>
            <MessageFilters onChange={setFilters} />
            <MessageNotices />
            <MessageList archives={archives} matches={matches} isFiltered={isFiltered(filters)} onOpen={open} />
        </>
    );
    const { pickOne, pickOneBody } = words.traffic.conversation;
    const detail =
        opened === null ? (
            <BlankSlate icon="chatbubbles-outline" title={pickOne} body={pickOneBody} />
        ) : (
            <ConversationPane key={opened} issi={opened} />
        );

    return (
        <ScreenFrame wide={isRoomy} actions={<MessageActions archives={archives} matches={matches} onOpen={open} />}>
            <SplitPane list={list} detail={isRoomy && detail} />
        </ScreenFrame>
    );
}
