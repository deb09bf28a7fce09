import { memo, useCallback, type ReactNode } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { BlankSlate } from '@/components/BlankSlate';
import { CapsuleButton, type CapsuleButtonProps } from '@/components/CapsuleButton';
import { Spinner } from '@/components/Spinner';
import { useConnection } from '@/hooks/useConnection';
import { useLive } from '@/hooks/useLive';
import { useStationCommand } from '@/hooks/useStationCommand';
import type { Issi } from '@/station/model/identity';
import type { Archive } from '@/station/traffic/archive';
import type { KeptMessage } from '@/station/traffic/formats';
import { words } from '@/text';
import { space } from '@/theme/metrics';
import { HistoryList } from '../HistoryList';
import { useSearch } from '../useSearch';
import { MessageRow } from './MessageRow';

export interface MessageListProps {
    archives: readonly Archive<KeptMessage>[];
    matches(message: KeptMessage): boolean;
    isFiltered: boolean;
    onOpen(issi: Issi): void;
}

const labels = words.traffic.messages;

/** Undefined where the station has nothing older than the device. */
function useFetchOlderButton(): CapsuleButtonProps | undefined {
    const { traffic } = useConnection();
    const hasOlder = useLive(traffic.bookmarks, ({ older }) => older !== null);
    const { run, busy, disabled } = useStationCommand(traffic.fetchOlder);
    return hasOlder ? { label: labels.fetchOlder, look: 'card', busy, disabled, onPress: run } : undefined;
}

export const MessageList = memo(function MessageList({ archives, matches, isFiltered, onOpen }: MessageListProps) {
    const { entries, extent, showMore } = useSearch(archives, matches);
    const fetchOlder = useFetchOlderButton();
    const renderRow = useCallback(
        (message: KeptMessage): ReactNode => <MessageRow message={message} onOpen={onOpen} />,
        [onOpen],
    );

    if (entries.length > 0) {
        const footer = (
            <View style={styles.footer}>
                {extent === 'searching' && <Spinner />}
                {extent === 'all' && fetchOlder && <CapsuleButton {...fetchOlder} />}
            </View>
        );
        return (
            <HistoryList
                entries={entries}
                filter={matches}
                renderRow={renderRow}
                onEndReached={showMore}
                footer={footer}
            />
        );
    }
    if (extent === 'searching') return <BlankSlate title={words.traffic.reading} />;
    return isFiltered ? (
        <BlankSlate
            icon="search-outline"
            title={labels.noMatchTitle}
            body={words.traffic.noMatchBody}
            action={fetchOlder}
        />
    ) : (
        <BlankSlate icon="chatbubbles-outline" title={labels.emptyTitle} body={labels.emptyBody} />
    );
});

const styles = StyleSheet.create({
    footer: { alignItems: 'center', paddingTop: space.lg, paddingHorizontal: space.lg },
});
