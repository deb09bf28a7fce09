import notifee, {
    AndroidImportance,
    AndroidVisibility,
    AuthorizationStatus,
    type NotificationSettings,
} from 'react-native-notify-kit';
import type { CallFace } from '@/glance/callFace';
import type { CallActivity } from '@/glance/services';
import { words } from '@/text';
import { post } from './notifications';

/** Silent, but important enough for the lock screen. */
const CHANNEL = {
    id: 'followed-call',
    name: words.glance.follow.channel,
    importance: AndroidImportance.DEFAULT,
    vibration: false,
};

const allows = ({ authorizationStatus }: NotificationSettings): boolean =>
    authorizationStatus === AuthorizationStatus.AUTHORIZED;

function show({ title, speaker, note, link, startedAt, endsAt }: CallFace): Promise<void> {
    return post(
        CHANNEL,
        { title, body: speaker, subtitle: note, link },
        {
            ongoing: true,
            autoCancel: false,
            visibility: AndroidVisibility.PUBLIC,
            showChronometer: true,
            timestamp: startedAt,
            // Android removes it by itself, even if the app has been killed by then.
            timeoutAfter: endsAt - Date.now(),
        },
    );
}

export const callActivity: CallActivity = {
    async start(face) {
        const isAllowed = allows(await notifee.getNotificationSettings()) || allows(await notifee.requestPermission());
        if (!isAllowed || (await notifee.isChannelBlocked(CHANNEL.id))) return false;
        await show(face);
        return true;
    },
    update: show,
    end: () => notifee.cancelNotification(CHANNEL.id),
};
