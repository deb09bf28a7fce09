import { isNotNil } from 'es-toolkit';
import type { PropsWithChildren, ReactNode } from 'react';
import { PanelRow } from '@/components/PanelRow';
import { PanelSection } from '@/components/PanelSection';
import { ToneTag } from '@/components/ToneTag';
import { useIsOnline } from '@/hooks/useIsOnline';
import { useRestartOffer } from '@/screens/maintenance/useRestartOffer';
import { conditionOf } from '@/station/integrations/condition';
import type { Integration } from '@/station/model/integrations';
import { words } from '@/text';
import { toneOf } from './topics';

const labels = words.integrations.state;

export function StatePanel({ integration, children }: PropsWithChildren<{ integration: Integration }>): ReactNode {
    const offerRestart = useRestartOffer();
    const isOnline = useIsOnline();
    const { kind, server, activeCalls, positionsSeen, lastError } = integration;
    const condition = conditionOf(integration);
    const { label, why }: { label: string; why?: string } = words.integrations.conditions[condition];
    const isOn = condition !== 'off';

    return (
        <PanelSection title={words.integrations.kinds[kind].about} footer={why}>
            <PanelRow title={labels.title} value={<ToneTag label={label} tone={toneOf(condition)} />} />
            {isOn && isNotNil(server) && <PanelRow title={labels.server} subtitle={server} />}
            {isOn && isNotNil(activeCalls) && <PanelRow title={labels.activeCalls} value={String(activeCalls)} mono />}
            {isNotNil(positionsSeen) && <PanelRow title={labels.positionsSeen} value={String(positionsSeen)} mono />}
            {isOn && isNotNil(lastError) && <PanelRow title={labels.lastError} subtitle={lastError} />}
            {condition === 'needsRestart' && (
                <PanelRow
                    title={labels.restart}
                    icon="refresh-outline"
                    tone="warning"
                    effect="acts"
                    disabled={!isOnline}
                    onPress={() => offerRestart(why)}
                />
            )}
            {children}
        </PanelSection>
    );
}
