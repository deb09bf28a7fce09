import type { ReactNode } from 'react';
import { useWatch, type UseFormReturn } from 'react-hook-form';
import { FormField } from '@/components/FormField';
import { PanelSection } from '@/components/PanelSection';
import { SwitchLine } from '@/components/SwitchLine';
import type { SignInMethod } from '@/station/model/access';
import { MAX_NAME_LENGTH } from '@/station/ownNames';
import { parseHost } from '@/station/setup/parseHost';
import { words } from '@/text';
import type { StationEntry, StationFields } from './stationFields';

const labels = words.stations.form;

interface StationFormFieldsProps {
    form: UseFormReturn<StationFields, unknown, StationEntry>;
    signIn: SignInMethod;
}

export function StationFormFields({
    form: { control, getValues, setValue },
    signIn,
}: StationFormFieldsProps): ReactNode {
    const tls = useWatch({ control, name: 'tls' });

    function spreadPastedAddress(): void {
        const typed = parseHost(getValues('host'));
        if (typeof typed === 'string') return;
        setValue('host', typed.host);
        if (typed.port !== undefined) setValue('port', String(typed.port));
        if (typed.tls !== undefined) setValue('tls', typed.tls);
    }

    return (
        <>
            <PanelSection padded>
                <FormField
                    control={control}
                    name="name"
                    label={words.common.name}
                    placeholder={labels.namePlaceholder}
                    maxLength={MAX_NAME_LENGTH}
                    prose
                />
                <FormField
                    control={control}
                    name="host"
                    label={labels.host}
                    placeholder={labels.hostPlaceholder}
                    hint={labels.hostHint}
                    inputMode="url"
                    onBlur={spreadPastedAddress}
                />
                <FormField control={control} name="port" label={labels.port} inputMode="numeric" />
            </PanelSection>
            <PanelSection>
                <SwitchLine
                    title={labels.tls}
                    subtitle={tls ? labels.tlsOn : labels.tlsOff}
                    value={tls}
                    onChange={(on) => setValue('tls', on, { shouldDirty: true })}
                />
            </PanelSection>
            {signIn === 'token' && (
                <PanelSection padded footer={labels.signInFooter}>
                    <FormField control={control} name="token" label={labels.token} hint={labels.tokenHint} secret />
                </PanelSection>
            )}
            {signIn === 'login' && (
                <PanelSection padded footer={labels.signInFooter}>
                    <FormField control={control} name="username" label={labels.username} autoComplete="username" />
                    <FormField
                        control={control}
                        name="password"
                        label={labels.password}
                        autoComplete="current-password"
                        secret
                    />
                </PanelSection>
            )}
        </>
    );
}
