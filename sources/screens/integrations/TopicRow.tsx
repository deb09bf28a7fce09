import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { PanelRow } from '@/components/PanelRow';
import { ToneTag } from '@/components/ToneTag';
import { conditionOf } from '@/station/integrations/condition';
import type { Integration, IntegrationKind } from '@/station/model/integrations';
import type { WifiState } from '@/station/model/wifi';
import { words } from '@/text';
import type { Tone } from '@/theme/palettes';
import { useIntegration, useWifiState } from './queries';
import { toneOf, TOPIC_ICONS, type Topic } from './topics';

interface TopicRowProps<Name extends Topic = Topic> {
    topic: Name;
    selected: boolean;
    onPress(): void;
}

interface Summary {
    label: string;
    tone: Tone;
    detail?: string;
}

interface SummaryRowProps<Data> extends TopicRowProps {
    query: UseQueryResult<Data | null>;
    summarise(data: Data): Summary;
}

const labels = words.integrations;

function summariseIntegration(integration: Integration): Summary {
    const condition = conditionOf(integration);
    return { label: labels.conditions[condition].label, tone: toneOf(condition) };
}

function summariseWifi({ radioOn, joined }: WifiState): Summary {
    if (joined) return { label: labels.wifi.connected, tone: 'good', detail: joined.name };
    return { label: radioOn ? labels.wifi.notConnected : words.common.off, tone: 'neutral' };
}

function SummaryRow<Data>({ topic, query, summarise, ...press }: SummaryRowProps<Data>): ReactNode {
    const { title, about } = labels.kinds[topic];
    if (query.data === null) return <PanelRow title={title} subtitle={labels.absent} icon={TOPIC_ICONS[topic]} />;

    const known = query.data === undefined ? undefined : summarise(query.data);
    const summary: Summary | undefined = query.isError ? { label: labels.unread, tone: 'warning' } : known;
    return (
        <PanelRow
            title={title}
            subtitle={summary?.detail ?? about}
            icon={TOPIC_ICONS[topic]}
            tone="teal"
            value={summary ? <ToneTag label={summary.label} tone={summary.tone} /> : words.common.unknown}
            {...press}
        />
    );
}

function IntegrationRow(props: TopicRowProps<IntegrationKind>): ReactNode {
    return <SummaryRow {...props} query={useIntegration(props.topic)} summarise={summariseIntegration} />;
}

function WifiRow(props: TopicRowProps): ReactNode {
    return <SummaryRow {...props} query={useWifiState()} summarise={summariseWifi} />;
}

/** Each line asks for itself, so that a slow one holds up no other. */
export function TopicRow({ topic, ...press }: TopicRowProps): ReactNode {
    return topic === 'wifi' ? <WifiRow topic={topic} {...press} /> : <IntegrationRow topic={topic} {...press} />;
}
