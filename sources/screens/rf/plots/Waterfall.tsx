import { identity, mapValues, range } from 'es-toolkit';
import { memo, useContext, type ReactNode } from 'react';
import { View } from 'react-native';
import Svg, { G, Image } from 'react-native-svg';
import { StyleSheet } from 'react-native-unistyles';
import { AppText } from '@/components/AppText';
import { Dimmed } from '@/components/dimming';
import { Column, Row } from '@/components/Flex';
import { WATERFALL_ROWS } from '@/station/monitor/picture';
import { words } from '@/text';
import { formatReading } from '@/text/format';
import { WATERFALL_RAMPS, type Rgb } from '@/theme/plots';
import { usePicture } from '../useScope';
import { Gutter } from './Axes';
import { Canvas } from './Layer';
import { FLOOR_DBFS } from './scales';
import { paletteOf, waterfallBitmap } from './waterfallBitmap';

interface StripProps {
    rows: readonly (readonly number[])[];
    palette: readonly Rgb[];
    y: number;
    height: number;
}

const { units, rf } = words.instruments;
const AGE_LABELS = [rf.waterfall.newest, rf.waterfall.oldest];
const PALETTES = mapValues(WATERFALL_RAMPS, paletteOf);
const KEY = { rows: [range(FLOOR_DBFS, 0)], y: 0, height: 6 };
const ROW_HEIGHT = 2;
const MERGED_ROWS = 6;

/** Its newest row settles what a strip shows, so it is encoded once. */
const Strip = memo(
    function Strip({ rows, palette, ...place }: StripProps) {
        const href = waterfallBitmap(rows, palette);
        return href && <Image href={href} width="100%" preserveAspectRatio="none" {...place} />;
    },
    (before, after) => before.rows[0] === after.rows[0] && before.palette === after.palette,
);

/**
 * Each frame adds a strip for its row and slides the rest down. Every sixth strip takes in the five before it, which
 * stay for one more frame, because a phone shows nothing of an image while it decodes it. Strips overlap by a row.
 */
function Strips({ palette }: Pick<StripProps, 'palette'>): ReactNode {
    const { serial, waterfall } = usePicture(identity);
    const rows = waterfall ?? [];
    const isMerged = (age: number): boolean => (serial - age) % MERGED_ROWS === 0;
    const ages = range(rows.length).filter((age) => age <= (serial - 1) % MERGED_ROWS || isMerged(age));
    return (
        <G transform={`translate(0 ${serial * ROW_HEIGHT})`}>
            {ages.reverse().map((age) => {
                const own = rows.slice(age, age + (isMerged(age) ? MERGED_ROWS : 1) + 1);
                const y = (age - serial) * ROW_HEIGHT;
                return <Strip key={y} rows={own} palette={palette} y={y} height={own.length * ROW_HEIGHT} />;
            })}
        </G>
    );
}

export const Waterfall = memo(function Waterfall() {
    const palette = PALETTES[useContext(Dimmed) ? 'dimmed' : 'live'];
    return (
        <Column gap="xs">
            <Gutter labels={AGE_LABELS}>
                <View accessible role="img" aria-label={rf.waterfall.summary(WATERFALL_ROWS)} style={styles.plot}>
                    <Canvas>
                        <Strips palette={palette} />
                    </Canvas>
                </View>
            </Gutter>
            <Gutter>
                <Row aria-hidden>
                    <AppText variant="monoCaption" ink="secondary">
                        {formatReading(FLOOR_DBFS, 0)}
                    </AppText>
                    <Column grow>
                        <Svg width="100%" height={KEY.height}>
                            <Strip {...KEY} palette={palette} />
                        </Svg>
                    </Column>
                    <AppText variant="monoCaption" ink="secondary">
                        {formatReading(0, 0, units.dbfs)}
                    </AppText>
                </Row>
            </Gutter>
        </Column>
    );
});

const styles = StyleSheet.create((theme) => ({
    plot: { height: WATERFALL_ROWS * ROW_HEIGHT, backgroundColor: theme.colors.input, pointerEvents: 'none' },
}));
