import { createContext, useContext } from 'react';
import type { Connection } from '@/station/connection';

/** Null while no station is open. */
export const ConnectionContext = createContext<Connection | null>(null);

/** The open station. The navigation mounts a screen that needs one only while there is one. */
export function useConnection(): Connection {
    const connection = useContext(ConnectionContext);
    if (!connection) throw new Error('useConnection needs an open station');
    return connection;
}
