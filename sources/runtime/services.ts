import type { AlertServices } from '@/alerts/services';
import type { GlanceServices } from '@/glance/services';
import type { Access } from '@/station/model/access';
import type { CallsignSource } from '@/station/model/callsign';
import type { StationDriver } from '@/station/model/driver';
import type { Network } from '@/station/model/network';
import type { Readable } from '@/storage/readable';
import type { KeyValueStore, SecretStore } from '@/storage/stores';

export interface OutgoingFile {
    name: string;
    mimeType: string;
    text: string;
}

export interface PickedFile {
    name: string;
    /** In bytes, so that an oversized file can be refused unread. */
    size: number;
    read(): Promise<Uint8Array>;
}

export interface Files {
    /** Offers the file to share or save. */
    share(file: OutgoingFile): Promise<void>;
    /** Gives null when the operator cancels. */
    pick(): Promise<PickedFile | null>;
}

/** Everything that the app needs from the device. An entry point hands these to `start()`. */
export interface Services {
    appVersion: string;
    network: Network;
    storage: KeyValueStore;
    secrets: SecretStore;
    files: Files;
    inForeground: Readable<boolean>;
    alerts: AlertServices;
    glance: GlanceServices;
    callsignSourceFor(driver: StationDriver, access: Access): CallsignSource;
    newId(): string;
    /** Opens this app's page in the system settings. */
    openSystemSettings(): Promise<void>;
}
