import { memo } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { radius } from '@/theme/metrics';
import type { Tone } from '@/theme/palettes';
import { useTone } from './dimming';
import { Glyph, type GlyphName } from './Glyph';

interface GlyphDiscProps {
    name: GlyphName;
    tone?: Tone;
    diameter?: number;
}

export const GlyphDisc = memo(function GlyphDisc({ name, tone = 'neutral', diameter = 32 }: GlyphDiscProps) {
    return (
        <View style={styles.disc(useTone(tone), diameter)}>
            <Glyph name={name} size={Math.min(28, Math.round(diameter * 0.58))} ink={tone} />
        </View>
    );
});

const styles = StyleSheet.create((theme) => ({
    disc: (tone: Tone, diameter: number) => ({
        width: diameter,
        height: diameter,
        borderRadius: radius.pill,
        alignItems: 'center',
        justifyContent: 'center',
        backgroundColor: theme.tones[tone].fill,
    }),
}));
