import type { ReactNode } from 'react';
import { NoticeStrip } from '@/components/NoticeStrip';
import { useAction } from '@/hooks/useAction';
import { useLive } from '@/hooks/useLive';
import { useRuntime } from '@/hooks/useRuntime';
import { words } from '@/text';

const labels = words.alerts.permission;

/** Says so while notifications are off, with the way back. */
export function PermissionNotice(): ReactNode {
    const { alerts, services } = useRuntime();
    const permission = useLive(alerts.permission);
    const isAskable = permission === 'askable';
    const mend = useAction(isAskable ? alerts.permission.request : services.openSystemSettings);

    if (permission === null || permission === 'granted') return null;
    const action = { label: isAskable ? labels.allow : labels.openSettings, busy: mend.busy, onPress: mend.run };
    return (
        <NoticeStrip
            tone="warning"
            icon="notifications-off-outline"
            title={labels.off}
            body={labels[permission]}
            action={action}
        />
    );
}
