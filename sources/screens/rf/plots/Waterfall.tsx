import { mapValues, range, uniq } from 'es-toolkit';
import { memo, useContext, useEffect, useMemo, useRef, type ReactNode } from 'react';
import { Image, View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { AppText } from '@/components/AppText';
import { Dimmed } from '@/components/dimming';
import { Column, Row } from '@/components/Flex';
import { WATERFALL_ROWS } from '@/station/monitor/picture';
import { words } from '@/text';
import { formatReading } from '@/text/format';
import { WATERFALL_RAMPS } from '@/theme/plots';
import { usePicture } from '../useScope';
import { Gutter } from './Axes';
import { FLOOR_DBFS } from './scales';
import { paletteOf, waterfallBitmap } from './waterfallBitmap';

const { units, rf } = words.instruments;
const AGE_LABELS = [rf.waterfall.newest, rf.waterfall.oldest];
const PALETTES = mapValues(WATERFALL_RAMPS, paletteOf);

/** A phone shows nothing while it decodes an image, so the one before stays beneath it. */
function Bitmaps({ palette }: { palette: number[] }): ReactNode {
    const rows = usePicture(({ waterfall }) => waterfall);
    const latest = useMemo(() => waterfallBitmap(rows ?? [], WATERFALL_ROWS, palette), [rows, palette]);
    const shown = useRef(latest);
    useEffect(() => {
        shown.current = latest;
    });
    if (!latest) return null;
    return uniq([shown.current ?? latest, latest]).map((uri) => (
        <Image key={uri} source={{ uri }} resizeMode="stretch" fadeDuration={0} style={styles.bitmap} />
    ));
}

export const Waterfall = memo(function Waterfall() {
    const palette = PALETTES[useContext(Dimmed) ? 'dimmed' : 'live'];
    const key = waterfallBitmap([range(FLOOR_DBFS, 0, 2)], 1, palette) ?? undefined;
    return (
        <Column gap="xs">
            <Gutter labels={AGE_LABELS}>
                <View accessible role="img" aria-label={rf.waterfall.summary(WATERFALL_ROWS)} style={styles.plot}>
                    <Bitmaps palette={palette} />
                </View>
            </Gutter>
            <Gutter>
                <Row aria-hidden>
                    <AppText variant="monoCaption" ink="secondary">
                        {formatReading(FLOOR_DBFS, 0)}
                    </AppText>
                    <Image source={{ uri: key }} resizeMode="stretch" style={styles.key} />
                    <AppText variant="monoCaption" ink="secondary">
                        {formatReading(0, 0, units.dbfs)}
                    </AppText>
                </Row>
            </Gutter>
        </Column>
    );
});

const styles = StyleSheet.create((theme) => ({
    plot: { height: 2 * WATERFALL_ROWS, backgroundColor: theme.colors.input },
    bitmap: { position: 'absolute', width: '100%', height: '100%' },
    key: { flex: 1, height: 6, borderRadius: 3 },
}));
