import { compact } from 'es-toolkit';
import { useState } from 'react';
import { useDialogs } from '@/dialogs';
import { useConnection } from '@/hooks/useConnection';
import { useStationCommand, type StationCommand } from '@/hooks/useStationCommand';
import { changeWifi, linkRiskOf, type WifiOutcome } from '@/station/integrations/changeWifi';
import type { WifiChange, WifiState } from '@/station/model/wifi';
import { words } from '@/text';

export type WifiProgress = WifiOutcome | 'sending' | 'checking';

/** `run` takes the change and the name of what it acts on. */
export interface WifiCommand extends StationCommand<[change: WifiChange, name: string]> {
    progress: WifiProgress | null;
}

const labels = words.integrations.wifi;

const VERBS: Record<WifiChange['action'], string> = {
    join: labels.join,
    rejoin: labels.join,
    forget: labels.forget,
    disconnect: labels.disconnect,
    radio: labels.turnOff,
};

export function useWifiChange(state: WifiState | null | undefined, onDone?: () => void): WifiCommand {
    const dialogs = useDialogs();
    const connection = useConnection();
    const [progress, setProgress] = useState<WifiProgress | null>(null);

    async function isAgreed(change: WifiChange, name: string, present: WifiState): Promise<boolean> {
        const risk = linkRiskOf(change, present, connection.keyring?.current().address.host);
        const message = compact([
            change.action === 'forget' && labels.forgetMessage,
            risk !== 'none' && labels.risks[risk](present.joined?.name ?? name),
        ]).join('\n\n');
        const action = VERBS[change.action];
        return (
            !message || dialogs.confirm({ title: labels.question(action, name), message, action, destructive: true })
        );
    }

    const command = useStationCommand(async (change: WifiChange, name: string) => {
        if (!state || !(await isAgreed(change, name, state))) return;
        let outcome: WifiOutcome | null = null;
        setProgress('sending');
        try {
            outcome = await changeWifi(connection, change, () => setProgress('checking'));
        } finally {
            // A join that fails has often left the earlier network already.
            void connection.queries.invalidateQueries({ queryKey: ['wifi'] });
            setProgress(outcome);
        }
        if (outcome !== 'done') return;
        dialogs.toast(labels.done);
        onDone?.();
    });

    return { ...command, progress };
}
