import type { ReactNode } from 'react';
import { BlankSlate } from '@/components/BlankSlate';
import { PageScroll } from '@/components/PageScroll';
import { useConnection } from '@/hooks/useConnection';
import { useIsOnline } from '@/hooks/useIsOnline';
import { useLive } from '@/hooks/useLive';
import { ScreenFrame } from '@/screens/frame/ScreenFrame';
import { ActivityTabs } from '@/screens/shared/ActivityTabs';
import { AwaitingStation } from '@/screens/shared/AwaitingStation';
import { LiveValues } from '@/screens/shared/LiveValues';
import { words } from '@/text';
import { CallCard } from './CallCard';

function ActiveCalls(): ReactNode {
    const calls = useLive(useConnection().live.calls);
    const isOnline = useIsOnline();
    if (calls.size > 0) return [...calls.values()].map((call) => <CallCard key={call.id} call={call} />);
    if (!isOnline) return <AwaitingStation />;
    return <BlankSlate icon="call-outline" title={words.calls.emptyTitle} body={words.calls.emptyBody} />;
}

export function CallsScreen(): ReactNode {
    return (
        <ScreenFrame>
            <ActivityTabs current="Calls" />
            <PageScroll>
                <LiveValues>
                    <ActiveCalls />
                </LiveValues>
            </PageScroll>
        </ScreenFrame>
    );
}
