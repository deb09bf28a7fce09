import type { ReactNode } from 'react';
import { PanelRow } from '@/components/PanelRow';
import { PanelSection } from '@/components/PanelSection';
import { useDialogs } from '@/dialogs';
import { useConnection } from '@/hooks/useConnection';
import { useIsOnline } from '@/hooks/useIsOnline';
import { useLive } from '@/hooks/useLive';
import { ascendingSet } from '@/station/link/decoding';
import type { Radio } from '@/station/model/radio';
import { words } from '@/text';
import { TalkgroupForm } from './TalkgroupForm';
import { TalkgroupRow } from './TalkgroupRow';

const labels = words.radios.regroup;

export function TalkgroupPanel({ radio }: { radio: Radio }): ReactNode {
    const dialogs = useDialogs();
    const isOnline = useIsOnline();
    const { driver, live } = useConnection();
    const regroups = useLive(live.regroups, (all) => all.get(radio.issi)) ?? [];
    // A removed talkgroup keeps its row until the radio has agreed.
    const unsettled = regroups.filter(({ action, stage }) => action === 'remove' && stage !== 'confirmed');
    const talkgroups = ascendingSet([...radio.talkgroups, ...unsettled.map((regroup) => regroup.talkgroup)]);

    function add(): void {
        void dialogs.sheet({
            title: labels.add,
            render: (close) => (
                <TalkgroupForm
                    withName
                    action={words.common.add}
                    held={radio.talkgroups}
                    submit={(entry) => driver.radios.regroup({ ...entry, issi: radio.issi, action: 'add' }).then(close)}
                />
            ),
        });
    }

    return (
        <PanelSection title={labels.section} footer={labels.footer}>
            {talkgroups.map((talkgroup) => (
                <TalkgroupRow
                    key={talkgroup}
                    radio={radio}
                    talkgroup={talkgroup}
                    progress={regroups.find((regroup) => regroup.talkgroup === talkgroup)}
                />
            ))}
            <PanelRow title={labels.add} icon="add" tone="info" effect="acts" disabled={!isOnline} onPress={add} />
        </PanelSection>
    );
}
