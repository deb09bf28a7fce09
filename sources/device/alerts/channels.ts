import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';
import { NOTICE_KINDS } from '@/alerts/services';
import { words } from '@/text';

export const EMERGENCY_CHANNEL = 'emergencies';
export const EMERGENCY_VIBRATION = [0, 600, 200, 600, 200, 600];

const { AndroidAudioUsage, AndroidImportance, AndroidNotificationVisibility } = Notifications;
const { kinds } = words.alerts;

/** A channel that names no sound gets the phone's default one. Making a channel again keeps the user's changes. */
export async function createChannels(): Promise<void> {
    if (Platform.OS !== 'android') return;
    await Promise.all([
        Notifications.setNotificationChannelAsync(EMERGENCY_CHANNEL, {
            name: kinds.emergencies,
            importance: AndroidImportance.MAX,
            // At the alarm's volume, so that a silenced ringer does not silence it.
            audioAttributes: { usage: AndroidAudioUsage.ALARM },
            enableVibrate: true,
            vibrationPattern: EMERGENCY_VIBRATION,
            lockscreenVisibility: AndroidNotificationVisibility.PUBLIC,
        }),
        ...NOTICE_KINDS.map((kind) =>
            Notifications.setNotificationChannelAsync(kind, {
                name: kinds[kind],
                importance: AndroidImportance.DEFAULT,
            }),
        ),
    ]);
}

/** Android lets the user switch off one channel while the app as a whole stays allowed. */
export async function isEmergencyChannelOff(): Promise<boolean> {
    if (Platform.OS !== 'android') return false;
    const channel = await Notifications.getNotificationChannelAsync(EMERGENCY_CHANNEL);
    return channel?.importance === AndroidImportance.NONE;
}
