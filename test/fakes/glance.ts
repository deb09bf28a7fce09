import { createStore } from 'zustand/vanilla';

/** Records what a phone would show outside the app. Without `canWatch` it is an iPhone. */
export function createFakeGlance({ canWatch = true } = {}) {
    const fake = {
        /** Every summary that the widgets were given. */
        summaries: [],
        call: null,
        allowsActivities: true,
        isScheduled: false,
        isAwake: false,
        notice: null,
        warning: null,
        runBackgroundTask: null,
        pressStop: null,

        widgets: { show: async (summary) => void fake.summaries.push(summary) },
        callActivity: {
            async start(face) {
                if (fake.allowsActivities) fake.call = face;
                return fake.allowsActivities;
            },
            async update(face) {
                if (!fake.call) throw new Error('No activity');
                fake.call = face;
            },
            end: async () => void (fake.call = null),
        },
        backgroundTask: {
            define: (work) => void (fake.runBackgroundTask = work),
            setScheduled: async (isScheduled) => void (fake.isScheduled = isScheduled),
        },
        watchService: canWatch
            ? {
                  run: async (notice) => void (fake.notice = notice),
                  stop: async () => void (fake.notice = null),
                  warn: async (warning) => void (fake.warning = warning),
                  onStopPressed: (listener) => void (fake.pressStop = listener),
                  isOnWifi: createStore(() => true),
              }
            : null,
        keepScreenAwake: async (isAwake) => void (fake.isAwake = isAwake),
    };
    return fake;
}
