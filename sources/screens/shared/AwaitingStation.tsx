import type { ReactNode } from 'react';
import { BlankSlate } from '@/components/BlankSlate';
import { useConnection } from '@/hooks/useConnection';
import { useLive } from '@/hooks/useLive';
import { words } from '@/text';

/** Stands where the station's answer will be. */
export function AwaitingStation(): ReactNode {
    const isDown = useLive(useConnection().live.link, ({ phase }) => phase === 'offline' || phase === 'rejected');
    const { connecting, offlineTitle, offlineBody } = words.shell.waiting;
    return isDown ? (
        <BlankSlate icon="cloud-offline-outline" title={offlineTitle} body={offlineBody} />
    ) : (
        <BlankSlate title={connecting} />
    );
}
