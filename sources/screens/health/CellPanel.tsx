import type { ReactNode } from 'react';
import { PanelRow } from '@/components/PanelRow';
import { PanelSection } from '@/components/PanelSection';
import { useConnection } from '@/hooks/useConnection';
import { useLive } from '@/hooks/useLive';
import { formatFrequency } from '@/screens/shared/readings';
import type { StationDetails } from '@/station/model/instruments';
import type { Carrier } from '@/station/model/status';
import { words } from '@/text';
import { formatReading } from '@/text/format';

const labels = words.instruments.health.cell;

function frequencyRows({ number, downlinkHz, uplinkHz }: Carrier): ReactNode[] {
    const row = (title: string, hz: number | null): ReactNode => (
        <PanelRow
            key={`${title} ${number}`}
            mono
            title={title}
            subtitle={words.instruments.carrier(number)}
            value={formatFrequency(hz)}
        />
    );
    return [row(labels.downlink, downlinkHz), row(labels.uplink, uplinkHz)];
}

export function CellPanel({ details }: { details: StationDetails | undefined }): ReactNode {
    const { status } = useConnection().live;
    const carriers = useLive(status, (now) => now.carriers);
    const version = useLive(status, (now) => now.version);
    const codes = [details?.mcc, details?.mnc].map((code) => formatReading(code, 0)).join(' / ');
    return (
        <PanelSection title={labels.title}>
            {carriers.flatMap(frequencyRows)}
            <PanelRow mono title={labels.codes} value={codes} />
            <PanelRow mono title={labels.software} value={version ?? words.common.unknown} />
        </PanelSection>
    );
}
