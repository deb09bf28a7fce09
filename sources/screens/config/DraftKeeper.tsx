import { useDeferredValue, useEffect, type ReactNode } from 'react';
import { useStore } from 'zustand';
import { useConnection } from '@/hooks/useConnection';
import { useLeaveGuard } from '@/hooks/useLeaveGuard';
import { hasEdits } from '@/station/config/form/draft';
import type { StationConfig } from '@/station/model/config';
import { useDraft } from './useDraft';

/** Guards an edited draft, and keeps an unedited one up to date with the station. */
export function DraftKeeper({ stored }: { stored: StationConfig }): ReactNode {
    const { configs } = useConnection();
    const draft = useDraft();
    const isEdited = useStore(draft, hasEdits);

    // Raising the guard redraws the navigator, which the first keystroke should not wait for.
    useLeaveGuard(useDeferredValue(isEdited));
    useEffect(() => configs.shareDraft(draft), [configs, draft]);
    useEffect(() => {
        if (!isEdited && draft.getState().base.text !== stored.text) draft.startOver(stored);
    }, [draft, isEdited, stored]);
    return null;
}
