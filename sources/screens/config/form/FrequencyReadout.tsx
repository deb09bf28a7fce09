import { memo, type ReactNode } from 'react';
import { AppText } from '@/components/AppText';
import { Column, Row } from '@/components/Flex';
import { PanelSection } from '@/components/PanelSection';
import { formatFrequency } from '@/screens/shared/readings';
import { carriersOf, DIRECTIONS } from '@/station/config/rules/frequencies';
import { words } from '@/text';
import { useFormPart } from '../useDraft';

const labels = words.config.form;
const TITLES = [
    { downlinkHz: labels.downlink, uplinkHz: labels.uplink },
    { downlinkHz: labels.secondDownlink, uplinkHz: labels.secondUplink },
];

function Frequency({ carrier, link }: { carrier: number; link: 'downlinkHz' | 'uplinkHz' }): ReactNode {
    const hz = useFormPart(({ values }) => carriersOf(values)[carrier]?.[link] ?? null);
    return <AppText variant="monoStrong">{formatFrequency(hz)}</AppText>;
}

/** Where the band, carrier, offset and duplex in the form put the cell. */
export const FrequencyReadout = memo(function FrequencyReadout() {
    const count = useFormPart(({ values }) => Math.max(1, carriersOf(values).length));
    return (
        <PanelSection padded>
            {TITLES.slice(0, count).map((titles, carrier) => (
                <Row key={carrier}>
                    {DIRECTIONS.map(({ link }) => (
                        <Column key={link} grow accessible>
                            <AppText variant="caption" ink="secondary">
                                {titles[link]}
                            </AppText>
                            <Frequency carrier={carrier} link={link} />
                        </Column>
                    ))}
                </Row>
            ))}
        </PanelSection>
    );
});
