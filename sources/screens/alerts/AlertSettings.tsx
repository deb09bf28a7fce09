import { useContext, type ReactNode } from 'react';
import { LOST_AFTER_MS, WATCH_PAUSE_MS } from '@/alerts/notices';
import { NOTICE_KINDS, type NoticeKind } from '@/alerts/services';
import { PanelRow, type PanelRowProps } from '@/components/PanelRow';
import { PanelSection } from '@/components/PanelSection';
import { SwitchLine } from '@/components/SwitchLine';
import { useDialogs } from '@/dialogs';
import { useAction } from '@/hooks/useAction';
import { ConnectionContext } from '@/hooks/useConnection';
import { useLive } from '@/hooks/useLive';
import { useRuntime } from '@/hooks/useRuntime';
import { words } from '@/text';
import { formatSpan } from '@/text/format';
import { PermissionNotice } from './PermissionNotice';
import { WatchedRadios } from './WatchedRadios';

const labels = words.alerts;

const LOOKS: Record<NoticeKind, Pick<PanelRowProps, 'icon' | 'tone' | 'subtitle'>> = {
    watch: { icon: 'star-outline', tone: 'brand', subtitle: labels.hints.watch(formatSpan(WATCH_PAUSE_MS)) },
    messages: { icon: 'chatbubble-outline', tone: 'info', subtitle: labels.hints.messages },
    link: { icon: 'cloud-offline-outline', tone: 'warning', subtitle: labels.hints.link(formatSpan(LOST_AFTER_MS)) },
};

function NoticeSwitch({ kind }: { kind: NoticeKind }): ReactNode {
    const { wanted } = useRuntime().alerts;
    const isOn = useLive(wanted, (kinds) => kinds[kind]);
    const change = useAction((value: boolean) => wanted.update((kinds) => ({ ...kinds, [kind]: value })));
    return <SwitchLine {...LOOKS[kind]} title={labels.kinds[kind]} value={isOn} onChange={change.run} />;
}

function TestAlertRow(): ReactNode {
    const { permission, test } = useRuntime().alerts;
    const dialogs = useDialogs();
    const send = useAction(async () => {
        if (permission.getState() === 'askable') await permission.request();
        await test();
        if (permission.getState() === 'granted') dialogs.toast(labels.testSent);
        else dialogs.toast(labels.testSilenced, 'neutral');
    });
    return (
        <PanelRow
            icon="volume-high-outline"
            title={labels.testAlert}
            effect="acts"
            busy={send.busy}
            onPress={send.run}
        />
    );
}

export function AlertSettings(): ReactNode {
    const hasStation = useContext(ConnectionContext) !== null;
    return (
        <>
            <PermissionNotice />
            <PanelSection title={labels.title}>
                <PanelRow
                    icon="warning-outline"
                    tone="danger"
                    title={labels.kinds.emergencies}
                    subtitle={labels.hints.emergencies}
                />
                {NOTICE_KINDS.map((kind) => (
                    <NoticeSwitch key={kind} kind={kind} />
                ))}
                <TestAlertRow />
            </PanelSection>
            {hasStation && <WatchedRadios />}
        </>
    );
}
