import { memo } from 'react';
import { AppText } from '@/components/AppText';
import { Column, Row } from '@/components/Flex';
import { PanelSection } from '@/components/PanelSection';
import { formatFrequency } from '@/screens/shared/readings';
import { carriersOf } from '@/station/config/rules/frequencies';
import { words } from '@/text';
import { useFormPart } from '../useDraft';

const labels = words.config.form;

const Frequency = memo(function Frequency({ label, hz }: { label: string; hz?: number }) {
    return (
        <Column grow accessible>
            <AppText variant="caption" ink="secondary">
                {label}
            </AppText>
            <AppText variant="monoStrong">{formatFrequency(hz ?? null)}</AppText>
        </Column>
    );
});

/** Where the band, carrier, offset and duplex in the form put the cell. */
export const FrequencyReadout = memo(function FrequencyReadout() {
    const [main, secondary] = useFormPart(({ values }) => carriersOf(values));
    return (
        <PanelSection padded>
            <Row>
                <Frequency label={labels.downlink} hz={main?.downlinkHz} />
                <Frequency label={labels.uplink} hz={main?.uplinkHz} />
            </Row>
            {secondary && (
                <Row>
                    <Frequency label={labels.secondDownlink} hz={secondary.downlinkHz} />
                    <Frequency label={labels.secondUplink} hz={secondary.uplinkHz} />
                </Row>
            )}
        </PanelSection>
    );
});
