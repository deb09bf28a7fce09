import { registerWidgetTaskHandler, requestWidgetUpdate, type WidgetRepresentation } from 'react-native-android-widget';
import { INKS } from '@/device/glance/inks';
import type { Surfaces } from '@/device/glance/surfaces';
import { WIDGET_NAME } from '@/glance/nativeNames';
import type { Summary } from '@/glance/summary';
import { widgetFace } from '@/glance/widgetFace';
import { WidgetLayout } from './WidgetLayout';

function draw(summary: Summary | null): WidgetRepresentation {
    const face = widgetFace(summary, Date.now());
    return { light: <WidgetLayout face={face} ink={INKS.light} />, dark: <WidgetLayout face={face} ink={INKS.dark} /> };
}

export function createWidgets(): Pick<Surfaces, 'widgets' | 'onWidgetsDue'> {
    /** Undefined in a launch that has shown nothing yet. Its first summary then draws every widget. */
    let latest: Summary | null | undefined;

    return {
        widgets: {
            show(summary) {
                latest = summary;
                return requestWidgetUpdate({ widgetName: WIDGET_NAME, renderWidget: () => draw(summary) });
            },
        },
        onWidgetsDue(refresh) {
            registerWidgetTaskHandler(async ({ widgetAction, renderWidget }) => {
                if (widgetAction === 'WIDGET_DELETED') return;
                if (latest !== undefined) renderWidget(draw(latest));
                await refresh();
            });
        },
    };
}
