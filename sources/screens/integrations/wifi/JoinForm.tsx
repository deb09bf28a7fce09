import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { z } from 'zod';
import { CapsuleButton } from '@/components/CapsuleButton';
import { FormField } from '@/components/FormField';
import { useSheetDraft } from '@/dialogs';
import { words } from '@/text';
import { useWifiState } from '../queries';
import { useWifiChange } from './useWifiChange';
import { WifiProgressNotice } from './WifiProgressNotice';

interface JoinFormProps {
    /** Without one, the form asks for the name of a hidden network. */
    ssid?: string;
    onJoined(): void;
}

const MAX_SSID_BYTES = 32;
const MAX_PASSWORD_LENGTH = 64;
const labels = words.integrations.wifi;

const anyPassword = z.string().max(MAX_PASSWORD_LENGTH, labels.longPassword);
const listedNetwork = z.object({ ssid: z.string(), password: anyPassword.min(1, labels.noPassword) });
const hiddenNetwork = z.object({
    ssid: z
        .string()
        .trim()
        .refine((name) => name && new TextEncoder().encode(name).length <= MAX_SSID_BYTES, labels.badSsid),
    password: anyPassword,
});

export function JoinForm({ ssid, onJoined }: JoinFormProps): ReactNode {
    const hidden = ssid === undefined;
    const change = useWifiChange(useWifiState().data, onJoined);
    const { control, handleSubmit, formState } = useForm({
        resolver: zodResolver(hidden ? hiddenNetwork : listedNetwork),
        defaultValues: { ssid: ssid ?? '', password: '' },
    });
    useSheetDraft(formState.isDirty && (change.progress === null || change.progress === 'notDone'));

    return (
        <>
            {hidden && <FormField control={control} name="ssid" label={labels.ssid} />}
            <FormField
                control={control}
                name="password"
                label={labels.password}
                hint={hidden ? labels.passwordHint : undefined}
                secret
            />
            <WifiProgressNotice progress={change.progress} />
            <CapsuleButton
                label={labels.join}
                busy={change.busy}
                disabled={change.disabled}
                onPress={handleSubmit((network) => change.run({ action: 'join', ...network, hidden }, network.ssid))}
            />
        </>
    );
}
