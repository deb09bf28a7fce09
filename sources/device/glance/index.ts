import { BackgroundTaskResult, registerTaskAsync, unregisterTaskAsync } from 'expo-background-task';
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { defineTask } from 'expo-task-manager';
import type { GlanceServices } from '@/glance/services';
import { createSurfaces } from './surfaces';

const TASK = 'station-snapshot';
const EVERY_MINUTES = 15;
const AWAKE_TAG = 'station';

export function createDeviceGlance(): GlanceServices {
    const { onWidgetsDue, ...surfaces } = createSurfaces();
    return {
        ...surfaces,
        backgroundTask: {
            define(work) {
                onWidgetsDue?.(work);
                defineTask(TASK, () =>
                    work().then(
                        () => BackgroundTaskResult.Success,
                        () => BackgroundTaskResult.Failed,
                    ),
                );
            },
            setScheduled: (isScheduled) =>
                isScheduled ? registerTaskAsync(TASK, { minimumInterval: EVERY_MINUTES }) : unregisterTaskAsync(TASK),
        },
        keepScreenAwake: (isAwake) => (isAwake ? activateKeepAwakeAsync(AWAKE_TAG) : deactivateKeepAwake(AWAKE_TAG)),
    };
}
