import type { ReactNode } from 'react';

export function WatchingOffer(): ReactNode {
    return null;
}
