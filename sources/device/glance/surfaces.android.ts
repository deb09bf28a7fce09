import { callActivity } from './android/callActivity';
import { createWatchService } from './android/watchService';
import { createWidgets } from './android/widgets';
import type { Surfaces } from './surfaces';

export function createSurfaces(): Surfaces {
    return { ...createWidgets(), callActivity, watchService: createWatchService() };
}
