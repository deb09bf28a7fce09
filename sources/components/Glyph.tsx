import { memo } from 'react';
import { useUnistyles } from 'react-native-unistyles';
import { GlyphSet } from '@/assets/glyphs';
import { inkColor, useInk, type Ink } from './dimming';

export type GlyphName = keyof typeof GlyphSet.glyphMap;

interface GlyphProps {
    name: GlyphName;
    size?: number;
    ink?: Ink;
}

/** Always decoration: the control or text beside it carries the meaning. */
export const Glyph = memo(function Glyph({ name, size = 20, ink = 'text' }: GlyphProps) {
    const { theme } = useUnistyles();
    return <GlyphSet aria-hidden name={name} size={size} color={inkColor(theme, useInk(ink))} />;
});
