import { memo } from 'react';
import { PanelRow } from '@/components/PanelRow';
import { PanelSection } from '@/components/PanelSection';
import { SwitchLine } from '@/components/SwitchLine';
import { describeError } from '@/hooks/describeError';
import { LiveValues } from '@/screens/shared/LiveValues';
import type { Issi } from '@/station/model/identity';
import { words } from '@/text';
import { useWhitelist, useWhitelistEdit } from './useWhitelist';

const FRESH_MS = 10_000;
const { title, radio, admits } = words.whitelist;

export const WhitelistSwitch = memo(function WhitelistSwitch({ issi }: { issi: Issi }) {
    const { data: whitelist, error, isFetching, refetch } = useWhitelist(FRESH_MS);
    const { run, ...edit } = useWhitelistEdit();
    const hasFailed = error !== null && !edit.disabled;

    return (
        <LiveValues>
            <PanelSection title={title} footer={hasFailed ? describeError(error) : undefined}>
                {whitelist && !hasFailed ? (
                    <SwitchLine
                        title={radio.label}
                        subtitle={whitelist.inForce ? admits.listed : radio.notEnforced}
                        value={whitelist.entries.includes(issi)}
                        onChange={(listed) => run(listed ? { add: [issi] } : { remove: [issi] })}
                        {...edit}
                    />
                ) : (
                    <PanelRow title={radio.label} value={words.common.unknown} busy={isFetching} />
                )}
                {hasFailed && (
                    <PanelRow title={words.common.tryAgain} icon="refresh-outline" effect="acts" onPress={refetch} />
                )}
            </PanelSection>
        </LiveValues>
    );
});
