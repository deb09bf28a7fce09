import { zodResolver } from '@hookform/resolvers/zod';
import { useState, type ReactNode } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { CapsuleButton } from '@/components/CapsuleButton';
import { ChoiceChip } from '@/components/ChoiceChip';
import { Row } from '@/components/Flex';
import { FormField } from '@/components/FormField';
import { useSheetDraft } from '@/dialogs';
import { useCapabilities } from '@/hooks/useCapabilities';
import { useConnection } from '@/hooks/useConnection';
import { useStationCommand } from '@/hooks/useStationCommand';
import { talkgroupNameOf, type StationCore } from '@/station/core';
import { ascendingSet } from '@/station/link/decoding';
import { parseIdentity, type Gssi } from '@/station/model/identity';
import { words } from '@/text';
import { formatTalkgroup } from '@/text/format';
import { talkgroupSchema, type TalkgroupEntry } from './talkgroupFields';

const MAX_OFFERED = 40;
const labels = words.radios.regroup;

interface TalkgroupFormProps {
    action: string;
    /** Talkgroups that the radio already has. They are not offered, and are refused. */
    held?: readonly Gssi[];
    withName: boolean;
    submit(entry: TalkgroupEntry): Promise<void>;
}

function talkgroupsSeen({ live, names }: StationCore): Gssi[] {
    return ascendingSet([
        ...[...(live.radios.getState()?.values() ?? [])].flatMap((radio) => radio.talkgroups),
        ...[...live.calls.getState().values()].flatMap((call) => call.talkgroup ?? []),
        ...live.talkgroupNames.getState().keys(),
        ...Object.keys(names.getState().talkgroups).map(Number),
    ]);
}

export function TalkgroupForm({ action, held = [], withName, submit }: TalkgroupFormProps): ReactNode {
    const connection = useConnection();
    const [offered] = useState(() =>
        talkgroupsSeen(connection)
            .filter((id) => !held.includes(id))
            .slice(0, MAX_OFFERED),
    );
    const { control, formState, handleSubmit, setValue } = useForm({
        resolver: zodResolver(talkgroupSchema(held, useCapabilities())),
        defaultValues: { talkgroup: '', name: '' },
    });
    const typed = parseIdentity(useWatch({ control, name: 'talkgroup' }));
    const command = useStationCommand(submit);
    useSheetDraft(formState.isDirty);

    return (
        <>
            {offered.length > 0 && (
                <Row role="radiogroup" aria-label={labels.seen} gap="xs" wrap>
                    {offered.map((id) => (
                        <ChoiceChip
                            key={id}
                            label={formatTalkgroup(id, talkgroupNameOf(connection, id))}
                            chosen={id === typed}
                            onPress={() => setValue('talkgroup', String(id), { shouldValidate: true })}
                        />
                    ))}
                </Row>
            )}
            <FormField control={control} name="talkgroup" label={words.common.talkgroup} inputMode="numeric" />
            {withName && <FormField control={control} name="name" label={labels.name} hint={labels.nameHint} prose />}
            <CapsuleButton
                label={action}
                busy={command.busy}
                disabled={command.disabled}
                onPress={handleSubmit((entry) => command.run(entry))}
            />
        </>
    );
}
