import type { ReactNode } from 'react';
import { IntegrationPane } from './IntegrationPane';
import type { Topic } from './topics';
import { WifiPane } from './wifi/WifiPane';

interface TopicPaneProps {
    topic: Topic;
    onEdits?(hasEdits: boolean): void;
}

export function TopicPane({ topic, onEdits }: TopicPaneProps): ReactNode {
    return topic === 'wifi' ? <WifiPane /> : <IntegrationPane key={topic} kind={topic} onEdits={onEdits} />;
}
