import { noop } from 'es-toolkit';
import { createContext } from 'react';
import type { Layer } from './dialogs';

/** The dialog that a component stands in. */
export const LayerContext = createContext<Pick<Layer, 'setGuard'> & { isOnTop: boolean }>({
    setGuard: noop,
    isOnTop: false,
});
