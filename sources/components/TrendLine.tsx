import { clamp } from 'es-toolkit';
import { memo } from 'react';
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

const SIDE = 1000;

function traceOf({ points, low, high }: TrendLineProps): string {
    const [first] = points;
    if (!first) return '';
    const span = (points.at(-1) ?? first).at - first.at;
    const y = (value: number): number => Math.round(SIDE * clamp((high - value) / (high - low || 1), 0.04, 0.96));
    if (span <= 0) return `M0 ${y(first.value)}H${SIDE}`;
    return `M${points.map(({ at, value }) => `${Math.round((SIDE * (at - first.at)) / span)} ${y(value)}`).join('L')}`;
}

export const TrendLine = memo(function TrendLine(props: TrendLineProps) {
    const shades = useUnistyles().theme.tones[useTone(props.tone)];
    const trace = traceOf(props);
    return (
        <View accessible role="img" aria-label={props.summary}>
            <Svg width="100%" height={props.height} viewBox={`0 0 ${SIDE} ${SIDE}`} preserveAspectRatio="none">
                <Path d={trace && `${trace}V${SIDE}H0Z`} fill={shades.fill} />
                <Path
                    d={trace}
                    fill="none"
                    stroke={shades.solid}
                    strokeWidth={2}
                    strokeLinejoin="round"
                    vectorEffect="non-scaling-stroke"
                />
            </Svg>
        </View>
    );
});
