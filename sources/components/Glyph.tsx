import Ionicons from '@expo/vector-icons/Ionicons';
import { memo } from 'react';
import { useUnistyles } from 'react-native-unistyles';
import { inkColor, useInk, type Ink } from './dimming';

export type GlyphName = keyof typeof Ionicons.glyphMap;

interface GlyphProps {
    name: GlyphName;
    size?: number;
    ink?: Ink;
}

/** Always decoration: the control or text beside it carries the meaning. */
export const Glyph = memo(function Glyph({ name, size = 20, ink = 'text' }: GlyphProps) {
    const { theme } = useUnistyles();
    return <Ionicons aria-hidden name={name} size={size} color={inkColor(theme, useInk(ink))} />;
});
