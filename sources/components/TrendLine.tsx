import { clamp, round } from 'es-toolkit';
import { memo, useState } from 'react';
import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { useUnistyles } from 'react-native-unistyles';
import type { Tone } from '@/theme/palettes';
import { useTone } from './dimming';

export interface TrendPoint {
    at: number;
    value: number;
}

interface TrendLineProps {
    /** Oldest first. */
    points: readonly TrendPoint[];
    low: number;
    high: number;
    height: number;
    tone: Tone;
    /** What a screen reader says in place of the picture. */
    summary: string;
}

function traceOf({ points, low, high, height }: TrendLineProps, width: number): string {
    const [first] = points;
    if (!first || width === 0) return '';
    const span = (points.at(-1) ?? first).at - first.at;
    const y = (value: number): number => round(height * clamp((high - value) / (high - low || 1), 0.04, 0.96), 1);
    if (span <= 0) return `M0 ${y(first.value)}H${width}`;
    return `M${points.map(({ at, value }) => `${round((width * (at - first.at)) / span, 1)} ${y(value)}`).join('L')}`;
}

export const TrendLine = memo(function TrendLine(props: TrendLineProps) {
    const shades = useUnistyles().theme.tones[useTone(props.tone)];
    const [width, setWidth] = useState(0);
    const trace = traceOf(props, width);
    return (
        <View
            accessible
            role="img"
            aria-label={props.summary}
            onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width || width)}
        >
            <Svg width="100%" height={props.height}>
                <Path d={trace && `${trace}V${props.height}H0Z`} fill={shades.fill} />
                <Path d={trace} fill="none" stroke={shades.solid} strokeWidth={2} strokeLinejoin="round" />
            </Svg>
        </View>
    );
});
