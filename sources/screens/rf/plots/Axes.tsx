import { memo, type PropsWithChildren, type ReactNode } from 'react';
import { View } from 'react-native';
import Svg, { Text, type TextAnchor } from 'react-native-svg';
import { StyleSheet, useUnistyles } from 'react-native-unistyles';
import { AppText } from '@/components/AppText';
import { inkColor, useInk, type Ink } from '@/components/dimming';
import { space } from '@/theme/metrics';
import { typography } from '@/theme/typography';

const { fontFamily, lineHeight } = typography.monoCaption;
const FONT_SIZE = 11;

export interface AxisLabel {
    position: number;
    label: string;
    anchor?: TextAnchor;
}

/** Labels along a plot's width. */
export const LabelStrip = memo(function LabelStrip({ labels, ink }: { labels: readonly AxisLabel[]; ink: Ink }) {
    const fill = inkColor(useUnistyles().theme, useInk(ink));
    return (
        <View aria-hidden>
            <Svg width="100%" height={lineHeight}>
                {labels.map(({ position, label, anchor = 'middle' }) => (
                    <Text
                        key={label}
                        x={`${position * 100}%`}
                        y={FONT_SIZE + 2}
                        textAnchor={anchor}
                        fontFamily={fontFamily}
                        fontSize={FONT_SIZE}
                        fill={fill}
                    >
                        {label}
                    </Text>
                ))}
            </Svg>
        </View>
    );
});

/** Spreads labels evenly down the left of its content, from its top edge to its bottom edge. */
export function Gutter({ labels = [], children }: PropsWithChildren<{ labels?: readonly string[] }>): ReactNode {
    return (
        <View style={styles.row}>
            <View aria-hidden style={styles.gutter(labels.length > 2)}>
                {labels.map((label) => (
                    <AppText
                        key={label}
                        variant="monoCaption"
                        ink="secondary"
                        align="right"
                        allowFontScaling={false}
                        style={styles.label}
                    >
                        {label}
                    </AppText>
                ))}
            </View>
            <View style={styles.content}>{children}</View>
        </View>
    );
}

const styles = StyleSheet.create({
    row: { flexDirection: 'row', gap: space.xs },
    gutter: (isScale: boolean) => ({
        width: 28,
        justifyContent: 'space-between',
        marginVertical: isScale ? -lineHeight / 2 : 0,
    }),
    label: { fontSize: FONT_SIZE },
    content: { flex: 1 },
});
