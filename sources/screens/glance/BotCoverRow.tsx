import type { ReactNode } from 'react';
import { PanelRow } from '@/components/PanelRow';
import { useGo } from '@/hooks/useGo';
import { useIsOnline } from '@/hooks/useIsOnline';
import { useEmergencyCover } from '@/screens/integrations/useEmergencyCover';
import { words } from '@/text';

const labels = words.glance.openOnly;

export function BotCoverRow(): ReactNode {
    const go = useGo();
    const { data, isError } = useEmergencyCover();
    const cover = useIsOnline() && !isError ? data : undefined;

    if (!cover) return <PanelRow icon="paper-plane-outline" title={labels.bot} subtitle={labels.botUnknown} />;
    return (
        <PanelRow
            icon="paper-plane-outline"
            tone={cover === 'covered' ? 'good' : 'danger'}
            title={cover === 'covered' ? labels.covered : labels.notCovered}
            subtitle={words.integrations.cover[cover]}
            onPress={cover === 'noBot' ? undefined : () => go.to('Integration', { kind: 'bot' })}
        />
    );
}
