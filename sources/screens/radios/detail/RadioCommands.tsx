import type { ReactNode } from 'react';
import { CapsuleButton } from '@/components/CapsuleButton';
import { Row } from '@/components/Flex';
import { useDialogs } from '@/dialogs';
import { useCapabilities } from '@/hooks/useCapabilities';
import { useConnection } from '@/hooks/useConnection';
import { useRadioName } from '@/hooks/useRadioName';
import { useStationCommand } from '@/hooks/useStationCommand';
import type { Issi } from '@/station/model/identity';
import { words } from '@/text';
import { formatRadio } from '@/text/format';
import { SdsForm } from './SdsForm';

interface RadioCommandsProps {
    issi: Issi;
    isRegistered: boolean;
    onKicked(): void;
}

const labels = words.radios;

export function RadioCommands({ issi, isRegistered, onKicked }: RadioCommandsProps): ReactNode {
    const dialogs = useDialogs();
    const { driver } = useConnection();
    const { kickedRadiosReturn } = useCapabilities();
    const radio = formatRadio(issi, useRadioName(issi));

    const kick = useStationCommand(async () => {
        await driver.radios.kick(issi);
        dialogs.toast(labels.kick.done);
        onKicked();
    });

    async function askToKick(): Promise<void> {
        const { title, action, mayReturn } = labels.kick;
        const message = kickedRadiosReturn ? `${labels.kick.message} ${mayReturn}` : labels.kick.message;
        if (await dialogs.confirm({ title: title(radio), message, action, destructive: true })) await kick.run();
    }

    function compose(): void {
        void dialogs.sheet({ title: labels.sds.title(radio), render: (close) => <SdsForm to={issi} onSent={close} /> });
    }

    return (
        <Row>
            <CapsuleButton grow label={labels.sds.action} disabled={kick.disabled} onPress={compose} />
            <CapsuleButton
                grow
                look="softDanger"
                label={labels.kick.action}
                busy={kick.busy}
                disabled={kick.disabled || !isRegistered}
                onPress={askToKick}
            />
        </Row>
    );
}
