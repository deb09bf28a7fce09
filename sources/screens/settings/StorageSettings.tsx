import { useQuery } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { PanelRow } from '@/components/PanelRow';
import { PanelSection } from '@/components/PanelSection';
import { useDialogs } from '@/dialogs';
import { useAction } from '@/hooks/useAction';
import { useConnection } from '@/hooks/useConnection';
import { useLive } from '@/hooks/useLive';
import { useRuntime } from '@/hooks/useRuntime';
import { words } from '@/text';
import { formatReading } from '@/text/format';

const labels = words.settings.storage;

function formatSize(bytes: number): string {
    if (bytes >= 1e6) return formatReading(bytes / 1e6, 1, labels.megabytes);
    return formatReading(bytes / 1e3, 0, labels.kilobytes);
}

export function StorageSettings(): ReactNode {
    const dialogs = useDialogs();
    const { records, queries, traffic, incidents, monitor } = useConnection();
    const station = useLive(useRuntime().stationName) ?? '';
    const used = useQuery({ queryKey: ['storage used'], queryFn: records.size }, queries);

    const clear = useAction(async () => {
        const question = { title: labels.question(station), message: labels.consequence, action: labels.clear };
        if (!(await dialogs.confirm({ ...question, destructive: true }))) return;
        await Promise.all([traffic.clear(), incidents.clearHistory(), monitor.clear()]);
        await used.refetch();
        dialogs.toast(labels.done);
    });

    return (
        <PanelSection title={labels.title}>
            <PanelRow
                title={labels.usedBy(station)}
                icon="server-outline"
                value={used.data === undefined ? words.common.unknown : labels.roughly(formatSize(used.data))}
            />
            <PanelRow title={labels.clear} icon="trash-outline" effect="destroys" onPress={clear.run} />
        </PanelSection>
    );
}
