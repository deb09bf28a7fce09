import { createContext, useContext } from 'react';

export const VisibleContext = createContext(true);

/** False under another screen and while the app is in the background. A hidden screen must do no work. */
export function useIsVisible(): boolean {
    return useContext(VisibleContext);
}
