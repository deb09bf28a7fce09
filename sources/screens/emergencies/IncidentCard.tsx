import { memo } from 'react';
import { AppText } from '@/components/AppText';
import { CapsuleButton } from '@/components/CapsuleButton';
import { Column } from '@/components/Flex';
import { Glyph } from '@/components/Glyph';
import { GlyphDisc } from '@/components/GlyphDisc';
import { PanelSection } from '@/components/PanelSection';
import { RowFrame } from '@/components/RowFrame';
import { useConnection } from '@/hooks/useConnection';
import { useOpenRadio } from '@/hooks/useOpenRadio';
import { useRadioName } from '@/hooks/useRadioName';
import type { Incident } from '@/station/emergencies/incident';
import { words } from '@/text';
import { joinParts } from '@/text/format';
import { ClearButton } from './ClearButton';
import { IncidentFacts } from './IncidentFacts';
import { useIncidentState } from './useIncidentState';

const labels = words.emergencies;

function noteOn({ call, end, wasMissed }: Incident): string | undefined {
    if (wasMissed) return labels.missedNote;
    if (end?.reason === 'timeout') return labels.timeoutNote;
    return call && !end ? labels.callNote : undefined;
}

/** An incident that needs attention, with the one thing to do about it. */
export const IncidentCard = memo(function IncidentCard({ incident }: { incident: Incident }) {
    const { id, issi, call, end, episodes } = incident;
    const { incidents } = useConnection();
    const name = useRadioName(issi);
    const openRadio = useOpenRadio(issi);
    const state = useIncidentState(incident);
    const tone = end ? 'warning' : 'danger';

    return (
        <PanelSection footer={noteOn(incident)}>
            <RowFrame onPress={openRadio}>
                <GlyphDisc name={call ? 'call' : 'warning'} tone={tone} diameter={44} />
                <Column grow>
                    <AppText variant="readout">{issi ?? words.common.unknown}</AppText>
                    {name !== null && <AppText>{name}</AppText>}
                    <AppText variant="detailStrong" ink={tone}>
                        {joinParts(call && labels.call, state, episodes > 1 && labels.repeats(episodes))}
                    </AppText>
                </Column>
                {openRadio && <Glyph name="chevron-forward" size={18} ink="faint" />}
            </RowFrame>
            <RowFrame>
                <IncidentFacts incident={incident} />
            </RowFrame>
            {end && (
                <RowFrame>
                    <CapsuleButton
                        grow
                        look="soft"
                        label={words.common.dismiss}
                        onPress={() => incidents.dismiss(id)}
                    />
                </RowFrame>
            )}
            {!end && !call && (
                <RowFrame>
                    <ClearButton incident={incident} />
                </RowFrame>
            )}
        </PanelSection>
    );
});
