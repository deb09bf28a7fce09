import { memo, useCallback } from 'react';
import { BlankSlate } from '@/components/BlankSlate';
import { PageList } from '@/components/PageList';
import { useConnection } from '@/hooks/useConnection';
import { useLive } from '@/hooks/useLive';
import { AwaitingStation } from '@/screens/shared/AwaitingStation';
import type { Issi } from '@/station/model/identity';
import { words } from '@/text';
import { RadioRow } from './RadioRow';

interface RadioListProps {
    issis: readonly Issi[];
    opened: Issi | null;
    chosen: ReadonlySet<Issi> | null;
    onPress(issi: Issi): void;
}

const labels = words.radios;

export const RadioList = memo(function RadioList({ issis, opened, chosen, onPress }: RadioListProps) {
    const registered = useLive(useConnection().live.radios, (radios) => radios?.size);
    const renderRow = useCallback(
        (issi: Issi) => (
            <RadioRow issi={issi} selected={issi === opened} checked={chosen?.has(issi)} onPress={onPress} />
        ),
        [opened, chosen, onPress],
    );

    if (registered === undefined) return <AwaitingStation />;
    if (registered === 0) return <BlankSlate icon="radio-outline" title={labels.emptyTitle} body={labels.emptyBody} />;
    if (issis.length === 0)
        return <BlankSlate icon="search-outline" title={labels.noMatchTitle} body={labels.noMatchBody} />;
    return <PageList items={issis} keyOf={String} renderRow={renderRow} />;
});
