import { memo } from 'react';
import { StyleSheet } from 'react-native-unistyles';
import type { Ink } from './dimming';
import { Glyph, type GlyphName } from './Glyph';
import { Spinner } from './Spinner';
import { Tappable } from './Tappable';

interface GlyphButtonProps {
    icon: GlyphName;
    label: string;
    onPress(): void;
    ink?: Ink;
    busy?: boolean;
    disabled?: boolean;
}

export const GlyphButton = memo(function GlyphButton({ icon, label, onPress, ink, busy, disabled }: GlyphButtonProps) {
    return (
        <Tappable aria-label={label} disabled={disabled || busy} onPress={onPress} style={styles.target}>
            {busy ? <Spinner /> : <Glyph name={icon} size={22} ink={ink} />}
        </Tappable>
    );
});

const styles = StyleSheet.create({
    target: { alignItems: 'center', justifyContent: 'center' },
});
