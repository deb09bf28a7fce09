import { compact } from 'es-toolkit';
import { useDialogs } from '@/dialogs';
import { describeError } from '@/hooks/describeError';
import { useConnection } from '@/hooks/useConnection';
import { words } from '@/text';
import { describeCutCalls } from './describeCutCalls';

const labels = words.maintenance.restart;

/**
 * Gives a function that asks whether to restart, and resolves with the answer. The restart is then followed in every
 * screen's frame. `reason` is a sentence on why one is needed.
 */
export function useRestartOffer(): (reason?: string) => Promise<boolean> {
    const dialogs = useDialogs();
    const connection = useConnection();

    return async (reason) => {
        const confirmed = await dialogs.confirm({
            title: labels.title,
            message: compact([reason, labels.message, describeCutCalls(connection)]).join('\n\n'),
            action: labels.action,
            cancel: reason && labels.later,
            destructive: true,
        });
        if (confirmed) connection.restarts.restart().catch((error) => dialogs.toast(describeError(error), 'danger'));
        return confirmed;
    };
}
