import { zodResolver } from '@hookform/resolvers/zod';
import { difference } from 'es-toolkit';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { CapsuleButton } from '@/components/CapsuleButton';
import { FormField } from '@/components/FormField';
import { PanelRow } from '@/components/PanelRow';
import { PanelSection } from '@/components/PanelSection';
import { useDialogs } from '@/dialogs';
import { useConnection } from '@/hooks/useConnection';
import { useLeaveGuard } from '@/hooks/useLeaveGuard';
import { useLive } from '@/hooks/useLive';
import type { Issi } from '@/station/model/identity';
import { words } from '@/text';
import { issiListSchema } from './issiListField';
import { useWhitelistEdit } from './useWhitelist';

interface AddProps {
    listed: readonly Issi[];
}

const labels = words.whitelist.add;

function AddRegistered({ listed }: AddProps): ReactNode {
    const dialogs = useDialogs();
    const { run, ...edit } = useWhitelistEdit();
    const unlisted = difference([...(useLive(useConnection().live.radios)?.keys() ?? [])], listed);
    if (unlisted.length === 0) return null;

    return (
        <PanelSection>
            <PanelRow
                title={labels.registered}
                subtitle={labels.unlisted(unlisted.length)}
                icon="radio-outline"
                tone="info"
                effect="acts"
                onPress={() => run({ add: unlisted }, () => dialogs.toast(labels.done(unlisted.length)))}
                {...edit}
            />
        </PanelSection>
    );
}

export function AddPanel({ listed }: AddProps): ReactNode {
    const dialogs = useDialogs();
    const { run, ...edit } = useWhitelistEdit();
    const { control, formState, handleSubmit, reset } = useForm({
        resolver: zodResolver(issiListSchema(listed)),
        defaultValues: { issis: '' },
    });
    useLeaveGuard(formState.isDirty);

    const submit = handleSubmit(({ issis }) =>
        run({ add: issis }, () => {
            dialogs.toast(labels.done(issis.length));
            reset();
        }),
    );

    return (
        <>
            <PanelSection padded>
                <FormField
                    control={control}
                    name="issis"
                    label={words.common.issi}
                    hint={labels.hint}
                    // Android's number fields strip the separators from a pasted list.
                    keyboardType="numbers-and-punctuation"
                    returnKeyType="done"
                    readOnly={edit.busy}
                    onSubmitEditing={submit}
                />
                <CapsuleButton label={words.common.add} onPress={submit} {...edit} />
            </PanelSection>
            <AddRegistered listed={listed} />
        </>
    );
}
