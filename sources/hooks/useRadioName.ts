import { useEffect } from 'react';
import { radioNameOf } from '@/station/core';
import type { Issi } from '@/station/model/identity';
import { useConnection } from './useConnection';
import { useLive } from './useLive';

/** The operator's name for a radio, or else its callsign. Null leaves the bare ISSI. */
export function useRadioName(issi: Issi | null): string | null {
    const connection = useConnection();
    const select = (): string | null => (issi === null ? null : radioNameOf(connection, issi));

    useEffect(() => {
        if (issi !== null) connection.callsigns.want(issi);
    }, [connection, issi]);

    useLive(connection.names, select);
    return useLive(connection.callsigns, select);
}
