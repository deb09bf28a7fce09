import { useDialogs } from '@/dialogs';
import { describeError } from '@/hooks/describeError';
import { useConnection } from '@/hooks/useConnection';
import { words } from '@/text';
import { useOutageConfirm } from './useOutageConfirm';

const { title, message, action, later } = words.maintenance.restart;

/**
 * Gives a function that asks whether to restart, and resolves with the answer. The restart is then followed in every
 * screen's frame. `reason` is a sentence on why one is needed.
 */
export function useRestartOffer(): (reason?: string) => Promise<boolean> {
    const dialogs = useDialogs();
    const { restarts } = useConnection();
    const confirm = useOutageConfirm();

    return async (reason) => {
        const question = reason ? { message: `${reason} ${message}`, cancel: later } : { message };
        const confirmed = await confirm({ title, action, ...question });
        if (confirmed) restarts.restart().catch((error) => dialogs.toast(describeError(error), 'danger'));
        return confirmed;
    };
}
