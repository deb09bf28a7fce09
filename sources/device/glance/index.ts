import type { GlanceServices } from '@/glance/services';

export function createDeviceGlance(): GlanceServices {
    return {};
}
