import { attempt } from 'es-toolkit';
import { createLiveActivity } from 'expo-widgets';
import { INKS } from '@/device/glance/inks';
import type { CallActivity } from '@/glance/services';
import { CallLayout } from './CallLayout';

export function createCallActivity(): CallActivity {
    const activities = createLiveActivity('FollowedCall', CallLayout);
    // The Dynamic Island is always dark, and the Lock Screen's banner is given a ground to match.
    const ink = INKS.dark;

    return {
        async start(face) {
            const [refusal] = attempt(() => activities.start({ face, ink }, face.link, new Date(face.staleAt)));
            return refusal === null;
        },
        async update(face) {
            const [activity] = activities.getInstances();
            if (!activity) throw new Error('The Live Activity was dismissed');
            await activity.update({ face, ink }, new Date(face.staleAt));
        },
        async end() {
            await Promise.all(activities.getInstances().map((activity) => activity.end('immediate')));
        },
    };
}
