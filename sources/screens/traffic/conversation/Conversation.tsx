import { useEffect, useMemo, useRef, type ReactNode } from 'react';
import { FlatList } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { BlankSlate } from '@/components/BlankSlate';
import { Column } from '@/components/Flex';
import { useConnection } from '@/hooks/useConnection';
import { useIsVisible } from '@/hooks/useIsVisible';
import type { Issi } from '@/station/model/identity';
import type { Message } from '@/station/model/traffic';
import { inConversationWith } from '@/station/traffic/filters';
import { words } from '@/text';
import { useSearch } from '../useSearch';
import { Bubble } from './Bubble';
import { Composer } from './Composer';

// A plain object: Unistyles does not reach into other libraries' views.
const FILL = { flex: 1 };
/** Follows new texts at the bottom, and stays put for a reader further up. */
const STAY_PUT = { minIndexForVisible: 0, autoscrollToTopThreshold: 80 };
/** The list would draw 21 screens of bubbles. */
const DRAWN_SCREENS = 5;
/** Small, because each text of a radio that seldom writes costs a read from the device. */
const PAGE_SIZE = 16;

const labels = words.traffic.conversation;

export function Conversation({ issi }: { issi: Issi }): ReactNode {
    const { threadWith, markRead } = useConnection().traffic;
    const archives = useMemo(() => [threadWith(issi)], [threadWith, issi]);
    const matches = useMemo(() => inConversationWith(issi), [issi]);
    const { entries, extent, showMore } = useSearch(archives, matches, PAGE_SIZE);
    const list = useRef<FlatList<Message>>(null);
    const isVisible = useIsVisible();

    useEffect(() => {
        if (isVisible && entries.length > 0) markRead(issi);
    }, [isVisible, entries, issi, markRead]);

    const blank =
        extent === 'searching' ? (
            <BlankSlate title={words.traffic.reading} />
        ) : (
            <BlankSlate icon="chatbubble-outline" title={labels.emptyTitle} body={labels.emptyBody} />
        );

    return (
        <KeyboardAvoidingView behavior="padding" automaticOffset style={FILL}>
            <Column grow>
                {entries.length === 0 ? (
                    blank
                ) : (
                    <FlatList
                        inverted
                        ref={list}
                        tabIndex={0}
                        data={entries}
                        renderItem={({ item }) => <Bubble message={item} />}
                        windowSize={DRAWN_SCREENS}
                        onEndReached={showMore}
                        onEndReachedThreshold={0.4}
                        maintainVisibleContentPosition={STAY_PUT}
                        keyboardDismissMode="interactive"
                    />
                )}
            </Column>
            <Composer to={issi} onSent={() => list.current?.scrollToOffset({ offset: 0, animated: false })} />
        </KeyboardAvoidingView>
    );
}
