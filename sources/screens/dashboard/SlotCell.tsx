import { memo, useContext, type ReactNode } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { AppText } from '@/components/AppText';
import { Dimmed, useTone } from '@/components/dimming';
import { Row } from '@/components/Flex';
import { Tappable } from '@/components/Tappable';
import { useGo } from '@/hooks/useGo';
import { useRadioName } from '@/hooks/useRadioName';
import { useTalkgroupName } from '@/hooks/useTalkgroupName';
import { CallClock } from '@/screens/calls/CallClock';
import { callTone } from '@/screens/calls/callTone';
import { EMERGENCY_PRIORITY, type Call } from '@/station/model/call';
import { words } from '@/text';
import { joinParts } from '@/text/format';
import { radius } from '@/theme/metrics';
import type { Tone } from '@/theme/palettes';
import type { SlotUse } from './slotPlan';

function BusyCell({ call, slot }: { call: Call; slot: string }): ReactNode {
    const go = useGo();
    const tone = useTone(callTone(call));
    const talkgroupName = useTalkgroupName(call.talkgroup);
    const peerName = useRadioName(call.peer);
    const voice = call.speaker ?? call.caller;
    const speaker = useRadioName(voice) ?? voice ?? words.common.unknown;
    const target = call.talkgroup
        ? (talkgroupName ?? words.common.talkgroupNumber(call.talkgroup))
        : (peerName ?? call.peer);
    const urgency = call.priority === EMERGENCY_PRIORITY && words.calls.emergencyPriority;

    return (
        <Tappable
            aria-label={joinParts(slot, words.calls.kinds[call.kind], urgency, target, speaker)}
            onPress={() => go.to('Calls')}
            style={styles.cell(tone)}
        >
            <Row gap="none" justify="space-between" wrap>
                <AppText variant="tiny" ink={tone}>
                    {slot}
                </AppText>
                <CallClock variant="monoCaption" ink={tone} startedAt={call.startedAt} />
            </Row>
            <View>
                <AppText variant="captionStrong" numberOfLines={1}>
                    {target ?? words.common.unknown}
                </AppText>
                <AppText variant="caption" ink="secondary" numberOfLines={1}>
                    {speaker}
                </AppText>
            </View>
        </Tappable>
    );
}

export const SlotCell = memo(function SlotCell({ timeslot, call, isControl }: Partial<SlotUse>) {
    const isUnknown = useContext(Dimmed);
    const slot = timeslot === undefined ? '' : words.dashboard.slot(timeslot);
    if (call) return <BusyCell call={call} slot={slot} />;

    const idle = isUnknown ? words.common.unknown : words.dashboard.idle;
    return (
        <View accessible style={styles.cell(null)}>
            <AppText variant="tiny" ink="secondary">
                {slot}
            </AppText>
            <AppText variant="caption" ink={isControl ? 'brand' : 'secondary'} numberOfLines={1}>
                {isControl ? words.dashboard.control : idle}
            </AppText>
        </View>
    );
});

const styles = StyleSheet.create((theme) => ({
    cell: (tone: Tone | null) => ({
        flex: 1,
        minHeight: 70,
        justifyContent: 'space-between',
        padding: 6,
        borderRadius: radius.field,
        backgroundColor: tone ? theme.tones[tone].fill : theme.colors.input,
    }),
}));
