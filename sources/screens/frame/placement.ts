import { createContext } from 'react';

/** Where a screen stands in the navigation. */
export interface Placement {
    title: string;
    /** Null where the tabs or the sidebar are the way out. */
    goBack: (() => void) | null;
}

export const PlacementContext = createContext<Placement>({ title: '', goBack: null });
