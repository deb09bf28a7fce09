import { createWidget } from 'expo-widgets';
import { INKS } from '@/device/glance/inks';
import { WIDGET_NAME } from '@/glance/nativeNames';
import type { Widgets } from '@/glance/services';
import { STALE_AFTER_MS, widgetFace } from '@/glance/widgetFace';
import { WidgetLayout } from './WidgetLayout';

export function createWidgets(): Widgets {
    const widget = createWidget(WIDGET_NAME, WidgetLayout);
    return {
        async show(summary) {
            // The second entry makes the widget turn stale by itself while the app is suspended.
            const now = Date.now();
            const staleAt = summary?.reading ? summary.reading.at + STALE_AFTER_MS : now;
            const moments = staleAt > now ? [now, staleAt] : [now];
            widget.updateTimeline(
                moments.map((at) => ({ date: new Date(at), props: { face: widgetFace(summary, at), inks: INKS } })),
            );
        },
    };
}
