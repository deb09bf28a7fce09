import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { z } from 'zod';
import { CapsuleButton } from '@/components/CapsuleButton';
import { FormField } from '@/components/FormField';
import { identityField } from '@/screens/shared/identityField';
import type { Issi } from '@/station/model/identity';
import { words } from '@/text';

const labels = words.traffic.messages;
const resolver = zodResolver(z.object({ issi: identityField }));

export function RecipientForm({ onChoose }: { onChoose(issi: Issi): void }): ReactNode {
    const { control, handleSubmit } = useForm({ resolver, defaultValues: { issi: '' } });
    const submit = handleSubmit(({ issi }) => onChoose(issi));
    return (
        <>
            <FormField
                autoFocus
                control={control}
                name="issi"
                label={words.common.issi}
                hint={labels.composeHint}
                inputMode="numeric"
                onSubmitEditing={() => submit()}
            />
            <CapsuleButton label={labels.composeAction} onPress={submit} />
        </>
    );
}
