import type { ReactNode } from 'react';
import type { GlyphName } from '@/components/Glyph';
import { GlyphButton } from '@/components/GlyphButton';
import { PanelRow } from '@/components/PanelRow';
import { ToneTag } from '@/components/ToneTag';
import { useDialogs } from '@/dialogs';
import { useConnection } from '@/hooks/useConnection';
import { useStationCommand } from '@/hooks/useStationCommand';
import { useTalkgroupName } from '@/hooks/useTalkgroupName';
import { useRename } from '@/screens/radios/detail/useRename';
import type { Gssi } from '@/station/model/identity';
import type { Radio, RegroupProgress } from '@/station/model/radio';
import { words } from '@/text';
import { formatTalkgroup, joinParts } from '@/text/format';
import type { Tone } from '@/theme/palettes';

export const STAGE_LOOKS: Record<RegroupProgress['stage'], { icon: GlyphName; tone: Tone }> = {
    waiting: { icon: 'hourglass-outline', tone: 'warning' },
    confirmed: { icon: 'checkmark', tone: 'good' },
    refused: { icon: 'close', tone: 'danger' },
};

interface TalkgroupRowProps {
    radio: Radio;
    talkgroup: Gssi;
    progress: RegroupProgress | undefined;
}

const labels = words.radios.regroup;

export function TalkgroupRow({ radio, talkgroup, progress }: TalkgroupRowProps): ReactNode {
    const dialogs = useDialogs();
    const { driver } = useConnection();
    const name = useTalkgroupName(talkgroup);
    const rename = useRename('talkgroups', talkgroup);
    const remove = useStationCommand(() => driver.radios.regroup({ issi: radio.issi, talkgroup, action: 'remove' }));
    const isHeld = radio.talkgroups.includes(talkgroup);

    async function askToRemove(): Promise<void> {
        const question = {
            title: labels.removeTitle(talkgroup),
            message: labels.removeMessage,
            action: words.common.remove,
        };
        if (await dialogs.confirm({ ...question, destructive: true })) await remove.run();
    }

    return (
        <PanelRow
            title={formatTalkgroup(talkgroup, name)}
            subtitle={joinParts(!isHeld && labels.removed, progress && labels.stages[progress.stage])}
            icon="people-outline"
            {...(progress && STAGE_LOOKS[progress.stage])}
            value={radio.selectedTalkgroup === talkgroup && <ToneTag label={labels.selected} tone="info" />}
            effect="acts"
            onPress={rename}
            controls={
                isHeld && (
                    <GlyphButton
                        icon="remove-circle-outline"
                        ink="danger"
                        label={labels.remove(talkgroup)}
                        busy={remove.busy}
                        disabled={remove.disabled}
                        onPress={askToRemove}
                    />
                )
            }
        />
    );
}
