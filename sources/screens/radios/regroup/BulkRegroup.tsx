import { useEffect, useState, type ReactNode } from 'react';
import { AppText } from '@/components/AppText';
import { CapsuleButton } from '@/components/CapsuleButton';
import { Column } from '@/components/Flex';
import { SegmentStrip } from '@/components/SegmentStrip';
import { useSheetDraft } from '@/dialogs';
import { useConnection } from '@/hooks/useConnection';
import type { Issi } from '@/station/model/identity';
import { regroupMany, type RegroupOrder, type RegroupResult } from '@/station/regroupMany';
import { words } from '@/text';
import { joinParts } from '@/text/format';
import { RegroupResultLine } from './RegroupResultLine';
import { TalkgroupForm } from './TalkgroupForm';

const labels = words.radios.bulk;

export function BulkRegroup({ issis, onDone }: { issis: readonly Issi[]; onDone(): void }): ReactNode {
    const connection = useConnection();
    const [action, setAction] = useState<RegroupOrder['action']>('add');
    const [order, setOrder] = useState<RegroupOrder | null>(null);
    const [results, setResults] = useState<readonly RegroupResult[]>([]);
    const [running, setRunning] = useState<AbortController | null>(null);

    useSheetDraft(running !== null, labels.confirmStop);
    useEffect(() => () => running?.abort(), [running]);

    async function start(started: RegroupOrder): Promise<void> {
        const run = new AbortController();
        setOrder(started);
        setRunning(run);
        const report = (result: RegroupResult): void => setResults((before) => [...before, result]);
        await regroupMany(connection, issis, started, { signal: run.signal, report });
        setRunning(null);
    }

    if (!order) {
        return (
            <>
                <SegmentStrip label={labels.change} choices={labels.actions} value={action} onChange={setAction} />
                <TalkgroupForm
                    action={labels.actions[action]}
                    withName={action === 'add'}
                    submit={(entry) => start({ ...entry, action })}
                />
            </>
        );
    }

    return (
        <>
            <AppText variant="detailStrong">
                {joinParts(
                    labels.actions[order.action],
                    words.common.talkgroupNumber(order.talkgroup),
                    labels.progress(results.length, issis.length),
                )}
            </AppText>
            <CapsuleButton
                look={running ? 'soft' : 'main'}
                label={running ? labels.stop : words.common.done}
                onPress={running ? () => running.abort() : onDone}
            />
            <Column role="list" gap="sm">
                {results.map((result) => (
                    <RegroupResultLine key={result.issi} result={result} order={order} />
                ))}
            </Column>
        </>
    );
}
