import type { ReactNode } from 'react';
import { Platform } from 'react-native';
import { NoticeStrip } from '@/components/NoticeStrip';
import { useAction } from '@/hooks/useAction';
import { useRuntime } from '@/hooks/useRuntime';
import { isLocalHost } from '@/station/setup/parseHost';
import { words } from '@/text';

/** iOS cannot be asked whether the permission was denied, so this shows whenever a private address is unreachable. */
export function LocalNetworkNotice({ host }: { host: string }): ReactNode {
    const openSettings = useAction(useRuntime().services.openSystemSettings);
    if (Platform.OS === 'android' || !isLocalHost(host)) return null;
    const { title, body, action } = words.stations.test.localNetwork;
    return (
        <NoticeStrip
            tone="info"
            icon="wifi-outline"
            title={title}
            body={body}
            action={{ label: action, onPress: openSettings.run }}
        />
    );
}
