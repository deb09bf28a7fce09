import type { ReactNode } from 'react';
import { NoticeStrip } from '@/components/NoticeStrip';
import { PanelSection } from '@/components/PanelSection';
import { SwitchLine } from '@/components/SwitchLine';
import { useIsSteady } from '@/screens/maintenance/useIsSteady';
import { useRestartOffer } from '@/screens/maintenance/useRestartOffer';
import { isKeptOnPhone, type Whitelist } from '@/station/model/whitelist';
import { words } from '@/text';
import { useWhitelistEdit } from './useWhitelist';

const labels = words.whitelist;

function whoIsAdmitted({ inForce, entries }: Whitelist): string {
    if (!inForce) return labels.admits.everyone;
    return entries.length > 0 ? labels.admits.listed : labels.admits.nobody;
}

export function EnforcementPanel({ whitelist }: { whitelist: Whitelist }): ReactNode {
    const { enforced, inForce, entries } = whitelist;
    const edit = useWhitelistEdit();
    const offerRestart = useRestartOffer();
    const isSteady = useIsSteady();
    const needsEntry = isKeptOnPhone(whitelist) && entries.length === 0;
    const note = needsEntry ? labels.needsEntry : labels.keptOnPhone;

    return (
        <>
            {enforced !== inForce && isSteady && (
                <NoticeStrip
                    tone="warning"
                    title={labels.pending.title}
                    body={enforced ? labels.pending.starts : labels.pending.ends}
                    action={{ label: words.maintenance.restart.action, onPress: () => offerRestart() }}
                />
            )}
            <PanelSection title={labels.access} footer={isKeptOnPhone(whitelist) ? note : undefined}>
                <SwitchLine
                    title={labels.enforce}
                    subtitle={whoIsAdmitted(whitelist)}
                    icon={inForce ? 'lock-closed-outline' : 'lock-open-outline'}
                    tone={inForce ? 'good' : 'neutral'}
                    value={enforced}
                    busy={edit.busy}
                    disabled={edit.disabled || needsEntry}
                    onChange={(wanted) => edit.run({ enforced: wanted })}
                />
            </PanelSection>
        </>
    );
}
