import { useContext, useEffect } from 'react';
import { DISCARD, type Confirmation } from './dialogs';
import { LayerContext } from './layerContext';

/** Tells the surrounding dialog that it holds work which must not go unasked. Keep the question stable. */
export function useSheetDraft(hasDraft: boolean, question: Confirmation = DISCARD): void {
    const { setGuard } = useContext(LayerContext);
    useEffect(() => {
        if (!hasDraft) return;
        setGuard(question);
        return () => setGuard(null);
    }, [setGuard, hasDraft, question]);
}
