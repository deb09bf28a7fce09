import type { ReactNode } from 'react';
import { radioLabel } from '@/alerts/incidentWords';
import { CapsuleButton } from '@/components/CapsuleButton';
import { useDialogs } from '@/dialogs';
import { useConnection } from '@/hooks/useConnection';
import { useRadioName } from '@/hooks/useRadioName';
import { useStationCommand } from '@/hooks/useStationCommand';
import type { Incident } from '@/station/emergencies/incident';
import { words } from '@/text';

const labels = words.emergencies;

export function ClearButton({ incident: { id, issi } }: { incident: Incident }): ReactNode {
    const dialogs = useDialogs();
    const radio = radioLabel(issi, useRadioName(issi));
    const clear = useStationCommand(useConnection().incidents.clear);

    async function askThenClear(): Promise<void> {
        const { title, message } = labels.confirmClear;
        const isSure = await dialogs.confirm({ title: title(radio), message, action: labels.clear, destructive: true });
        if (isSure) await clear.run(id);
    }

    return (
        <CapsuleButton
            grow
            look="danger"
            label={labels.clear}
            busy={clear.busy}
            disabled={clear.disabled}
            onPress={askThenClear}
        />
    );
}
