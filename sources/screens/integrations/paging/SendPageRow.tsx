import type { ReactNode } from 'react';
import { PanelRow } from '@/components/PanelRow';
import { useDialogs } from '@/dialogs';
import { useIsOnline } from '@/hooks/useIsOnline';
import { words } from '@/text';
import { PageForm } from './PageForm';

export function SendPageRow(): ReactNode {
    const dialogs = useDialogs();
    const title = words.integrations.paging.compose;
    return (
        <PanelRow
            title={title}
            icon="create-outline"
            tone="info"
            disabled={!useIsOnline()}
            onPress={() => dialogs.sheet({ title, render: (close) => <PageForm onSent={close} /> })}
        />
    );
}
