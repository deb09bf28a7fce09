import { useState, type ReactNode } from 'react';
import { EntryField } from '@/components/EntryField';
import { AlertCard } from './AlertCard';
import type { Prompt } from './dialogs';
import { useSheetDraft } from './useSheetDraft';

interface PromptCardProps {
    prompt: Prompt;
    close(submitted: boolean): void;
}

export function PromptCard({ prompt, close }: PromptCardProps): ReactNode {
    const [text, setText] = useState(prompt.initial ?? '');
    const [error, setError] = useState<string | null>(null);
    const [busy, setBusy] = useState(false);
    useSheetDraft(text !== (prompt.initial ?? ''));

    async function submit(): Promise<void> {
        if (busy) return;
        setBusy(true);
        const problem = await prompt.submit(text).finally(() => setBusy(false));
        setError(problem);
        if (problem === null) close(true);
    }

    return (
        <AlertCard
            title={prompt.title}
            message={prompt.message}
            action={{ label: prompt.action, busy, onPress: submit }}
            onCancel={() => close(false)}
        >
            <EntryField
                prose
                autoFocus
                label={prompt.label}
                maxLength={prompt.maxLength}
                value={text}
                error={error}
                onChangeText={setText}
                onSubmitEditing={submit}
            />
        </AlertCard>
    );
}
