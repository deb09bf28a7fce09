import type { ReactNode } from 'react';
import { AppText } from '@/components/AppText';
import { Column, Row } from '@/components/Flex';
import { PanelSection } from '@/components/PanelSection';
import { ToneTag } from '@/components/ToneTag';
import { TrendLine } from '@/components/TrendLine';
import { useConnection } from '@/hooks/useConnection';
import { useLive } from '@/hooks/useLive';
import { QUALITY_TONES } from '@/screens/radios/SignalMeter';
import { Age } from '@/screens/shared/Age';
import type { Issi } from '@/station/model/identity';
import { SIGNAL_SCALES, signalQuality } from '@/station/model/signalQuality';
import { words } from '@/text';
import { formatReading, formatSpan } from '@/text/format';

const labels = words.radios.detail;

export function SignalPanel({ issi }: { issi: Issi }): ReactNode {
    const trail = useLive(useConnection().live.signals, (signals) => signals.trail(issi)) ?? [];
    const [first, latest] = [trail[0], trail.at(-1)];

    if (!first || !latest) {
        return (
            <PanelSection padded title={labels.signal}>
                <AppText variant="detail" ink="secondary">
                    {labels.noSignal}
                </AppText>
            </PanelSection>
        );
    }

    const quality = signalQuality(latest);
    const { floor, ceiling } = SIGNAL_SCALES[latest.unit];
    const values = trail.map((signal) => signal.value);
    const lowest = formatReading(Math.min(...values), 0);
    const highest = formatReading(Math.max(...values), 0, latest.unit);

    return (
        <PanelSection padded title={labels.signal}>
            <Column gap="sm">
                <Row justify="space-between" wrap>
                    <Row>
                        <AppText variant="readout">{formatReading(latest.value, 0, latest.unit)}</AppText>
                        <ToneTag label={words.radios.qualities[quality]} tone={QUALITY_TONES[quality]} />
                    </Row>
                    <Age at={latest.at} />
                </Row>
                <TrendLine
                    points={trail}
                    low={floor}
                    high={ceiling}
                    height={64}
                    tone="info"
                    summary={labels.signalSummary(lowest, highest)}
                />
                <Row justify="space-between">
                    <AppText variant="caption" ink="secondary">
                        {first === latest ? labels.oneReading : labels.lastSpan(formatSpan(latest.at - first.at))}
                    </AppText>
                    <AppText variant="monoCaption" ink="secondary">
                        {first !== latest && labels.signalRange(lowest, highest)}
                    </AppText>
                </Row>
            </Column>
        </PanelSection>
    );
}
