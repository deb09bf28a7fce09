import { memo } from 'react';
import { AppText } from '@/components/AppText';
import type { Ink } from '@/components/dimming';
import { Row } from '@/components/Flex';
import { describeError } from '@/hooks/describeError';
import { useConnection } from '@/hooks/useConnection';
import { useLive } from '@/hooks/useLive';
import { useRadioName } from '@/hooks/useRadioName';
import type { RegroupProgress } from '@/station/model/radio';
import type { RegroupOrder, RegroupResult } from '@/station/regroupMany';
import { words } from '@/text';
import { formatRadio } from '@/text/format';
import { STAGE_LOOKS } from './TalkgroupRow';

const { bulk, regroup } = words.radios;

function describe(result: RegroupResult, order: RegroupOrder, stage?: RegroupProgress['stage']): [string, Ink] {
    switch (result.outcome) {
        case 'failed':
            return [describeError(result.error), 'danger'];
        case 'gone':
            return [bulk.gone, 'secondary'];
        case 'redundant':
            return [bulk.skipped[order.action], 'secondary'];
        case 'accepted':
            return stage ? [regroup.stages[stage], STAGE_LOOKS[stage].tone] : [bulk.accepted, 'secondary'];
    }
}

export const RegroupResultLine = memo(function RegroupResultLine({
    result,
    order,
}: {
    result: RegroupResult;
    order: RegroupOrder;
}) {
    const name = useRadioName(result.issi);
    const stage = useLive(
        useConnection().live.regroups,
        (all) => all.get(result.issi)?.find(({ talkgroup }) => talkgroup === order.talkgroup)?.stage,
    );
    const [text, ink] = describe(result, order, stage);

    return (
        <Row role="listitem" justify="space-between" align="flex-start">
            <AppText variant="monoDetail">{formatRadio(result.issi, name)}</AppText>
            <AppText variant="detail" ink={ink} align="right">
                {text}
            </AppText>
        </Row>
    );
});
