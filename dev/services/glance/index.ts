import type { GlanceServices } from '@/glance/services';

export const previewGlance: GlanceServices = {};
