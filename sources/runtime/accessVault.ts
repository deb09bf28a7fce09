import { z } from 'zod';
import { KIND_NAMES } from '@/station/drivers';
import { addressSchema, credentialsSchema, type Access } from '@/station/model/access';
import { decodeRecord, encodeRecord, type RecordFormat } from '@/storage/recordFormat';
import { StorageError, type Report, type StorageFault } from '@/storage/storageError';
import type { SecretStore } from '@/storage/stores';

/** One keychain entry per station. Every failure is reported to the operator. */
interface Slot<Value> {
    /** Gives null for an entry that is absent or cannot be used. */
    read(stationId: string): Promise<Value | null>;
    write(stationId: string, value: Value | null): Promise<void>;
    /** Removes it whichever version wrote it. */
    erase(stationId: string): Promise<void>;
}

const access = z.object({ address: addressSchema, credentials: credentialsSchema });
const details = z.object({ name: z.string(), kind: z.enum(KIND_NAMES), access });

export type StationDetails = z.infer<typeof details>;

export interface AccessVault {
    /** All that the operator typed, in one piece, so that no interrupted edit can point a secret at another host. */
    current: Slot<StationDetails>;
    pending: Slot<Access>;
}

export function openAccessVault(secrets: SecretStore, report: Report): AccessVault {
    function openSlot<Value>(slot: string, format: RecordFormat<Value>): Slot<Value> {
        const keyOf = (stationId: string): string => `station.${stationId}.${slot}`;

        // Without the keychain's own error, which could quote the secret.
        function reported(fault: StorageFault, stationId: string): StorageError {
            const error = new StorageError(fault, keyOf(stationId));
            report(error);
            return error;
        }

        const save = (stationId: string, text: string | null): Promise<void> =>
            (text === null ? secrets.remove(keyOf(stationId)) : secrets.set(keyOf(stationId), text)).catch(() =>
                Promise.reject(reported('notSaved', stationId)),
            );

        const load = (stationId: string) =>
            secrets.get(keyOf(stationId)).then(
                (text) => (text === null ? null : decodeRecord(format, text)),
                () => ({ state: 'damaged' }) as const,
            );

        return {
            async read(stationId) {
                const decoded = await load(stationId);
                if (decoded?.state === 'good') return decoded.value;
                if (decoded) reported(decoded.state === 'newer' ? 'newer' : 'unreadable', stationId);
                return null;
            },
            async write(stationId, value) {
                if ((await load(stationId))?.state === 'newer') throw reported('newer', stationId);
                await save(stationId, value === null ? null : encodeRecord(format, value));
            },
            erase: (stationId) => save(stationId, null),
        };
    }

    return {
        current: openSlot('current', { version: 1, schema: details }),
        pending: openSlot('pending', { version: 1, schema: access }),
    };
}
