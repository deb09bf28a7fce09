import { useRef, useState } from 'react';
import { useDialogs } from '@/dialogs';
import { describeError } from './describeError';

export interface Action<Args extends unknown[]> {
    /** Never rejects: a failure becomes a toast. A second call while busy does nothing. */
    run(...args: Args): Promise<void>;
    busy: boolean;
}

export function useAction<Args extends unknown[]>(perform: (...args: Args) => Promise<unknown>): Action<Args> {
    const dialogs = useDialogs();
    const [busy, setBusy] = useState(false);
    // A double tap can arrive before the state does.
    const running = useRef(false);

    async function run(...args: Args): Promise<void> {
        if (running.current) return;
        running.current = true;
        setBusy(true);
        try {
            await perform(...args);
        } catch (error) {
            dialogs.toast(describeError(error), 'danger');
        }
        running.current = false;
        setBusy(false);
    }

    return { run, busy };
}
