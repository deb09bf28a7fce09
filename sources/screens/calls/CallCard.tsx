import { memo } from 'react';
import { AppText } from '@/components/AppText';
import { Column } from '@/components/Flex';
import { GlyphDisc } from '@/components/GlyphDisc';
import { PanelSection } from '@/components/PanelSection';
import { RowFrame } from '@/components/RowFrame';
import { useCalledParty } from '@/hooks/useCalledParty';
import { FollowButton } from '@/screens/glance/FollowButton';
import { RadioLinkRow } from '@/screens/shared/RadioLinkRow';
import { EMERGENCY_PRIORITY, type Call } from '@/station/model/call';
import { words } from '@/text';
import { joinParts } from '@/text/format';
import { CallClock } from './CallClock';
import { callTone } from './callTone';

const labels = words.calls;

export const CallCard = memo(function CallCard({ call }: { call: Call }) {
    const target = useCalledParty(call);
    const isEmergency = call.priority === EMERGENCY_PRIORITY;
    const slots = call.slots.map(({ timeslot, carrier }) => labels.slotOnCarrier(timeslot, carrier));

    return (
        <PanelSection>
            <RowFrame>
                <GlyphDisc
                    name={call.kind === 'group' ? 'people-outline' : 'person-outline'}
                    tone={callTone(call)}
                    diameter={40}
                />
                <Column grow>
                    <AppText variant="heading">{target}</AppText>
                    <AppText variant="detail" ink={isEmergency ? 'danger' : 'secondary'}>
                        {joinParts(
                            labels.kinds[call.kind],
                            isEmergency && labels.emergencyPriority,
                            call.state === 'setup' && labels.settingUp,
                        )}
                    </AppText>
                </Column>
                <CallClock variant="readout" startedAt={call.startedAt} />
            </RowFrame>
            <RadioLinkRow title={labels.speaker} issi={call.speaker} />
            {call.kind === 'individual' && <RadioLinkRow title={labels.caller} issi={call.caller} />}
            <RowFrame>
                <Column grow>
                    <AppText variant="detail" ink="secondary">
                        {joinParts(...slots, labels.priority(call.priority ?? words.common.unknown))}
                    </AppText>
                </Column>
                <FollowButton callId={call.id} />
            </RowFrame>
        </PanelSection>
    );
});
