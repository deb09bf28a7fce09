import type { ReactNode } from 'react';
import { GlyphButton } from '@/components/GlyphButton';
import { usePaneLayout } from '@/components/usePaneLayout';
import { useDialogs } from '@/dialogs';
import { useConnection } from '@/hooks/useConnection';
import { useGo } from '@/hooks/useGo';
import type { Issi } from '@/station/model/identity';
import { messagesToCsv } from '@/station/traffic/exports';
import { findAll } from '@/station/traffic/search';
import { words } from '@/text';
import { useExport } from '../useExport';
import type { MessageListProps } from './MessageList';
import { RecipientForm } from './RecipientForm';

const labels = words.traffic;

export function MessageActions({ archives, matches, onOpen }: Omit<MessageListProps, 'isFiltered'>): ReactNode {
    const go = useGo();
    const dialogs = useDialogs();
    const connection = useConnection();
    const { hasSidebar } = usePaneLayout();
    const csv = useExport({
        name: 'messages',
        format: 'csv',
        read: () => findAll(archives, matches),
        write: (messages) => messagesToCsv(connection, messages),
    });

    async function compose(): Promise<void> {
        const title = labels.messages.compose;
        const issi = await dialogs.sheet<Issi>({ title, render: (close) => <RecipientForm onChoose={close} /> });
        if (issi !== undefined) onOpen(issi);
    }

    return (
        <>
            {!hasSidebar && (
                <GlyphButton
                    icon="megaphone-outline"
                    label={labels.broadcasts.title}
                    onPress={() => go.to('Broadcasts')}
                />
            )}
            <GlyphButton icon="share-outline" label={labels.exportCsv} busy={csv.busy} onPress={csv.run} />
            <GlyphButton icon="create-outline" label={labels.messages.compose} onPress={compose} />
        </>
    );
}
