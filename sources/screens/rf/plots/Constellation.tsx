import { range } from 'es-toolkit';
import { memo } from 'react';
import { View } from 'react-native';
import { Circle } from 'react-native-svg';
import { StyleSheet } from 'react-native-unistyles';
import type { Picture } from '@/station/monitor/picture';
import { words } from '@/text';
import { Layer, Stroke } from './Layer';
import { dotsPath, horizontalsPath, verticalsPath } from './paths';
import { iqPosition, SIDE } from './scales';
import { Trace } from './Trace';
import { usePlotColors } from './usePlotColors';

const AXES = horizontalsPath([0.5]) + verticalsPath([0.5]);
const UNIT = SIDE * (iqPosition(1) - iqPosition(0));
const RING = { fill: 'none', strokeWidth: 1, vectorEffect: 'non-scaling-stroke' } as const;
const IDEAL_POINTS = range(8).map((eighth) => ({
    cx: SIDE * iqPosition(Math.cos((eighth * Math.PI) / 4)),
    cy: SIDE * iqPosition(Math.sin((eighth * Math.PI) / 4)),
}));

const symbolsPath = ({ frame }: Picture): string => dotsPath(frame?.iq ?? []);

export const Constellation = memo(function Constellation() {
    const { trace, grid, guide } = usePlotColors();
    return (
        <View accessible role="img" aria-label={words.instruments.rf.constellation.summary} style={styles.bounds}>
            <View style={styles.square}>
                <Layer>
                    <Stroke d={AXES} stroke={grid} />
                    <Circle {...RING} cx={SIDE / 2} cy={SIDE / 2} r={UNIT} stroke={grid} />
                    {IDEAL_POINTS.map((point, index) => (
                        <Circle key={index} {...RING} {...point} r={UNIT / 7} stroke={guide} strokeOpacity={0.45} />
                    ))}
                </Layer>
                <Layer>
                    <Trace
                        testID="iq-trace"
                        pathOf={symbolsPath}
                        stroke={trace}
                        strokeWidth={2.5}
                        strokeLinecap="round"
                    />
                </Layer>
            </View>
        </View>
    );
});

const styles = StyleSheet.create({
    bounds: { width: '100%', maxWidth: 278, alignSelf: 'center' },
    square: { width: '100%', aspectRatio: 1 },
});
