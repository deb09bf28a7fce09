import { memo, type ReactNode } from 'react';
import { StyleSheet } from 'react-native-unistyles';
import { useShallow } from 'zustand/react/shallow';
import { AppText } from '@/components/AppText';
import { Column, Row } from '@/components/Flex';
import { PanelRow } from '@/components/PanelRow';
import { PanelSection } from '@/components/PanelSection';
import { RowFrame } from '@/components/RowFrame';
import { RecentTrend } from '@/screens/shared/RecentTrend';
import { words } from '@/text';
import { formatReading } from '@/text/format';
import type { TextVariant } from '@/theme/typography';
import { useMeters } from './useScope';

const { units, rf } = words.instruments;
const labels = rf.quality;

const FORMATS = {
    evmPct: (value) => formatReading(value, 1, units.percent),
    merDb: (value) => formatReading(value, 1, units.db),
    paprDb: (value) => formatReading(value, 1, units.db),
    carrierLeakageDb: (value) => formatReading(value, 1, units.db),
    occupiedBandwidthHz: (value) => formatReading(value / 1000, 1, units.khz),
    amplitudeImbalanceDb: (value) => formatReading(value, 2, units.db),
    phaseImbalanceDeg: (value) => formatReading(value, 2) + units.degrees,
} satisfies Record<string, (value: number) => string>;

const FURTHER_FIGURES = Object.keys(rf.figures) as (keyof typeof rf.figures)[];
const TRAILS = { evmPct: 'evmTrail', merDb: 'merTrail' } as const;

interface HeadlineProps {
    figure: keyof typeof TRAILS;
    title: string;
    meaning: string;
}

/** A bare string, so that a new value restyles nothing. */
function Reading({ figure }: { figure: keyof typeof FORMATS }): ReactNode {
    return useMeters(({ quality }) => {
        const value = quality?.[figure] ?? null;
        return value === null ? words.common.unknown : FORMATS[figure](value);
    });
}

function Figure({ figure, variant }: { figure: keyof typeof FORMATS; variant: TextVariant }): ReactNode {
    return (
        <AppText variant={variant} style={styles.figure}>
            <Reading figure={figure} />
        </AppText>
    );
}

function Trend({ figure, title }: Omit<HeadlineProps, 'meaning'>): ReactNode {
    const trail = useMeters((meters) => meters[TRAILS[figure]]);
    return <RecentTrend label={title} trail={trail} margin={0.4} tone="info" format={FORMATS[figure]} />;
}

function Headline({ figure, title, meaning }: HeadlineProps): ReactNode {
    const isMissing = useMeters(({ quality }) => quality?.[figure] === null);
    return (
        <Column grow gap="xs">
            <AppText>{title}</AppText>
            <Figure figure={figure} variant="readout" />
            <Trend figure={figure} title={title} />
            <AppText variant="detail" ink="secondary">
                {isMissing ? labels.notMeasured : meaning}
            </AppText>
        </Column>
    );
}

export const QualityPanel = memo(function QualityPanel() {
    const isDerived = useMeters(({ quality }) => quality?.merIsDerived);
    const sent = useMeters(
        useShallow(({ quality }) => FURTHER_FIGURES.filter((figure) => quality && quality[figure] !== null)),
    );

    return (
        <PanelSection title={labels.title} footer={labels.footer}>
            <RowFrame>
                <Row grow gap="xl" align="flex-start">
                    <Headline figure="evmPct" title={labels.evm} meaning={labels.evmMeaning} />
                    <Headline
                        figure="merDb"
                        title={labels.mer}
                        meaning={isDerived ? labels.merDerived : labels.merMeaning}
                    />
                </Row>
            </RowFrame>
            {sent.map((figure) => (
                <PanelRow
                    key={figure}
                    title={rf.figures[figure].title}
                    subtitle={rf.figures[figure].meaning}
                    value={<Figure figure={figure} variant="monoStrong" />}
                />
            ))}
        </PanelSection>
    );
});

const styles = StyleSheet.create({
    figure: { flexShrink: 0 },
});
