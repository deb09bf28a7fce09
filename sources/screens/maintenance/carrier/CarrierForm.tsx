import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { CapsuleButton } from '@/components/CapsuleButton';
import { FormField } from '@/components/FormField';
import { NoticeStrip } from '@/components/NoticeStrip';
import { useSheetDraft } from '@/dialogs';
import { describeError } from '@/hooks/describeError';
import { useIsOnline } from '@/hooks/useIsOnline';
import type { CarrierOrder, CarrierSetup } from '@/station/model/maintenance';
import { words } from '@/text';
import { carrierSchema } from './carrierFields';

interface CarrierFormProps {
    main: number | undefined;
    setup: CarrierSetup;
    submit(order: CarrierOrder): Promise<unknown>;
}

const labels = words.maintenance.carrier;

/** Asks for what the station lacks to run a secondary carrier. */
export function CarrierForm({ main, setup, submit }: CarrierFormProps): ReactNode {
    const isOnline = useIsOnline();
    const { control, formState, handleSubmit, setError } = useForm({
        resolver: zodResolver(carrierSchema(main, setup.needsSampleRate)),
        defaultValues: { number: String(setup.number ?? (main === undefined ? '' : main + 1)), sampleRateHz: '' },
    });
    const refusal = formState.errors.root?.message;
    useSheetDraft(formState.isDirty);

    const send = handleSubmit((entry) =>
        submit({ enabled: true, ...entry }).catch((error) => setError('root', { message: describeError(error) })),
    );

    return (
        <>
            <FormField
                control={control}
                name="number"
                label={labels.number}
                hint={labels.numberHint}
                inputMode="numeric"
            />
            {setup.needsSampleRate && (
                <FormField
                    control={control}
                    name="sampleRateHz"
                    label={labels.sampleRate}
                    hint={labels.sampleRateHint}
                    unit="Hz"
                    inputMode="numeric"
                />
            )}
            {refusal !== undefined && <NoticeStrip tone="danger" title={refusal} />}
            <CapsuleButton label={labels.next} busy={formState.isSubmitting} disabled={!isOnline} onPress={send} />
        </>
    );
}
