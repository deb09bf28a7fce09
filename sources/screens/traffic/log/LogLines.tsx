import dayjs from 'dayjs';
import { noop, range } from 'es-toolkit';
import { createContext, memo, useCallback, useContext, useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { AppText } from '@/components/AppText';
import type { Ink } from '@/components/dimming';
import { Column } from '@/components/Flex';
import { PageList } from '@/components/PageList';
import type { LogLevel, LogLine } from '@/station/model/traffic';
import { wordingOf } from '@/station/traffic/filters';
import { words } from '@/text';
import { size, space } from '@/theme/metrics';
import { typography } from '@/theme/typography';
import type { ScrollWatch } from '../useScrolledAway';

interface LogLinesProps {
    watch: ScrollWatch;
    /** Newest first. */
    lines: readonly LogLine[];
    /** The list is at its top, and new lines pass through it. */
    isFlowing: boolean;
}

interface BlocksProps {
    watch: ScrollWatch;
    /** In the first block, which reaches past the bottom of the screen. */
    headRows: number;
    furtherBlocks: number;
    /** Only the first block is drawn, at a fixed height, with room beneath it to begin a scroll. */
    isCutOff: boolean;
}

const ROWS_PER_BLOCK = 6;
const SHORTEST_ROW = typography.monoCaption.lineHeight + 2 * space.sm;
const ROOM_TO_SCROLL = 2000;
const LEVEL_INKS: Record<LogLevel, Ink> = { debug: 'secondary', info: 'info', warn: 'warning', error: 'danger' };

const Lines = createContext<readonly LogLine[]>([]);
const timeOf = ({ at }: LogLine): string => `${dayjs(at).format(words.common.time.clockWithSeconds)} `;

function LinePart({ place, read }: { place: number; read(line: LogLine): string }): ReactNode {
    const line = useContext(Lines)[place];
    return line && read(line);
}

function LineLevel({ place }: { place: number }): ReactNode {
    const level = useContext(Lines)[place]?.level ?? 'info';
    return <AppText variant="monoCaption" ink={LEVEL_INKS[level]}>{`${words.traffic.log.levels[level]} `}</AppText>;
}

const LogRow = memo(function LogRow({ place, hasDivider }: { place: number; hasDivider: boolean }) {
    return (
        <AppText variant="monoCaption" selectable style={styles.row(hasDivider)}>
            <AppText variant="monoCaption" ink="secondary">
                <LinePart place={place} read={timeOf} />
            </AppText>
            <LineLevel place={place} />
            <LinePart place={place} read={wordingOf} />
        </AppText>
    );
});

function Block({ start, rows }: { start: number; rows: number }): ReactNode {
    const end = Math.min(start + rows, useContext(Lines).length);
    return range(start, end).map((place) => <LogRow key={place - start} place={place} hasDivider={place > start} />);
}

const Blocks = memo(function Blocks({ headRows, furtherBlocks, isCutOff, watch }: BlocksProps) {
    const starts = [0, ...range(furtherBlocks).map((block) => headRows + block * ROWS_PER_BLOCK)];
    const cutAt = isCutOff ? headRows * SHORTEST_ROW : undefined;
    const renderBlock = useCallback(
        (start: number) => (
            <View style={styles.block(cutAt)}>
                <Block start={start} rows={start === 0 ? headRows : ROWS_PER_BLOCK} />
            </View>
        ),
        [cutAt, headRows],
    );
    const footer = <View style={styles.block(isCutOff ? ROOM_TO_SCROLL : size.target)} />;
    // The items are only places. If a finger held them, a drag from the top would find no further blocks.
    return (
        <PageList
            onTouchStart={noop}
            items={starts}
            keyOf={String}
            renderRow={renderBlock}
            {...watch}
            ListFooterComponent={footer}
        />
    );
});

/**
 * In a busy log every visible line changes several times a second. So the rows stay where they are and the lines flow
 * through them as bare strings. Meanwhile the list is cut off beneath the fold, so that it has nothing to measure.
 */
export function LogLines({ lines, isFlowing, watch }: LogLinesProps): ReactNode {
    const [height, setHeight] = useState(0);
    const headRows = Math.ceil(height / SHORTEST_ROW) + 1;
    const furtherRows = Math.max(0, lines.length - headRows);
    const isCutOff = isFlowing && height > 0 && furtherRows > 0;
    const furtherBlocks = isCutOff ? 0 : Math.ceil(furtherRows / ROWS_PER_BLOCK);
    return (
        // The greatest height is kept, so that a keyboard regroups no rows.
        <Column grow onLayout={({ nativeEvent }) => setHeight(Math.max(height, nativeEvent.layout.height))}>
            <Lines value={lines}>
                <Blocks headRows={headRows} furtherBlocks={furtherBlocks} isCutOff={isCutOff} watch={watch} />
            </Lines>
        </Column>
    );
}

const styles = StyleSheet.create((theme) => ({
    row: (hasDivider: boolean) => ({
        flexShrink: 0,
        minHeight: SHORTEST_ROW,
        paddingHorizontal: space.md,
        paddingVertical: space.sm,
        borderColor: theme.colors.divider,
        borderTopWidth: hasDivider ? StyleSheet.hairlineWidth : 0,
    }),
    block: (height?: number) => ({ height, overflow: 'hidden' }),
}));
