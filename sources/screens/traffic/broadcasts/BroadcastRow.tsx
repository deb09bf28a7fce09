import type { ReactNode } from 'react';
import { AppText } from '@/components/AppText';
import { CapsuleButton } from '@/components/CapsuleButton';
import { Column, Row } from '@/components/Flex';
import { RowFrame } from '@/components/RowFrame';
import { ToneTag } from '@/components/ToneTag';
import { useDialogs } from '@/dialogs';
import { useConnection } from '@/hooks/useConnection';
import { useStationCommand } from '@/hooks/useStationCommand';
import { canCancel, type Broadcast } from '@/station/model/traffic';
import { words } from '@/text';
import { formatMoment, joinParts } from '@/text/format';
import type { Tone } from '@/theme/palettes';
import { useDestinationLabel } from '../useDestinationLabel';

interface BroadcastRowProps {
    broadcast: Broadcast;
    onCancelled(): Promise<unknown>;
}

const labels = words.traffic.broadcasts;
const STATE_TONES: Record<Broadcast['state'], Tone> = {
    pending: 'warning',
    sending: 'info',
    done: 'good',
    cancelled: 'neutral',
    failed: 'danger',
};

export function BroadcastRow({ broadcast, onCancelled }: BroadcastRowProps): ReactNode {
    const { id, text, talkgroup, state, createdAt, repeats } = broadcast;
    const { driver } = useConnection();
    const dialogs = useDialogs();
    const talkgroupLabel = useDestinationLabel({ to: talkgroup, toGroup: true });
    const cancel = useStationCommand(async () => {
        await driver.broadcasts.cancel(id);
        dialogs.toast(labels.cancelled);
        await onCancelled();
    });

    return (
        <RowFrame>
            <Column grow gap="xs">
                <AppText selectable>{text}</AppText>
                <Row>
                    <ToneTag label={labels.states[state]} tone={STATE_TONES[state]} />
                    <AppText variant="caption" ink="secondary">
                        {joinParts(
                            talkgroup === null ? labels.allRadios : talkgroupLabel,
                            repeats && labels.progress(repeats.sent, repeats.total),
                            createdAt !== null && formatMoment(createdAt),
                        )}
                    </AppText>
                </Row>
            </Column>
            {canCancel(broadcast) && (
                <CapsuleButton
                    small
                    look="soft"
                    label={words.common.cancel}
                    spokenLabel={labels.cancel(text)}
                    busy={cancel.busy}
                    disabled={cancel.disabled}
                    onPress={cancel.run}
                />
            )}
        </RowFrame>
    );
}
