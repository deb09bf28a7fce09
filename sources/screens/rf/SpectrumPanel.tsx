import { memo, useState, type ReactNode } from 'react';
import { AppText } from '@/components/AppText';
import { ChoiceChip } from '@/components/ChoiceChip';
import { Column, Row } from '@/components/Flex';
import { PanelSection } from '@/components/PanelSection';
import { useConnection } from '@/hooks/useConnection';
import { words } from '@/text';
import { joinParts } from '@/text/format';
import { Spectrum } from './plots/Spectrum';
import { Waterfall } from './plots/Waterfall';
import { SpectrumReadout } from './SpectrumReadout';
import { usePicture } from './useScope';

const labels = words.instruments.rf;

const Switches = memo(function Switches({ hasWaterfall }: { hasWaterfall: boolean }) {
    const { toggleFreeze, togglePeakHold, toggleWaterfall } = useConnection().monitor.scope;
    const isFrozen = usePicture(({ frozenAt }) => frozenAt !== null);
    const holdsPeaks = usePicture(({ peaks }) => peaks !== null);
    return (
        <Row wrap gap="xs" justify="center">
            <ChoiceChip role="checkbox" label={labels.freeze} chosen={isFrozen} onPress={toggleFreeze} />
            <ChoiceChip role="checkbox" label={labels.peakHold} chosen={holdsPeaks} onPress={togglePeakHold} />
            <ChoiceChip
                role="checkbox"
                label={labels.waterfall.title}
                chosen={hasWaterfall}
                onPress={toggleWaterfall}
            />
        </Row>
    );
});

export function SpectrumPanel(): ReactNode {
    const { plotsGeneratedSignal } = useConnection().driver.instruments;
    const hasWaterfall = usePicture(({ waterfall }) => waterfall !== null);
    const [cursor, setCursor] = useState<number | null>(null);

    return (
        <PanelSection padded title={labels.spectrum.title} footer={plotsGeneratedSignal ? labels.generated : undefined}>
            <Column gap="xs">
                <SpectrumReadout cursor={cursor} onRemoveCursor={() => setCursor(null)} />
                <Spectrum cursor={cursor} onMoveCursor={setCursor} />
                {hasWaterfall && <Waterfall />}
                <AppText variant="caption" ink="secondary" align="center">
                    {joinParts(labels.spectrum.axes, labels.spectrum.hint)}
                </AppText>
                <Switches hasWaterfall={hasWaterfall} />
            </Column>
        </PanelSection>
    );
}
