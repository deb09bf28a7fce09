import { useState, type ReactNode } from 'react';
import { EntryField } from '@/components/EntryField';
import { words } from '@/text';
import { AlertCard } from './AlertCard';
import type { Confirmation } from './dialogs';

interface ConfirmCardProps {
    confirmation: Confirmation;
    close(confirmed: boolean): void;
}

export function ConfirmCard({ confirmation, close }: ConfirmCardProps): ReactNode {
    const { action, destructive, typeToConfirm, ...card } = confirmation;
    const [typed, setTyped] = useState('');
    const disabled = typeToConfirm !== undefined && typed.trim().toLowerCase() !== typeToConfirm.toLowerCase();

    return (
        <AlertCard
            {...card}
            action={{ label: action, look: destructive ? 'danger' : 'main', disabled, onPress: () => close(true) }}
            onCancel={() => close(false)}
        >
            {typeToConfirm !== undefined && (
                <EntryField
                    autoFocus
                    label={words.common.typeToConfirm(typeToConfirm)}
                    value={typed}
                    onChangeText={setTyped}
                />
            )}
        </AlertCard>
    );
}
