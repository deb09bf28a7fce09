import type { AlertServices } from '@/alerts/services';

export const previewAlerts: AlertServices = {};
