import { memo } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { radius, space } from '@/theme/metrics';
import type { Tone } from '@/theme/palettes';
import { AppText } from './AppText';
import { useTone } from './dimming';

export const ToneTag = memo(function ToneTag({ label, tone = 'neutral' }: { label: string; tone?: Tone }) {
    return (
        <View style={styles.tag(useTone(tone))}>
            <AppText variant="captionStrong" ink={tone} numberOfLines={1}>
                {label}
            </AppText>
        </View>
    );
});

const styles = StyleSheet.create((theme) => ({
    tag: (tone: Tone) => ({
        paddingHorizontal: space.sm,
        paddingVertical: 2,
        borderRadius: radius.pill,
        backgroundColor: theme.tones[tone].fill,
    }),
}));
