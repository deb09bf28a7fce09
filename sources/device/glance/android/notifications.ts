import { escape } from 'es-toolkit';
import { Linking } from 'react-native';
import notifee, { EventType, type AndroidChannel, type Event, type NotificationAndroid } from 'react-native-notify-kit';
import { INKS } from '@/device/glance/inks';

interface Content {
    title: string;
    body: string;
    subtitle?: string;
    /** Where a tap leads. Without one it only opens the app. */
    link?: string;
}

/** Each channel holds one notification, which takes the channel's id. */
export async function post(channel: AndroidChannel, content: Content, android: NotificationAndroid): Promise<void> {
    const { title, body, subtitle, link } = content;
    await notifee.displayNotification({
        id: channel.id,
        // The library reads these as HTML.
        title: escape(title),
        body: escape(body),
        ...(subtitle && { subtitle: escape(subtitle) }),
        data: link ? { link } : {},
        android: {
            channelId: await notifee.createChannel(channel),
            // The drawable that the expo-notifications plugin generates.
            smallIcon: 'notification_icon',
            color: INKS.light.brand,
            onlyAlertOnce: true,
            pressAction: { id: 'default' },
            ...android,
        },
    });
}

/** Follows the link of a tapped notification, and hands on the id of a pressed action. The library takes one handler. */
export function handlePresses(onAction: (id: string | undefined) => Promise<void>): void {
    async function handle({ type, detail }: Event): Promise<void> {
        const link = detail.notification?.data?.link;
        if (type === EventType.ACTION_PRESS) await onAction(detail.pressAction?.id);
        if (type === EventType.PRESS && typeof link === 'string') await Linking.openURL(link);
    }
    notifee.onBackgroundEvent(handle);
    notifee.onForegroundEvent(handle);
}
