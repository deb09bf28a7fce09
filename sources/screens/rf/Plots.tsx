import { memo, type ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { AppText } from '@/components/AppText';
import { PanelSection } from '@/components/PanelSection';
import { usePaneLayout } from '@/components/usePaneLayout';
import { words } from '@/text';
import { joinParts } from '@/text/format';
import { space } from '@/theme/metrics';
import { Constellation } from './plots/Constellation';
import { SpectrumPanel } from './SpectrumPanel';
import { usePicture } from './useScope';

function ConstellationPanel(): ReactNode {
    const labels = words.instruments.rf.constellation;
    const carrier = usePicture(({ frame }) => frame?.iqCarrier ?? null);
    return (
        <PanelSection padded title={labels.title} footer={labels.ideal}>
            <Constellation />
            <AppText variant="caption" ink="secondary" align="center">
                {joinParts(labels.axes, carrier !== null && words.instruments.carrier(carrier))}
            </AppText>
        </PanelSection>
    );
}

export const Plots = memo(function Plots() {
    const { width, height } = useWindowDimensions();
    const isSideBySide = usePaneLayout().hasSidebar || width > height;
    return (
        <View style={styles.plots(isSideBySide)}>
            <View style={isSideBySide && styles.wide}>
                <SpectrumPanel />
            </View>
            <View style={isSideBySide && styles.narrow}>
                <ConstellationPanel />
            </View>
        </View>
    );
});

const styles = StyleSheet.create({
    plots: (isSideBySide: boolean) => ({ flexDirection: isSideBySide ? 'row' : 'column', gap: space.xl }),
    wide: { flex: 5 },
    narrow: { flex: 3 },
});
