import type { ReactNode } from 'react';

export function FollowButton(_props: { callId: string }): ReactNode {
    return null;
}
