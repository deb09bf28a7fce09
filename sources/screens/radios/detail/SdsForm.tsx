import type { ReactNode } from 'react';
import { CapsuleButton } from '@/components/CapsuleButton';
import { EntryField } from '@/components/EntryField';
import { useDialogs, useSheetDraft } from '@/dialogs';
import { useSdsComposer } from '@/screens/shared/useSdsComposer';
import type { Issi } from '@/station/model/identity';
import { words } from '@/text';

const labels = words.radios.sds;

export function SdsForm({ to, onSent }: { to: Issi; onSent(): void }): ReactNode {
    const dialogs = useDialogs();
    const { text, setText, counter, error, send } = useSdsComposer(() => {
        dialogs.toast(labels.done);
        onSent();
    });
    useSheetDraft(text.trim() !== '');

    return (
        <>
            <EntryField
                prose
                multiline
                autoFocus
                label={labels.message}
                aside={counter}
                error={error}
                value={text}
                onChangeText={setText}
            />
            <CapsuleButton label={labels.send} busy={send.busy} disabled={send.disabled} onPress={() => send.run(to)} />
        </>
    );
}
