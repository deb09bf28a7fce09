import dayjs from 'dayjs';
import { range } from 'es-toolkit';
import { createContext, memo, useContext, useMemo, type ReactNode } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { AppText } from '@/components/AppText';
import type { Ink } from '@/components/dimming';
import { PageList } from '@/components/PageList';
import type { LogLevel, LogLine } from '@/station/model/traffic';
import { wordingOf } from '@/station/traffic/filters';
import { words } from '@/text';
import { size, space } from '@/theme/metrics';
import type { ScrollWatch } from '../useScrolledAway';

interface LogLinesProps {
    watch: ScrollWatch;
    /** Newest first. */
    lines: readonly LogLine[];
}

const ROWS_PER_BLOCK = 6;
/** Rows off the screen change with each batch too, so few are drawn. */
const DRAW_DISTANCE = 80;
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

const LogRow = memo(function LogRow({ place }: { place: number }) {
    return (
        <AppText variant="monoCaption" selectable style={styles.row(place % ROWS_PER_BLOCK > 0)}>
            <AppText variant="monoCaption" ink="secondary">
                <LinePart place={place} read={timeOf} />
            </AppText>
            <LineLevel place={place} />
            <LinePart place={place} read={wordingOf} />
        </AppText>
    );
});

function Block({ start }: { start: number }): ReactNode {
    const end = Math.min(start + ROWS_PER_BLOCK, useContext(Lines).length);
    return range(start, end).map((place) => <LogRow key={place - start} place={place} />);
}

const renderBlock = (start: number): ReactNode => <Block start={start} />;

const Blocks = memo(function Blocks({ count, watch }: { count: number; watch: ScrollWatch }) {
    const starts = useMemo(() => range(0, count * ROWS_PER_BLOCK, ROWS_PER_BLOCK), [count]);
    const footer = <View style={styles.roomForButton} />;
    return (
        <PageList
            items={starts}
            keyOf={String}
            renderRow={renderBlock}
            drawDistance={DRAW_DISTANCE}
            {...watch}
            ListFooterComponent={footer}
        />
    );
});

/**
 * In a busy log every visible line changes several times a second. So the rows stay where they are and the lines
 * flow through them: a batch changes bare strings, and the list measures a few blocks of rows and not each row.
 */
export function LogLines({ lines, watch }: LogLinesProps): ReactNode {
    return (
        <Lines value={lines}>
            <Blocks count={Math.ceil(lines.length / ROWS_PER_BLOCK)} watch={watch} />
        </Lines>
    );
}

const styles = StyleSheet.create((theme) => ({
    row: (hasDivider: boolean) => ({
        paddingHorizontal: space.md,
        paddingVertical: space.sm,
        borderColor: theme.colors.divider,
        borderTopWidth: hasDivider ? StyleSheet.hairlineWidth : 0,
    }),
    roomForButton: { height: size.target },
}));
