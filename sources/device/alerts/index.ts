import type { AlertServices } from '@/alerts/services';

export function createDeviceAlerts(): AlertServices {
    return {};
}
