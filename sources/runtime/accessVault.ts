import { z } from 'zod';
import { addressSchema, credentialsSchema, type Access } from '@/station/model/access';
import { decodeRecord, encodeRecord } from '@/storage/recordFormat';
import { StorageError } from '@/storage/storageError';
import type { SecretStore } from '@/storage/stores';

type Slot = 'current' | 'pending';

export interface AccessVault {
    read(stationId: string, slot: Slot): Promise<Access | null>;
    write(stationId: string, slot: Slot, access: Access | null): Promise<void>;
}

// The address is saved with the secret, so that no interrupted edit can point a secret at another host.
const FORMAT = { version: 1, schema: z.object({ address: addressSchema, credentials: credentialsSchema }) };

export function openAccessVault(secrets: SecretStore): AccessVault {
    const keyOf = (stationId: string, slot: Slot): string => `station.${stationId}.${slot}`;
    return {
        async read(stationId, slot) {
            const text = await secrets.get(keyOf(stationId, slot));
            const decoded = text === null ? null : decodeRecord(FORMAT, text);
            return decoded?.state === 'good' ? decoded.value : null;
        },
        async write(stationId, slot, access) {
            const key = keyOf(stationId, slot);
            const written = access ? secrets.set(key, encodeRecord(FORMAT, access)) : secrets.remove(key);
            await written.catch(() => Promise.reject(new StorageError('notSaved', key)));
        },
    };
}
