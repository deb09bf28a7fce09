import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactNode } from 'react';
import { useController, useForm, useWatch } from 'react-hook-form';
import { CapsuleButton } from '@/components/CapsuleButton';
import { FormField } from '@/components/FormField';
import { NoticeStrip } from '@/components/NoticeStrip';
import { SegmentStrip } from '@/components/SegmentStrip';
import { useDialogs, useSheetDraft } from '@/dialogs';
import { useConnection } from '@/hooks/useConnection';
import { useStationCommand } from '@/hooks/useStationCommand';
import { MAX_PAGE_LENGTH, type OutgoingPage } from '@/station/model/integrations';
import { words } from '@/text';
import { pageSchema, pageTextOf } from './pageFields';

const labels = words.integrations.paging;

export function PageForm({ onSent }: { onSent(): void }): ReactNode {
    const dialogs = useDialogs();
    const { driver } = useConnection();
    const { control, handleSubmit, formState } = useForm({
        resolver: zodResolver(pageSchema),
        defaultValues: { callsigns: '', groups: '', text: '', emergency: false },
    });
    const emergency = useController({ control, name: 'emergency' }).field;
    const { length } = [...pageTextOf(useWatch({ control, name: 'text' }))];
    useSheetDraft(formState.isDirty);

    const send = useStationCommand(async (page: OutgoingPage) => {
        await driver.integrations.paging.send(page);
        dialogs.toast(labels.sent);
        onSent();
    });

    return (
        <>
            <FormField control={control} name="callsigns" label={labels.callsigns} />
            <FormField control={control} name="groups" label={labels.groups} hint={labels.groupsHint} />
            <FormField
                control={control}
                name="text"
                label={labels.text}
                aside={`${length}/${MAX_PAGE_LENGTH}`}
                multiline
                prose
            />
            <SegmentStrip
                label={labels.priority}
                choices={labels.priorities}
                value={emergency.value ? 'emergency' : 'normal'}
                onChange={(priority) => emergency.onChange(priority === 'emergency')}
            />
            {send.busy && <NoticeStrip tone="info" icon="hourglass-outline" title={labels.sending} />}
            <CapsuleButton
                label={labels.send}
                busy={send.busy}
                disabled={send.disabled}
                onPress={handleSubmit((page) => send.run(page))}
            />
        </>
    );
}
