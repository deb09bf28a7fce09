import type { RouteTable } from '@/screens/frame/routeTable';
import { words } from '@/text';
import { BroadcastsScreen } from './broadcasts/BroadcastsScreen';
import { ConversationScreen } from './conversation/ConversationScreen';
import { HeardScreen } from './heard/HeardScreen';
import { LogScreen } from './log/LogScreen';
import { MessagesScreen } from './messages/MessagesScreen';
import { useUnreadCount } from './messages/useUnreadCount';

const labels = words.traffic;

export const trafficRoutes = {
    Heard: {
        path: 'heard',
        title: labels.heard.title,
        section: 'activity',
        screen: HeardScreen,
        menu: { icon: 'time-outline', tone: 'warning' },
    },
    Log: {
        path: 'log',
        title: labels.log.title,
        section: 'activity',
        screen: LogScreen,
        menu: { icon: 'terminal-outline', tone: 'neutral' },
    },
    Messages: {
        path: 'messages',
        title: labels.messages.title,
        section: 'messages',
        screen: MessagesScreen,
        menu: { icon: 'chatbubbles-outline', tone: 'teal', useBadge: useUnreadCount },
    },
    Conversation: {
        path: 'messages/:issi',
        title: labels.conversation.title,
        section: 'messages',
        screen: ConversationScreen,
    },
    Broadcasts: {
        path: 'broadcasts',
        title: labels.broadcasts.title,
        section: 'messages',
        screen: BroadcastsScreen,
        menu: { icon: 'megaphone-outline', tone: 'brand' },
    },
} satisfies Partial<RouteTable>;
