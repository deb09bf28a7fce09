import { asyncNoop, noop } from 'es-toolkit';
import { createElement } from 'react';
import { createRoot } from 'react-dom/client';
import { createStore } from 'zustand/vanilla';
import type { GlanceServices, WatchService } from '@/glance/services';
import { PhoneTray } from './PhoneTray';
import { surfaces } from './surfaces';

const watchService: WatchService = {
    run: async (watching) => surfaces.setState({ watching }),
    stop: async () => surfaces.setState({ watching: null }),
    warn: async (warning) => surfaces.setState({ warning }),
    onStopPressed: (stopWatching) => surfaces.setState({ stopWatching }),
    isOnWifi: createStore(() => true),
};

export const previewGlance: GlanceServices = {
    widgets: { show: async (summary) => surfaces.setState({ summary }) },
    callActivity: {
        async start(call) {
            surfaces.setState({ call });
            return true;
        },
        update: async (call) => surfaces.setState({ call }),
        end: async () => surfaces.setState({ call: null }),
    },
    backgroundTask: { define: noop, setScheduled: asyncNoop },
    // The preview behaves as Android does, unless the browser is, or poses as, an Apple device.
    watchService: /iPhone|iPad/.test(navigator.userAgent) ? null : watchService,
    keepScreenAwake: asyncNoop,
};

// The tray stands under the app and takes its room from it, so that it covers nothing.
Object.assign(document.body.style, { display: 'grid', gridTemplate: 'minmax(0, 1fr) auto / minmax(0, 1fr)' });
createRoot(document.body.appendChild(document.createElement('div'))).render(createElement(PhoneTray));
