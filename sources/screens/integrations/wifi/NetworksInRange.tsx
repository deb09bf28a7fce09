import type { ReactNode } from 'react';
import { PanelRow } from '@/components/PanelRow';
import { PanelSection } from '@/components/PanelSection';
import { ToneTag } from '@/components/ToneTag';
import { useDialogs } from '@/dialogs';
import { describeError } from '@/hooks/describeError';
import { useStationQuery } from '@/hooks/useStationQuery';
import type { WifiNetwork, WifiState } from '@/station/model/wifi';
import { words } from '@/text';
import { formatMoment, joinParts } from '@/text/format';
import { JoinForm } from './JoinForm';
import type { WifiCommand } from './useWifiChange';

const labels = words.integrations.wifi;

export function NetworksInRange({ state, change }: { state: WifiState; change: WifiCommand }): ReactNode {
    const dialogs = useDialogs();
    // A scan says which network is joined, so it holds only for as long as that one is.
    const scan = useStationQuery({ key: ['wifi', 'scan', state.joined?.name], read: (driver) => driver.wifi.scan() });
    const isLocked = change.disabled || change.busy;

    function askForDetails(ssid?: string): void {
        const title = ssid === undefined ? labels.joinHidden : labels.joinNamed(ssid);
        void dialogs.sheet({ title, render: (close) => <JoinForm ssid={ssid} onJoined={close} /> });
    }

    function join({ ssid, secured }: WifiNetwork): void {
        const saved = state.saved.find(({ name }) => name === ssid);
        if (saved) void change.run({ action: 'rejoin', id: saved.id }, ssid);
        else if (secured) askForDetails(ssid);
        else void change.run({ action: 'join', ssid, password: '', hidden: false }, ssid);
    }

    function networkRow(network: WifiNetwork): ReactNode {
        const { ssid, secured, signal } = network;
        const isJoined = network.connected || ssid === state.joined?.name;
        return (
            <PanelRow
                key={ssid}
                title={ssid}
                subtitle={joinParts(labels.strength(signal), secured ? labels.secured : labels.open)}
                icon={secured ? 'lock-closed-outline' : 'lock-open-outline'}
                {...(isJoined
                    ? { value: <ToneTag label={labels.connected} tone="good" /> }
                    : { disabled: isLocked, onPress: () => join(network) })}
            />
        );
    }

    function describeScan(): string | undefined {
        if (scan.isFetching) return labels.scanning;
        if (scan.isError) return describeError(scan.error);
        return scan.data && labels.scannedAt(formatMoment(scan.dataUpdatedAt), scan.data.length === 0);
    }

    return (
        <PanelSection title={labels.inRange}>
            <PanelRow
                title={labels.scan}
                subtitle={describeScan()}
                icon="refresh-outline"
                tone="info"
                effect="acts"
                busy={scan.isFetching}
                disabled={isLocked}
                onPress={() => scan.refetch()}
            />
            {scan.isSuccess && scan.data.map(networkRow)}
            <PanelRow title={labels.joinHidden} icon="add" tone="info" disabled={isLocked} onPress={askForDetails} />
        </PanelSection>
    );
}
