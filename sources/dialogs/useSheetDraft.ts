import { noop } from 'es-toolkit';
import { createContext, useContext, useEffect } from 'react';

export const SheetDraftContext = createContext<(hasDraft: boolean) => void>(noop);

/** Makes the surrounding sheet ask before it is dismissed with something typed in it. */
export function useSheetDraft(hasDraft: boolean): void {
    const report = useContext(SheetDraftContext);
    useEffect(() => {
        report(hasDraft);
        return () => report(false);
    }, [report, hasDraft]);
}
