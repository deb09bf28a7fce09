import type { ReactNode } from 'react';
import { PanelRow, type PanelRowProps } from '@/components/PanelRow';
import { useGo } from '@/hooks/useGo';
import { useIsOnline } from '@/hooks/useIsOnline';
import { useEmergencyCover } from '@/screens/integrations/useEmergencyCover';
import type { EmergencyCover } from '@/station/model/integrations';
import { words } from '@/text';

const labels = words.glance.openOnly;

function verdictOn(cover: EmergencyCover): Pick<PanelRowProps, 'title' | 'tone'> {
    if (cover === 'unknown') return { title: labels.bot };
    if (cover === 'unconfirmed') return { title: labels.unconfirmed, tone: 'warning' };
    return cover === 'covered' ? { title: labels.covered, tone: 'good' } : { title: labels.notCovered, tone: 'danger' };
}

export function BotCoverRow(): ReactNode {
    const go = useGo();
    const { data, isError, isFetching } = useEmergencyCover();
    // The last answer may be from before a restart.
    const cover = useIsOnline() && !isError && !isFetching ? data : undefined;

    if (!cover) return <PanelRow icon="paper-plane-outline" title={labels.bot} subtitle={labels.botUnknown} />;
    return (
        <PanelRow
            icon="paper-plane-outline"
            {...verdictOn(cover)}
            subtitle={words.integrations.cover[cover]}
            onPress={cover === 'noBot' ? undefined : () => go.to('Integration', { kind: 'bot' })}
        />
    );
}
