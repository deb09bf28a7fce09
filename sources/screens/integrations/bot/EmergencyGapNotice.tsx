import { compact } from 'es-toolkit';
import type { ReactNode } from 'react';
import { NoticeStrip } from '@/components/NoticeStrip';
import { useDialogs } from '@/dialogs';
import { useConnection } from '@/hooks/useConnection';
import { useStationCommand } from '@/hooks/useStationCommand';
import { useRestartOffer } from '@/screens/maintenance/useRestartOffer';
import { sendEmergenciesToBot } from '@/station/integrations/writes';
import type { EmergencyRelay } from '@/station/model/integrations';
import { words } from '@/text';

const { bot: labels, cover } = words.integrations;

/** Says when the config keeps emergencies from the bot, and offers the edit and the restart that mend it. */
export function EmergencyGapNotice({ relay }: { relay: EmergencyRelay }): ReactNode {
    const dialogs = useDialogs();
    const connection = useConnection();
    const offerRestart = useRestartOffer();
    const needsEdit = relay === 'notConfigured' || relay === 'excluded';

    const mend = useStationCommand(async () => {
        if (needsEdit) {
            const message = compact([labels.mendMessage, relay === 'notConfigured' && labels.mendTimeout]).join(' ');
            if (!(await dialogs.confirm({ title: labels.mendTitle, message, action: labels.mendAction }))) return;
            await sendEmergenciesToBot(connection);
            await connection.queries.invalidateQueries({ queryKey: ['integrations', 'bot'] });
        }
        void offerRestart(needsEdit ? cover.needsRestart : cover[relay]);
    });

    if (relay === 'covered') return null;
    if (relay === 'unknown') return <NoticeStrip tone="neutral" title={cover.unknown} />;
    const { run, ...state } = mend;
    const action = { label: needsEdit ? labels.mend : labels.restart, onPress: run, ...state };
    const title = relay === 'unconfirmed' ? labels.unconfirmedTitle : labels.gapTitle;
    return <NoticeStrip tone="warning" title={title} body={cover[relay]} action={action} />;
}
