import { memo } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import type { Tone } from '@/theme/palettes';
import { useTone } from './dimming';

/** A status dot. Always put a word beside it. */
export const Lamp = memo(function Lamp({ tone }: { tone: Tone }) {
    return <View style={styles.dot(useTone(tone))} />;
});

const styles = StyleSheet.create((theme) => ({
    dot: (tone: Tone) => ({ width: 8, height: 8, borderRadius: 4, backgroundColor: theme.tones[tone].solid }),
}));
