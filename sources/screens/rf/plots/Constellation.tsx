import { range } from 'es-toolkit';
import { memo } from 'react';
import { View } from 'react-native';
import { Circle } from 'react-native-svg';
import { StyleSheet } from 'react-native-unistyles';
import type { Picture } from '@/station/monitor/picture';
import { words } from '@/text';
import { Layer, Stroke, THIN_LINE } from './Layer';
import { dotsPath, horizontalsPath, place, verticalsPath } from './paths';
import { iqPosition, UNITS_PER_POINT } from './scales';
import { Trace } from './Trace';
import { usePlotColors } from './usePlotColors';

const SIDE = 278;
const BOX = { width: SIDE, height: SIDE };
const AXES = horizontalsPath([0.5], BOX) + verticalsPath([0.5], BOX);
const CENTER = place(iqPosition(0), SIDE);
const UNIT = place(iqPosition(1), SIDE) - CENTER;
const IDEAL_POINTS = range(8).map((eighth) => ({
    cx: place(iqPosition(Math.cos((eighth * Math.PI) / 4)), SIDE),
    cy: place(iqPosition(Math.sin((eighth * Math.PI) / 4)), SIDE),
}));

const symbolsPath = ({ frame }: Picture): string => dotsPath(frame?.iq ?? [], BOX);

export const Constellation = memo(function Constellation() {
    const { trace, grid, guide } = usePlotColors();
    return (
        <View accessible role="img" aria-label={words.instruments.rf.constellation.summary} style={styles.bounds}>
            <View style={styles.square}>
                <Layer box={BOX}>
                    <Stroke d={AXES} stroke={grid} />
                    <Circle {...THIN_LINE} cx={CENTER} cy={CENTER} r={UNIT} stroke={grid} />
                    {IDEAL_POINTS.map((point, index) => (
                        <Circle
                            key={index}
                            {...THIN_LINE}
                            {...point}
                            r={UNIT / 7}
                            stroke={guide}
                            strokeOpacity={0.45}
                        />
                    ))}
                </Layer>
                <Layer box={BOX}>
                    <Trace
                        testID="iq-trace"
                        pathOf={symbolsPath}
                        stroke={trace}
                        strokeWidth={2.5 * UNITS_PER_POINT}
                        strokeLinecap="round"
                    />
                </Layer>
            </View>
        </View>
    );
});

const styles = StyleSheet.create({
    bounds: { width: '100%', maxWidth: SIDE, alignSelf: 'center' },
    square: { width: '100%', aspectRatio: 1 },
});
