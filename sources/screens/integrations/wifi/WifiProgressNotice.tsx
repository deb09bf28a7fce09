import type { ReactNode } from 'react';
import { NoticeStrip } from '@/components/NoticeStrip';
import { useIsOnline } from '@/hooks/useIsOnline';
import { words } from '@/text';
import type { WifiProgress } from './useWifiChange';

export function WifiProgressNotice({ progress }: { progress: WifiProgress | null }): ReactNode {
    const isBack = useIsOnline() && progress === 'outOfReach';
    if (!progress || progress === 'done' || isBack) return null;

    const notice = words.integrations.wifi.progress[progress];
    const isWaiting = progress === 'sending' || progress === 'checking';
    return isWaiting ? (
        <NoticeStrip tone="info" icon="hourglass-outline" {...notice} />
    ) : (
        <NoticeStrip tone="warning" {...notice} />
    );
}
