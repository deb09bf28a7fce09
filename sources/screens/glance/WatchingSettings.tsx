import { useContext, type ReactNode } from 'react';
import { PanelRow, type PanelRowProps } from '@/components/PanelRow';
import { PanelSection } from '@/components/PanelSection';
import { SwitchLine } from '@/components/SwitchLine';
import type { Watcher } from '@/glance/watcher';
import type { WatchChoices } from '@/glance/watchPreferences';
import { useAction } from '@/hooks/useAction';
import { ConnectionContext } from '@/hooks/useConnection';
import { useLive } from '@/hooks/useLive';
import { useRuntime } from '@/hooks/useRuntime';
import { words } from '@/text';
import { BotCoverRow } from './BotCoverRow';

interface ChoiceSwitchProps extends Pick<PanelRowProps, 'title' | 'subtitle' | 'icon' | 'tone'> {
    choice: keyof WatchChoices;
}

const { watching, openOnly, awake } = words.glance;

function ChoiceSwitch({ choice, ...row }: ChoiceSwitchProps): ReactNode {
    const { preferences } = useRuntime().glance;
    const value = useLive(preferences, (choices) => choices[choice]);
    const change = useAction((isOn: boolean) => preferences.choose({ [choice]: isOn, offerAnswered: true }));
    return <SwitchLine {...row} value={value} onChange={change.run} />;
}

const awakeSwitch = <ChoiceSwitch choice="screenAwake" icon="sunny-outline" tone="warning" {...awake} />;

function ServiceSettings({ watcher }: { watcher: Watcher }): ReactNode {
    const state = useLive(watcher.state);
    const { alerts, services } = useRuntime();
    const canNotify = useLive(alerts.permission, (permission) => permission === 'granted');
    const openSettings = useAction(services.openSystemSettings);
    const status = state === 'watching' && !canNotify ? watching.unheard : watching.states[state];

    return (
        <PanelSection title={watching.section} footer={watching.scope}>
            <ChoiceSwitch
                choice="keepWatching"
                icon="moon-outline"
                tone="brand"
                title={watching.title}
                subtitle={status}
            />
            <ChoiceSwitch choice="wifiOnly" icon="wifi-outline" tone="info" {...watching.wifiOnly} />
            {state !== 'off' && (
                <PanelRow icon="battery-half-outline" tone="good" {...watching.battery} onPress={openSettings.run} />
            )}
            {awakeSwitch}
        </PanelSection>
    );
}

export function WatchingSettings(): ReactNode {
    const { watcher } = useRuntime().glance;
    const connection = useContext(ConnectionContext);
    if (watcher) return <ServiceSettings watcher={watcher} />;
    return (
        <PanelSection title={watching.section} footer={watching.scope}>
            <PanelRow icon="moon-outline" tone="brand" title={openOnly.title} subtitle={openOnly.body} />
            {awakeSwitch}
            {connection && <BotCoverRow key={connection.id} />}
        </PanelSection>
    );
}
