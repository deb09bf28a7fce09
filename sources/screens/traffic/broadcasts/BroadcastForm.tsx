import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactNode } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { CapsuleButton } from '@/components/CapsuleButton';
import { FormField } from '@/components/FormField';
import { useSheetDraft } from '@/dialogs';
import { useCapabilities } from '@/hooks/useCapabilities';
import { useConnection } from '@/hooks/useConnection';
import { useStationCommand } from '@/hooks/useStationCommand';
import { counterOf } from '@/screens/shared/useSdsComposer';
import { prepareSds } from '@/station/model/sdsText';
import type { NewBroadcast } from '@/station/model/traffic';
import { words } from '@/text';
import { BLANK_BROADCAST, broadcastSchema } from './broadcastFields';

const labels = words.traffic.broadcasts;

export function BroadcastForm({ onAdded }: { onAdded(): void }): ReactNode {
    const { driver } = useConnection();
    const capabilities = useCapabilities();
    const { control, handleSubmit } = useForm({
        resolver: zodResolver(broadcastSchema(capabilities)),
        defaultValues: BLANK_BROADCAST,
    });
    const draft = prepareSds(useWatch({ control, name: 'text' }), capabilities.sdsAlphabet);
    const add = useStationCommand(async (broadcast: NewBroadcast) => {
        await driver.broadcasts.add(broadcast);
        onAdded();
    });
    useSheetDraft(draft.length > 0);

    return (
        <>
            <FormField
                prose
                multiline
                autoFocus
                control={control}
                name="text"
                label={words.radios.sds.message}
                aside={counterOf(draft)}
            />
            {capabilities.broadcasts === 'queue' ? (
                <FormField control={control} name="talkgroup" label={words.common.talkgroup} inputMode="numeric" />
            ) : (
                <FormField
                    control={control}
                    name="repeats"
                    label={labels.repeats}
                    hint={labels.repeatsHint}
                    inputMode="numeric"
                />
            )}
            <CapsuleButton
                label={words.common.add}
                busy={add.busy}
                disabled={add.disabled}
                onPress={handleSubmit((broadcast) => add.run(broadcast))}
            />
        </>
    );
}
