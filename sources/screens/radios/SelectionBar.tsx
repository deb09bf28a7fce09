import type { ReactNode } from 'react';
import { AppText } from '@/components/AppText';
import { CapsuleButton } from '@/components/CapsuleButton';
import { Column, Row } from '@/components/Flex';
import { useDialogs } from '@/dialogs';
import { useIsOnline } from '@/hooks/useIsOnline';
import type { Issi } from '@/station/model/identity';
import { words } from '@/text';
import { BulkRegroup } from './regroup/BulkRegroup';

interface SelectionBarProps {
    shown: readonly Issi[];
    chosen: ReadonlySet<Issi>;
    onChange(chosen: ReadonlySet<Issi> | null): void;
}

const labels = words.radios.bulk;

export function SelectionBar({ shown, chosen, onChange }: SelectionBarProps): ReactNode {
    const dialogs = useDialogs();
    const isOnline = useIsOnline();
    const hasAll = shown.every((issi) => chosen.has(issi));

    async function regroup(): Promise<void> {
        const isDone = await dialogs.sheet<true>({
            title: labels.title(chosen.size),
            render: (close) => <BulkRegroup issis={[...chosen]} onDone={() => close(true)} />,
        });
        if (isDone) onChange(null);
    }

    return (
        <Row>
            <CapsuleButton
                small
                look="soft"
                label={hasAll ? labels.none : labels.all}
                onPress={() => onChange(new Set(hasAll ? [] : [...chosen, ...shown]))}
            />
            <Column grow>
                <AppText variant="detail" ink="secondary">
                    {labels.chosen(chosen.size)}
                </AppText>
            </Column>
            <CapsuleButton small label={labels.action} disabled={!isOnline || chosen.size === 0} onPress={regroup} />
        </Row>
    );
}
