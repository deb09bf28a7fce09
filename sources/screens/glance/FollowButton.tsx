import type { ReactNode } from 'react';
import { CapsuleButton } from '@/components/CapsuleButton';
import { useDialogs } from '@/dialogs';
import { useAction } from '@/hooks/useAction';
import { useIsOnline } from '@/hooks/useIsOnline';
import { useLive } from '@/hooks/useLive';
import { useRuntime } from '@/hooks/useRuntime';
import { words } from '@/text';

const labels = words.glance.follow;

export function FollowButton({ callId }: { callId: string }): ReactNode {
    const { glance, services } = useRuntime();
    const dialogs = useDialogs();
    const isOnline = useIsOnline();
    const isFollowed = useLive(glance.follower.followed, (id) => id === callId);

    const toggle = useAction(async () => {
        if (isFollowed) return glance.follower.stop();
        const isAllowed = await glance.follower.follow(callId);
        if (!isAllowed && (await dialogs.confirm(labels.refused))) await services.openSystemSettings();
    });

    return (
        <CapsuleButton
            small
            label={isFollowed ? labels.stop : labels.start}
            look={isFollowed ? 'main' : 'soft'}
            icon={isFollowed ? 'eye-off-outline' : 'eye-outline'}
            disabled={!isOnline && !isFollowed}
            onPress={toggle.run}
        />
    );
}
