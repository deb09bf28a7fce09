import type { ReactNode } from 'react';
import { CapsuleButton } from '@/components/CapsuleButton';
import { GlyphButton } from '@/components/GlyphButton';
import { PageBar } from '@/components/PageScroll';
import { PanelRow } from '@/components/PanelRow';
import { PanelSection } from '@/components/PanelSection';
import { SwitchLine } from '@/components/SwitchLine';
import type { WifiState } from '@/station/model/wifi';
import { words } from '@/text';
import { formatReading } from '@/text/format';
import { useWifiState } from '../queries';
import { TopicPage } from '../TopicPage';
import { NetworksInRange } from './NetworksInRange';
import { useWifiChange, type WifiCommand } from './useWifiChange';
import { WifiProgressNotice } from './WifiProgressNotice';

interface PanelProps {
    state: WifiState;
    change: WifiCommand;
}

const labels = words.integrations.wifi;

function ConnectionPanel({ state: { radioOn, joined }, change }: PanelProps): ReactNode {
    const isLocked = change.disabled || change.busy;
    return (
        <PanelSection title={labels.network}>
            <SwitchLine
                title={labels.radio}
                subtitle={joined?.name ?? labels.notConnected}
                value={radioOn}
                disabled={isLocked}
                onChange={(on) => change.run({ action: 'radio', on }, labels.radio)}
            />
            {joined && [
                <PanelRow key="signal" title={labels.signal} value={formatReading(joined.signal, 0, '%')} mono />,
                <PanelRow key="address" title={labels.address} value={joined.ipAddress ?? words.common.unknown} mono />,
                <PanelRow
                    key="disconnect"
                    title={labels.disconnect}
                    effect="destroys"
                    disabled={isLocked}
                    onPress={() => change.run({ action: 'disconnect' }, joined.name)}
                />,
            ]}
        </PanelSection>
    );
}

function SavedNetworks({ state: { radioOn, saved }, change }: PanelProps): ReactNode {
    const isLocked = change.disabled || change.busy;
    return (
        <PanelSection title={labels.saved} footer={labels.savedFooter}>
            {saved.map(({ id, name, connected }) => (
                <PanelRow
                    key={id}
                    title={name}
                    subtitle={connected ? labels.connected : undefined}
                    controls={
                        <>
                            {radioOn && !connected && (
                                <CapsuleButton
                                    small
                                    look="soft"
                                    label={labels.join}
                                    spokenLabel={labels.joinNamed(name)}
                                    disabled={isLocked}
                                    onPress={() => change.run({ action: 'rejoin', id }, name)}
                                />
                            )}
                            <GlyphButton
                                icon="trash-outline"
                                ink="danger"
                                label={labels.forgetNamed(name)}
                                disabled={isLocked}
                                onPress={() => change.run({ action: 'forget', id }, name)}
                            />
                        </>
                    }
                />
            ))}
        </PanelSection>
    );
}

export function WifiPane(): ReactNode {
    const query = useWifiState();
    const change = useWifiChange(query.data);
    return (
        <>
            {change.progress && change.progress !== 'done' && (
                <PageBar>
                    <WifiProgressNotice progress={change.progress} />
                </PageBar>
            )}
            <TopicPage topic="wifi" query={query}>
                {(state) => (
                    <>
                        <ConnectionPanel state={state} change={change} />
                        {state.radioOn && <NetworksInRange state={state} change={change} />}
                        {state.saved.length > 0 && <SavedNetworks state={state} change={change} />}
                    </>
                )}
            </TopicPage>
        </>
    );
}
