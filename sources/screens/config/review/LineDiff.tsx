import { chunk } from 'es-toolkit';
import { memo, useMemo, useState, type ReactNode } from 'react';
import { AppText } from '@/components/AppText';
import { CapsuleButton } from '@/components/CapsuleButton';
import { Column } from '@/components/Flex';
import type { Plan } from '@/station/config/change/plan';
import { compareLines, type LineRun } from '@/station/config/document/lines';
import { withoutSecrets } from '@/station/config/document/secrets';
import { words } from '@/text';
import { DiffBlock } from './DiffBlock';

const labels = words.config.review;
const LINES_PER_RUN = 20;
const RUNS_AT_A_TIME = 60;

/** The lines that differ, each passage under its line number. */
function passagesOf({ present, text }: Plan): LineRun[] {
    const runs = compareLines(withoutSecrets(present).text, withoutSecrets({ ...present, text }).text);
    let line = 1;
    return runs.flatMap(({ kind, lines }, index): LineRun[] => {
        if (kind !== 'added') line += lines.length;
        if (kind !== 'same') return chunk(lines, LINES_PER_RUN).map((part) => ({ kind, lines: part }));
        return index === runs.length - 1 ? [] : [{ kind, lines: [labels.atLine(line)] }];
    });
}

function Passages({ plan }: { plan: Plan }): ReactNode {
    const runs = useMemo(() => passagesOf(plan), [plan]);
    const [limit, setLimit] = useState(RUNS_AT_A_TIME);
    if (runs.length === 0) {
        return (
            <AppText variant="detail" ink="secondary">
                {labels.onlySecrets}
            </AppText>
        );
    }
    return (
        <>
            <DiffBlock runs={runs.slice(0, limit)} />
            {runs.length > limit && (
                <CapsuleButton
                    small
                    look="soft"
                    label={labels.moreLines}
                    onPress={() => setLimit(limit + RUNS_AT_A_TIME)}
                />
            )}
        </>
    );
}

export const LineDiff = memo(function LineDiff({ plan }: { plan: Plan }) {
    const [isShown, setShown] = useState(plan.changes.length === 0);
    if (plan.text === plan.present.text) return null;
    return (
        <Column gap="xs">
            <CapsuleButton
                small
                look="plain"
                icon={isShown ? 'chevron-up' : 'chevron-down'}
                label={isShown ? labels.hideLines : labels.showLines}
                onPress={() => setShown(!isShown)}
            />
            {isShown && <Passages plan={plan} />}
        </Column>
    );
});
