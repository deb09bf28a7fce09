import { memo, useDeferredValue, type ReactNode } from 'react';
import { useLive } from '@/hooks/useLive';
import type { StationCommand } from '@/hooks/useStationCommand';
import { EditBar } from '@/screens/shared/EditBar';
import { changesBetween } from '@/station/config/document/values';
import { hasEdits, type DraftState } from '@/station/config/form/draft';
import { words } from '@/text';
import { useDraft } from './useDraft';

interface ApplyBarProps {
    apply: StationCommand<[]>;
    onDiscard(): void;
}

const labels = words.config;

const Bar = memo(function Bar({ apply, onDiscard, count }: ApplyBarProps & { count: number | null }) {
    return (
        <EditBar
            wide
            summary={count === null ? labels.unedited : labels.edited(count)}
            hasEdits={count !== null}
            sendLabel={labels.apply}
            send={apply}
            onDiscard={onDiscard}
        />
    );
});

/** Null without edits, and 0 where they cannot be counted as values. */
function countEdits(state: DraftState): number | null {
    const { base, form } = state;
    if (!hasEdits(state)) return null;
    return base.values && form ? changesBetween(base.values, form.values).length : 0;
}

export function ApplyBar(props: ApplyBarProps): ReactNode {
    return <Bar {...props} count={useDeferredValue(useLive(useDraft(), countEdits))} />;
}
