import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { AppText } from '@/components/AppText';
import { PanelRow } from '@/components/PanelRow';
import { PanelSection } from '@/components/PanelSection';
import { QueryView } from '@/screens/shared/QueryView';
import type { StationDetails } from '@/station/model/instruments';
import { hasFault } from '@/station/model/stationError';
import { words } from '@/text';
import { formatMoment, formatReading, formatSpan, joinParts } from '@/text/format';

const labels = words.instruments.health.host;
const { unknown } = words.common;

function describeCpu({ cpuModel, cpuCores }: Partial<StationDetails>): string {
    return joinParts(cpuModel, cpuCores ? labels.cores(cpuCores) : null) || unknown;
}

function describeMemory({ memoryUsedMb, memoryTotalMb }: Partial<StationDetails>): string {
    return memoryTotalMb ? labels.memoryUse(formatReading(memoryUsedMb, 0), formatReading(memoryTotalMb, 0)) : unknown;
}

function HostFacts({ host, footer }: { host: Partial<StationDetails>; footer?: string }): ReactNode {
    return (
        <PanelSection title={labels.title} footer={footer}>
            <PanelRow title={labels.name} value={host.hostname ?? unknown} />
            <PanelRow title={labels.os} value={host.os ?? unknown} />
            <PanelRow title={labels.sdr} value={host.sdr ?? unknown} />
            <PanelRow title={labels.cpu} value={describeCpu(host)} />
            <PanelRow
                mono
                title={labels.load}
                value={formatReading(host.cpuLoadPct, 0, words.instruments.units.percent)}
            />
            <PanelRow mono title={labels.memory} value={describeMemory(host)} />
            <PanelRow title={labels.uptime} value={host.hostUptimeS ? formatSpan(host.hostUptimeS * 1000) : unknown} />
        </PanelSection>
    );
}

export function HostPanel({ query }: { query: UseQueryResult<StationDetails> }): ReactNode {
    if (hasFault(query.error, 'unsupported')) {
        return (
            <PanelSection padded title={labels.title}>
                <AppText variant="detail" ink="secondary">
                    {labels.unsupported}
                </AppText>
            </PanelSection>
        );
    }
    if (query.isPending) return <HostFacts host={{}} />;

    return (
        <QueryView query={query}>
            {(host) => <HostFacts host={host} footer={labels.readAt(formatMoment(query.dataUpdatedAt))} />}
        </QueryView>
    );
}
