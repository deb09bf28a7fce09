import type { ReactNode } from 'react';
import { View, type ViewProps, type ViewStyle } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { space, type Space } from '@/theme/metrics';

interface FlexProps extends ViewProps {
    gap?: Space;
    align?: ViewStyle['alignItems'];
    justify?: ViewStyle['justifyContent'];
    /** Takes the room that its siblings leave. */
    grow?: boolean;
    wrap?: boolean;
}

export function Row({ gap = 'sm', align = 'center', justify, grow, wrap, style, ...props }: FlexProps): ReactNode {
    return <View {...props} style={[styles.box('row', gap, align, justify, grow, wrap), style]} />;
}

export function Column({ gap = 'none', align, justify, grow, wrap, style, ...props }: FlexProps): ReactNode {
    return <View {...props} style={[styles.box('column', gap, align, justify, grow, wrap), style]} />;
}

const styles = StyleSheet.create({
    box: (
        flexDirection: 'row' | 'column',
        gap: Space,
        alignItems: FlexProps['align'],
        justifyContent: FlexProps['justify'],
        grow?: boolean,
        wrap?: boolean,
    ) => ({
        flexDirection,
        gap: space[gap],
        alignItems,
        justifyContent,
        flex: grow ? 1 : undefined,
        flexWrap: wrap ? 'wrap' : undefined,
    }),
});
