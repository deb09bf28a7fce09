import { noop } from 'es-toolkit';
import type { AlertServices, Notification } from '@/alerts/services';

async function print({ title, body }: Notification): Promise<void> {
    console.info(`Notification: ${title}\n${body}`);
}

/** Notifications go to the browser's console, and are always allowed. */
export const previewAlerts: AlertServices = {
    notify: print,
    inform: print,
    withdraw: async () => undefined,
    readPermission: async () => 'granted',
    askPermission: async () => undefined,
    onOpened: () => noop,
};
