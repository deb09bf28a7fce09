import type { ReactNode } from 'react';
import { PanelRow } from '@/components/PanelRow';
import { PanelSection } from '@/components/PanelSection';
import { useDialogs } from '@/dialogs';
import { useAction } from '@/hooks/useAction';
import { useConnection } from '@/hooks/useConnection';
import { words } from '@/text';
import { useIsSteady } from './useIsSteady';
import { useOutageConfirm } from './useOutageConfirm';
import { useRestartOffer } from './useRestartOffer';

const { power, restart, shutdown } = words.maintenance;

export function PowerPanel(): ReactNode {
    const dialogs = useDialogs();
    const { maintenance } = useConnection().driver;
    const isSteady = useIsSteady();
    const confirm = useOutageConfirm();
    const offerRestart = useRestartOffer();

    const shutDown = useAction(async () => {
        await maintenance.shutDown();
        dialogs.toast(shutdown.done, 'neutral');
    });

    async function askToShutDown(): Promise<void> {
        const { title, action, word, effects } = shutdown;
        const message = effects[maintenance.abilities().shutdown];
        if (await confirm({ title, message, action, typeToConfirm: word })) await shutDown.run();
    }

    return (
        <PanelSection title={power}>
            <PanelRow
                title={restart.action}
                subtitle={restart.hint}
                spokenLabel={restart.action}
                icon="refresh-outline"
                tone="warning"
                effect="acts"
                disabled={!isSteady}
                onPress={offerRestart}
            />
            <PanelRow
                title={shutdown.action}
                subtitle={shutdown.hint}
                spokenLabel={shutdown.action}
                icon="power-outline"
                effect="destroys"
                busy={shutDown.busy}
                disabled={!isSteady}
                onPress={askToShutDown}
            />
        </PanelSection>
    );
}
