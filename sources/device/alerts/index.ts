import { noop } from 'es-toolkit';
import * as Haptics from 'expo-haptics';
import * as Notifications from 'expo-notifications';
import { EMERGENCIES_PATH, type AlertServices, type Notification, type Permission } from '@/alerts/services';
import { createChannels, EMERGENCY_CHANNEL, EMERGENCY_VIBRATION, isEmergencyChannelOff } from './channels';

const IN_FOREGROUND = { shouldShowBanner: true, shouldShowList: true, shouldPlaySound: true, shouldSetBadge: false };

const EMERGENCY_CONTENT: Notifications.NotificationContentInput = {
    data: { path: EMERGENCIES_PATH },
    interruptionLevel: 'timeSensitive',
    // Android 7 has no channels, and takes these from the notification.
    priority: Notifications.AndroidNotificationPriority.MAX,
    vibrate: EMERGENCY_VIBRATION,
};

async function readPermission(): Promise<Permission> {
    // Android says "denied" before it has asked, and sets `granted` even while the user has notifications off.
    const { status, granted, canAskAgain } = await Notifications.getPermissionsAsync();
    if (status !== Notifications.PermissionStatus.GRANTED) return canAskAgain && !granted ? 'askable' : 'blocked';
    return (await isEmergencyChannelOff()) ? 'blocked' : 'granted';
}

function onOpened(listener: (path: string) => void): () => void {
    function open({ notification }: Notifications.NotificationResponse): void {
        Notifications.clearLastNotificationResponse();
        const path = notification.request.content.data?.path;
        if (typeof path === 'string') listener(path);
    }

    const subscription = Notifications.addNotificationResponseReceivedListener(open);
    const launchedBy = Notifications.getLastNotificationResponse();
    if (launchedBy) open(launchedBy);
    return () => subscription.remove();
}

export function createDeviceAlerts(): AlertServices {
    Notifications.setNotificationHandler({ handleNotification: async () => IN_FOREGROUND });
    // Without its channel a notification still shows, on the library's fallback one.
    const channelsMade = createChannels().catch(noop);

    async function show(
        { id, title, body }: Notification,
        channelId: string,
        content: Notifications.NotificationContentInput,
    ): Promise<void> {
        await channelsMade;
        await Notifications.scheduleNotificationAsync({
            identifier: id,
            content: { title, body, sound: true, ...content },
            trigger: { channelId },
        });
    }

    return {
        readPermission,
        onOpened,
        notify(emergency) {
            // Tablets have no motor, and that must not cost the notification.
            Haptics.notificationAsync(Haptics.NotificationFeedbackType.Error).catch(noop);
            return show(emergency, EMERGENCY_CHANNEL, EMERGENCY_CONTENT);
        },
        inform: (notice) => show(notice, notice.kind, { data: { path: notice.path } }),
        withdraw: Notifications.dismissNotificationAsync,
        async askPermission() {
            await channelsMade;
            await Notifications.requestPermissionsAsync({ android: {}, ios: { allowAlert: true, allowSound: true } });
        },
    };
}
