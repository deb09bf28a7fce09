import type { GlanceServices } from '@/glance/services';

/** What iOS and Android each do with libraries of their own. */
export interface Surfaces extends Pick<GlanceServices, 'widgets' | 'callActivity' | 'watchService'> {
    /** Where the system itself asks the app to refresh a widget. */
    onWidgetsDue?(refresh: () => Promise<void>): void;
}

export function createSurfaces(): Surfaces;
