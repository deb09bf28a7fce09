import { clamp } from 'es-toolkit';
import type { ReactNode } from 'react';
import { View, type GestureResponderEvent } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { formatFrequency } from '@/screens/shared/readings';
import { words } from '@/text';
import { usePicture } from '../useScope';
import { Layer, Stroke } from './Layer';
import { verticalsPath } from './paths';
import type { Box } from './scales';
import { usePlotColors } from './usePlotColors';

interface CursorPadProps {
    box: Box;
    cursor: number | null;
    onMove(position: number): void;
}

const labels = words.instruments.rf.spectrum;

/** Lies over the spectrum: draws the cursor, takes the touches and speaks for the plot. */
export function CursorPad({ box, cursor, onMove }: CursorPadProps): ReactNode {
    const { guide } = usePlotColors();
    const tuning = usePicture((picture) => picture.tuning);
    const edge = (side: number): string => formatFrequency(tuning && tuning.centerHz + (side * tuning.spanHz) / 2);
    const follow = ({ nativeEvent }: GestureResponderEvent): void =>
        onMove(clamp(nativeEvent.locationX / box.width, 0, 1));

    return (
        <>
            {cursor !== null && (
                <Layer box={box}>
                    <Stroke d={verticalsPath([cursor], box)} stroke={guide} />
                </Layer>
            )}
            <View
                accessible
                role="img"
                aria-label={tuning ? labels.summary(edge(-1), edge(1)) : labels.title}
                onStartShouldSetResponder={() => tuning !== null}
                onResponderGrant={follow}
                onResponderMove={follow}
                style={styles.pad}
            />
        </>
    );
}

const styles = StyleSheet.create({
    pad: { position: 'absolute', width: '100%', height: '100%' },
});
