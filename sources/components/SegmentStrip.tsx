import type { ReactNode } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { radius, space } from '@/theme/metrics';
import { AppText } from './AppText';
import { Tappable } from './Tappable';

interface SegmentStripProps<Value extends string> {
    label: string;
    /** Each choice's label, in the order shown. */
    choices: Record<Value, string>;
    value: Value;
    onChange(value: NoInfer<Value>): void;
    /** For switching between views, not for setting a value. */
    asTabs?: boolean;
}

export function SegmentStrip<Value extends string>(props: SegmentStripProps<Value>): ReactNode {
    const { label, choices, value, onChange, asTabs } = props;
    return (
        <View role={asTabs ? 'tablist' : 'radiogroup'} aria-label={label} style={styles.strip}>
            {(Object.keys(choices) as Value[]).map((choice) => (
                <Tappable
                    key={choice}
                    role={asTabs ? 'tab' : 'radio'}
                    {...{ [asTabs ? 'aria-selected' : 'aria-checked']: choice === value }}
                    onPress={() => onChange(choice)}
                    style={styles.target}
                >
                    <View style={styles.segment(choice === value)}>
                        <AppText variant="detailStrong" ink={choice === value ? 'text' : 'secondary'} align="center">
                            {choices[choice]}
                        </AppText>
                    </View>
                </Tappable>
            ))}
        </View>
    );
}

const styles = StyleSheet.create((theme) => ({
    strip: { flexDirection: 'row', borderRadius: radius.banner, backgroundColor: theme.colors.raised },
    target: { flexGrow: 1, flexShrink: 1, padding: 3 },
    segment: (chosen: boolean) => ({
        flexGrow: 1,
        justifyContent: 'center',
        paddingHorizontal: space.xs,
        borderRadius: radius.banner - 3,
        backgroundColor: chosen ? theme.colors.chosen : 'transparent',
    }),
}));
