import { useMemo, type ReactNode } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { BlankSlate } from '@/components/BlankSlate';
import { CapsuleButton } from '@/components/CapsuleButton';
import { useHeldWhile } from '@/components/useHeldWhile';
import { useConnection } from '@/hooks/useConnection';
import { useIsOnline } from '@/hooks/useIsOnline';
import { useLive } from '@/hooks/useLive';
import { AwaitingStation } from '@/screens/shared/AwaitingStation';
import { filterLines, type LogFilter } from '@/station/traffic/filters';
import type { SystemLog } from '@/station/traffic/systemLog';
import { words } from '@/text';
import { joinParts } from '@/text/format';
import { space } from '@/theme/metrics';
import { useScrolledAway } from '../useScrolledAway';
import { LogLines } from './LogLines';

interface LogStreamProps {
    filter: LogFilter;
    /** The log as it was when the reader paused it. */
    paused: SystemLog | null;
    onResume(): void;
}

const labels = words.traffic.log;

function NoLines({ isFiltered }: { isFiltered: boolean }): ReactNode {
    const isOnline = useIsOnline();
    if (isFiltered)
        return <BlankSlate icon="search-outline" title={labels.noMatchTitle} body={words.traffic.noMatchBody} />;
    if (!isOnline) return <AwaitingStation />;
    return <BlankSlate icon="terminal-outline" title={labels.emptyTitle} body={labels.emptyBody} />;
}

export function LogStream({ filter, paused, onResume }: LogStreamProps): ReactNode {
    const live = useLive(useConnection().traffic.log);
    const { isAway, returnToTop, watch } = useScrolledAway(filter);
    const shown = useHeldWhile(isAway, paused ?? live);
    const lines = useMemo(() => filterLines(shown.lines, filter), [shown, filter]);
    const unseen = live.arrived - shown.arrived;
    const standing = joinParts(paused && labels.paused, unseen > 0 && labels.newLines(unseen));

    function showNewest(): void {
        returnToTop();
        onResume();
    }

    return (
        <>
            {lines.length > 0 ? (
                <LogLines lines={lines} isFlowing={!isAway && !paused} watch={watch} />
            ) : (
                <NoLines isFiltered={shown.lines.length > 0} />
            )}
            {(paused || isAway) && (
                <View pointerEvents="box-none" style={styles.float}>
                    <CapsuleButton
                        small
                        icon={paused ? 'play' : 'arrow-up'}
                        label={standing || labels.backToNewest}
                        onPress={showNewest}
                    />
                </View>
            )}
        </>
    );
}

const styles = StyleSheet.create((_theme, runtime) => ({
    float: { position: 'absolute', right: 0, bottom: space.sm + runtime.insets.bottom, left: 0, alignItems: 'center' },
}));
