import type { ReactNode } from 'react';
import { BlankSlate } from '@/components/BlankSlate';
import { useGo } from '@/hooks/useGo';
import { ScreenFrame } from '@/screens/frame/ScreenFrame';
import { words } from '@/text';
import { TopicPane } from './TopicPane';
import { isTopic } from './topics';

const labels = words.integrations;

export function IntegrationScreen({ kind }: { kind: string }): ReactNode {
    const go = useGo();
    if (isTopic(kind)) {
        return (
            <ScreenFrame title={labels.kinds[kind].title}>
                <TopicPane topic={kind} />
            </ScreenFrame>
        );
    }
    const action = { label: labels.seeAll, onPress: () => go.to('Integrations') };
    return (
        <ScreenFrame>
            <BlankSlate icon="help-circle-outline" title={labels.unknownKind} action={action} />
        </ScreenFrame>
    );
}
