import { useUnistyles } from 'react-native-unistyles';
import { useTone } from '@/components/dimming';

export function usePlotColors(): Record<'trace' | 'held' | 'marker' | 'grid' | 'guide', string> {
    const { colors, tones } = useUnistyles().theme;
    return {
        trace: tones[useTone('info')].solid,
        held: tones[useTone('warning')].solid,
        marker: tones[useTone('brand')].solid,
        grid: colors.divider,
        guide: colors.text,
    };
}
