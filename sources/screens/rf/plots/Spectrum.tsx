import { sortBy } from 'es-toolkit';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { useConnection } from '@/hooks/useConnection';
import { useLive } from '@/hooks/useLive';
import type { Carrier } from '@/station/model/status';
import type { Picture } from '@/station/monitor/picture';
import { positionOf, type Tuning } from '@/station/monitor/spectrum';
import { formatReading } from '@/text/format';
import { usePicture } from '../useScope';
import { Gutter, LabelStrip, type AxisLabel } from './Axes';
import { CursorPad } from './CursorPad';
import { Layer, Stroke } from './Layer';
import { horizontalsPath, tracePath, verticalsPath } from './paths';
import { depthOf, frequencyTicks, labelWidth, LEVEL_TICKS, type Box } from './scales';
import { Trace } from './Trace';
import { usePlotColors } from './usePlotColors';

interface SpectrumProps {
    /** A position across the plot, from 0 to 1. */
    cursor: number | null;
    onMoveCursor(position: number): void;
}

const WIDTH_BEFORE_LAYOUT = 280;
const HEIGHT = 210;
const LEVEL_LABELS = LEVEL_TICKS.map((dbfs) => formatReading(dbfs, 0));

const toPosition = ({ position }: AxisLabel): number => position;

/** Carriers lie close together, so their labels lean apart. */
function markersOf(carriers: readonly Carrier[], tuning: Tuning): AxisLabel[] {
    const markers = carriers
        .map(({ number, downlinkHz }) => ({ position: positionOf(tuning, downlinkHz ?? NaN), label: `#${number}` }))
        .filter(({ position }) => position >= 0 && position <= 1);
    if (markers.length < 2) return markers;
    return sortBy(markers, ['position']).map((marker, index) => ({ ...marker, anchor: index === 0 ? 'end' : 'start' }));
}

function Traces({ box }: { box: Box }): ReactNode {
    const { trace, held } = usePlotColors();
    const holdsPeaks = usePicture(({ peaks }) => peaks !== null);
    const peakPath = ({ peaks }: Picture): string => tracePath(peaks ?? [], box);
    const levelPath = ({ frame }: Picture): string => tracePath(frame?.binsDbfs ?? [], box);
    return (
        <Layer box={box}>
            {holdsPeaks && <Trace testID="peak-trace" pathOf={peakPath} stroke={held} strokeLinejoin="bevel" />}
            <Trace testID="spectrum-trace" pathOf={levelPath} stroke={trace} strokeLinejoin="bevel" />
        </Layer>
    );
}

export function Spectrum({ cursor, onMoveCursor }: SpectrumProps): ReactNode {
    const [width, setWidth] = useState(WIDTH_BEFORE_LAYOUT);
    const tuning = usePicture((picture) => picture.tuning);
    const carriers = useLive(useConnection().live.status, (status) => status.carriers);
    const { marker, grid } = usePlotColors();
    const box = { width, height: HEIGHT };
    const ticks = tuning ? frequencyTicks(tuning, width) : [];
    const markers = tuning ? markersOf(carriers, tuning) : [];
    const fits = ({ position, label }: AxisLabel): boolean =>
        Math.min(position, 1 - position) * width >= labelWidth(label) / 2;

    return (
        <View>
            <Gutter>
                <LabelStrip labels={markers} ink="brand" />
            </Gutter>
            <Gutter labels={LEVEL_LABELS}>
                <View style={styles.plot} onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width || width)}>
                    <Layer box={box}>
                        <Stroke d={horizontalsPath(LEVEL_TICKS.map(depthOf), box)} stroke={grid} />
                        <Stroke d={verticalsPath([0, ...ticks.map(toPosition), 1], box)} stroke={grid} />
                        <Stroke d={verticalsPath(markers.map(toPosition), box)} stroke={marker} strokeOpacity={0.55} />
                    </Layer>
                    <Traces box={box} />
                    <CursorPad box={box} cursor={cursor} onMove={onMoveCursor} />
                </View>
            </Gutter>
            <Gutter>
                <LabelStrip labels={ticks.filter(fits)} ink="secondary" />
            </Gutter>
        </View>
    );
}

const styles = StyleSheet.create({
    plot: { height: HEIGHT },
});
