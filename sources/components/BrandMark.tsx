import { memo } from 'react';
import Svg, { Circle, G, Path, Rect } from 'react-native-svg';
import { useUnistyles } from 'react-native-unistyles';

/** A tetrode's circuit symbol: anode, two grids and cathode in their envelope. */
export const BrandMark = memo(function BrandMark({ size }: { size: number }) {
    const { colors } = useUnistyles().theme;
    return (
        <Svg aria-hidden width={size} height={size} viewBox="0 0 96 96">
            <Rect width={96} height={96} rx={22} fill={colors.activeTab} />
            <G fill="none" stroke={colors.onStrong} strokeWidth={4} strokeLinecap="round" strokeLinejoin="round">
                <Circle cx={48} cy={48} r={29} />
                <Path d="M48 19V33M38 33H58M38 63H58M48 63V77" />
                <Path d="M31 43H65M31 53H65" strokeDasharray="5 9.5" />
            </G>
        </Svg>
    );
});
