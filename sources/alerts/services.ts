import type { Issi } from '@/station/model/identity';

export const NOTICE_KINDS = ['watch', 'messages', 'link'] as const;
export type NoticeKind = (typeof NOTICE_KINDS)[number];

export const EMERGENCIES_PATH = '/emergencies';

export interface Notification {
    /** A notification replaces an earlier one with the same id. */
    id: string;
    title: string;
    body: string;
}

export interface EmergencyAlert extends Notification {
    issi: Issi | null;
    isReminder: boolean;
    isDemo: boolean;
}

/** News that is not an emergency. */
export interface Notice extends Notification {
    kind: NoticeKind;
    /** What a tap opens. */
    path: string;
}

export interface AlertChannel {
    /** Vibrates, sounds and shows a system notification, in the foreground too. A tap opens Emergencies. */
    notify(emergency: EmergencyAlert): Promise<void>;
    inform(notice: Notice): Promise<void>;
    withdraw(id: string): Promise<void>;
}

/** Only the system settings can change `blocked`. */
export type Permission = 'granted' | 'askable' | 'blocked';

export interface AlertServices extends AlertChannel {
    readPermission(): Promise<Permission>;
    /** Shows the system's question, and settles once it is answered. */
    askPermission(): Promise<void>;
    /** Calls back with the path of each tapped notification, the one that launched the app included. */
    onOpened(listener: (path: string) => void): () => void;
}
