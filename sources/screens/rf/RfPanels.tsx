import { memo, useState } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { usePaneLayout } from '@/components/usePaneLayout';
import { useIsVisible, VisibleContext } from '@/hooks/useIsVisible';
import { LiveValues } from '@/screens/shared/LiveValues';
import { space } from '@/theme/metrics';
import { ConstellationPanel } from './ConstellationPanel';
import { QualityPanel } from './QualityPanel';
import { SdrPanel } from './SdrPanel';
import { SpectrumPanel } from './SpectrumPanel';

export const RfPanels = memo(function RfPanels({ isAtTop }: { isAtTop: boolean }) {
    const { width, height } = useWindowDimensions();
    const { hasSidebar, isRoomy } = usePaneLayout();
    const isSideBySide = hasSidebar || width > height;
    const [plotsHeight, setPlotsHeight] = useState(0);
    // While the plots fill the window, the figures beneath rest. The first point of a scroll wakes them.
    const showsFigures = useIsVisible() && !(isAtTop && plotsHeight >= height);
    // The SDR's state matters most when the frames have stopped and everything else is grey.
    const sdr = (
        <LiveValues>
            <SdrPanel />
        </LiveValues>
    );

    return (
        <>
            <View
                style={styles.plots(isSideBySide)}
                onLayout={({ nativeEvent }) => setPlotsHeight(nativeEvent.layout.height)}
            >
                <View style={styles.column(isSideBySide ? 3 : undefined)}>
                    <SpectrumPanel />
                    {isRoomy && <QualityPanel />}
                </View>
                <View style={styles.column(isSideBySide ? 2 : undefined)}>
                    <ConstellationPanel />
                    {isRoomy && sdr}
                </View>
            </View>
            {!isRoomy && (
                <VisibleContext value={showsFigures}>
                    <QualityPanel />
                    {sdr}
                </VisibleContext>
            )}
        </>
    );
});

const styles = StyleSheet.create({
    plots: (isSideBySide: boolean) => ({ flexDirection: isSideBySide ? 'row' : 'column', gap: space.xl }),
    column: (flex?: number) => ({ flex, gap: space.xl }),
});
