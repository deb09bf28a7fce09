import { useState, type ReactNode } from 'react';
import { AppText } from '@/components/AppText';
import { Column } from '@/components/Flex';
import { PanelRow } from '@/components/PanelRow';
import { PanelSection } from '@/components/PanelSection';
import { ToneTag } from '@/components/ToneTag';
import { useDialogs } from '@/dialogs';
import { useAction } from '@/hooks/useAction';
import { useConnection } from '@/hooks/useConnection';
import { useLive } from '@/hooks/useLive';
import type { UpdateCheck } from '@/station/model/maintenance';
import { words } from '@/text';
import { formatMoment } from '@/text/format';
import { useIsSteady } from '../useIsSteady';

interface Finding extends UpdateCheck {
    at: number;
    forVersion: string | null;
}

const TONES = { available: 'info', upToDate: 'good', unknown: 'warning' } as const;
const labels = words.maintenance.update;

function adviceOn(finding: Finding | null): string | undefined {
    if (finding?.verdict === 'unknown') return labels.unknownAdvice;
    return finding?.verdict === 'available' && !finding.installable ? labels.notInstallable : undefined;
}

export function UpdatePanel(): ReactNode {
    const dialogs = useDialogs();
    const { driver, live, restarts } = useConnection();
    const version = useLive(live.status, (status) => status.version);
    const isInstalling = useLive(restarts.updates.progress, (progress) => progress?.state === 'running');
    const disabled = !useIsSteady() || isInstalling;
    const [lastFinding, setFinding] = useState<Finding | null>(null);
    const finding = lastFinding?.forVersion === version ? lastFinding : null;

    const install = useAction(restarts.updates.install);
    const check = useAction(async () => {
        setFinding(null);
        setFinding({ ...(await driver.maintenance.checkForUpdate()), at: Date.now(), forVersion: version });
    });

    async function askToInstall(): Promise<void> {
        if (await dialogs.confirm(labels.confirm)) await install.run();
    }

    return (
        <PanelSection title={labels.title} footer={adviceOn(finding)}>
            <PanelRow title={labels.current} value={version ?? words.common.unknown} mono />
            {finding && (
                <PanelRow
                    title={labels.available}
                    subtitle={labels.checkedAt(formatMoment(finding.at))}
                    value={
                        <Column aria-live="polite" align="flex-end" gap="xs">
                            <AppText variant="mono" ink="secondary">
                                {finding.latest ?? words.common.unknown}
                            </AppText>
                            <ToneTag label={labels.verdicts[finding.verdict]} tone={TONES[finding.verdict]} />
                        </Column>
                    }
                />
            )}
            <PanelRow
                title={labels.check}
                subtitle={check.busy ? labels.checking : undefined}
                icon="search-outline"
                tone="info"
                effect="acts"
                busy={check.busy}
                disabled={disabled}
                onPress={check.run}
            />
            {finding?.verdict === 'available' && finding.installable && (
                <PanelRow
                    title={labels.install}
                    icon="cloud-download-outline"
                    tone="good"
                    effect="acts"
                    busy={install.busy}
                    disabled={disabled}
                    onPress={askToInstall}
                />
            )}
        </PanelSection>
    );
}
