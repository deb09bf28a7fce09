import type { ReactNode } from 'react';

export function WatchStar(_props: { issi: number }): ReactNode {
    return null;
}
