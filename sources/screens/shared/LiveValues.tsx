import type { PropsWithChildren, ReactNode } from 'react';
import { Dimmed } from '@/components/dimming';
import { useIsOnline } from '@/hooks/useIsOnline';

/** Greys everything inside while the link is down. */
export function LiveValues({ children }: PropsWithChildren): ReactNode {
    return <Dimmed value={!useIsOnline()}>{children}</Dimmed>;
}
