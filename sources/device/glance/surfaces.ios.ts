import { createCallActivity } from './ios/callActivity';
import { createWidgets } from './ios/widgets';
import type { Surfaces } from './surfaces';

export function createSurfaces(): Surfaces {
    return { widgets: createWidgets(), callActivity: createCallActivity(), watchService: null };
}
