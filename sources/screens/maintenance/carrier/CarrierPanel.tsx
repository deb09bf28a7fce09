import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native-unistyles';
import { Dimmed } from '@/components/dimming';
import { Column } from '@/components/Flex';
import { PanelRow } from '@/components/PanelRow';
import { PanelSection } from '@/components/PanelSection';
import { StepLadder } from '@/components/StepLadder';
import { SwitchLine } from '@/components/SwitchLine';
import { useDialogs } from '@/dialogs';
import { useAction } from '@/hooks/useAction';
import { useConnection } from '@/hooks/useConnection';
import { useLive } from '@/hooks/useLive';
import { formatFrequency } from '@/screens/shared/readings';
import type { CarrierOrder } from '@/station/model/maintenance';
import type { Carrier } from '@/station/model/status';
import { words } from '@/text';
import { joinParts } from '@/text/format';
import { space } from '@/theme/metrics';
import { useIsSteady } from '../useIsSteady';
import { useOutageConfirm } from '../useOutageConfirm';
import { CarrierForm } from './CarrierForm';
import { carrierSteps } from './carrierSteps';

const labels = words.maintenance.carrier;

function describe({ number, downlinkHz }: Carrier): string {
    return joinParts(number, downlinkHz !== null && formatFrequency(downlinkHz));
}

export function CarrierPanel(): ReactNode {
    const dialogs = useDialogs();
    const confirm = useOutageConfirm();
    const isSteady = useIsSteady();
    const { driver, live, restarts } = useConnection();
    const [main, secondary] = useLive(live.status, (status) => status.carriers);
    const restart = useLive(restarts.current);
    const canSwitch = useLive(live.link, () => driver.maintenance.abilities().secondaryCarrier);
    const absent = main ? words.common.off : words.common.unknown;

    async function confirmAndSwitch(order: CarrierOrder): Promise<boolean> {
        const confirmed = await confirm({ ...labels[order.enabled ? 'turnOn' : 'turnOff'], message: labels.message });
        if (confirmed) await restarts.switchCarrier(order);
        return confirmed;
    }

    const toggle = useAction(async (enabled: boolean) => {
        if (!enabled) return confirmAndSwitch({ enabled });
        const setup = await driver.maintenance.readCarrierSetup();
        if (setup.number !== null && !setup.needsSampleRate) return confirmAndSwitch({ enabled, number: setup.number });
        return dialogs.sheet({
            title: labels.secondary,
            render: (close) => (
                <CarrierForm
                    main={main?.number}
                    setup={setup}
                    submit={async (order) => (await confirmAndSwitch(order)) && close()}
                />
            ),
        });
    });

    return (
        <PanelSection title={labels.title} footer={canSwitch ? labels.footer : labels.unsupported}>
            <PanelRow
                title={labels.main}
                subtitle={main ? describe(main) : absent}
                icon="cellular-outline"
                tone="teal"
            />
            {canSwitch && (
                <SwitchLine
                    title={labels.secondary}
                    subtitle={secondary ? describe(secondary) : absent}
                    icon="layers-outline"
                    tone="teal"
                    value={secondary !== undefined}
                    busy={toggle.busy}
                    disabled={!isSteady}
                    onChange={toggle.run}
                />
            )}
            {(restart?.cause === 'carrierOn' || restart?.cause === 'carrierOff') && (
                <Dimmed value={false}>
                    <Column style={styles.steps}>
                        <StepLadder steps={carrierSteps(restart)} />
                    </Column>
                </Dimmed>
            )}
        </PanelSection>
    );
}

const styles = StyleSheet.create({
    steps: { paddingVertical: space.lg, paddingHorizontal: space.xl },
});
