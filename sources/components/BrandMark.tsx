import { memo } from 'react';
import Svg, { G, Path, Rect } from 'react-native-svg';
import { useUnistyles } from 'react-native-unistyles';
import { MARK } from '@/assets/mark';
import { darkPalette } from '@/theme/palettes';

export const BrandMark = memo(function BrandMark({ size }: { size: number }) {
    const { colors, isDark } = useUnistyles().theme;
    return (
        <Svg aria-hidden width={size} height={size} viewBox={`0 0 ${MARK.size} ${MARK.size}`}>
            <Rect
                width={MARK.size}
                height={MARK.size}
                rx={MARK.cornerRadius}
                fill={isDark ? colors.raised : colors.button}
            />
            <G fill="none" strokeWidth={MARK.strokeWidth} strokeLinecap="round">
                <Path d={MARK.outline} stroke={colors.onStrong} />
                <Path d={MARK.grids} stroke={darkPalette.tones.brand.solid} />
            </G>
        </Svg>
    );
});
