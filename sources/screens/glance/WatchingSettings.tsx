import type { ReactNode } from 'react';

export function WatchingSettings(): ReactNode {
    return null;
}
