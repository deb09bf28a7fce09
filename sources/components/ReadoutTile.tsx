import { memo } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { radius, space } from '@/theme/metrics';
import type { Tone } from '@/theme/palettes';
import { AppText } from './AppText';
import { Row } from './Flex';
import type { GlyphName } from './Glyph';
import { GlyphDisc } from './GlyphDisc';
import { Tappable } from './Tappable';

interface ReadoutTileProps {
    label: string;
    icon: GlyphName;
    tone: Tone;
    value: string;
    /** A status word takes the tile's tone, and anything else is set as a figure. */
    isStatus?: boolean;
    caption: string;
    onPress(): void;
}

export const ReadoutTile = memo(function ReadoutTile(props: ReadoutTileProps) {
    const { label, icon, tone, value, isStatus, caption, onPress } = props;
    return (
        <Tappable onPress={onPress} style={styles.tile}>
            <Row gap="xs" justify="space-between">
                <AppText variant="detail" ink="secondary">
                    {label}
                </AppText>
                <GlyphDisc name={icon} tone={tone} diameter={24} />
            </Row>
            <View>
                <AppText
                    variant={isStatus ? 'title' : 'readout'}
                    ink={isStatus ? tone : 'text'}
                    numberOfLines={1}
                    adjustsFontSizeToFit
                >
                    {value}
                </AppText>
                <AppText variant="caption" ink="secondary" numberOfLines={2}>
                    {caption}
                </AppText>
            </View>
        </Tappable>
    );
});

const styles = StyleSheet.create((theme) => ({
    tile: {
        flex: 1,
        justifyContent: 'space-between',
        gap: space.sm,
        padding: space.md,
        borderRadius: radius.card,
        backgroundColor: theme.colors.card,
    },
}));
