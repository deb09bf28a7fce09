import type { ReactNode } from 'react';
import { CountBubble } from '@/components/CountBubble';

export function RouteBadge({ useBadge }: { useBadge(): number }): ReactNode {
    return <CountBubble count={useBadge()} />;
}
