import { memo } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { usePaneLayout } from '@/components/usePaneLayout';
import { LiveValues } from '@/screens/shared/LiveValues';
import { space } from '@/theme/metrics';
import { ConstellationPanel } from './ConstellationPanel';
import { QualityPanel } from './QualityPanel';
import { SdrPanel } from './SdrPanel';
import { SpectrumPanel } from './SpectrumPanel';

export const RfPanels = memo(function RfPanels() {
    const { width, height } = useWindowDimensions();
    const { hasSidebar, isRoomy } = usePaneLayout();
    const isSideBySide = hasSidebar || width > height;
    // The SDR's state matters most when the frames have stopped and everything else is grey.
    const sdr = (
        <LiveValues>
            <SdrPanel />
        </LiveValues>
    );

    return (
        <>
            <View style={styles.plots(isSideBySide)}>
                <View style={styles.column(isSideBySide ? 3 : undefined)}>
                    <SpectrumPanel />
                    {isRoomy && <QualityPanel />}
                </View>
                <View style={styles.column(isSideBySide ? 2 : undefined)}>
                    <ConstellationPanel />
                    {isRoomy && sdr}
                </View>
            </View>
            {!isRoomy && <QualityPanel />}
            {!isRoomy && sdr}
        </>
    );
});

const styles = StyleSheet.create({
    plots: (isSideBySide: boolean) => ({ flexDirection: isSideBySide ? 'row' : 'column', gap: space.xl }),
    column: (flex?: number) => ({ flex, gap: space.xl }),
});
