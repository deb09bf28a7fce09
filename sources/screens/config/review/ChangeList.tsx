import { memo, useState, type ReactNode } from 'react';
import { AppText } from '@/components/AppText';
import { CapsuleButton } from '@/components/CapsuleButton';
import { Column } from '@/components/Flex';
import type { Plan } from '@/station/config/change/plan';
import type { LineRun } from '@/station/config/document/lines';
import { nameOf, type ValueChange } from '@/station/config/document/values';
import { words } from '@/text';
import { DiffBlock } from './DiffBlock';
import { shownValue } from '../shownValue';

const labels = words.config.review;
const FITS_HALF_A_LINE = 13;
const CHANGES_AT_A_TIME = 40;

function Change({ path, before, value }: ValueChange): ReactNode {
    const [was, becomes] = [shownValue(path, before), shownValue(path, value)];
    const runs: LineRun[] = [];
    if (before !== undefined) runs.push({ kind: 'removed', lines: was.split('\n') });
    if (value !== undefined) runs.push({ kind: 'added', lines: becomes.split('\n') });
    return (
        <Column accessible role="group" aria-label={labels.change(nameOf(path), was, becomes)} gap="xs">
            <AppText variant="monoDetail">{nameOf(path)}</AppText>
            <DiffBlock runs={runs} sideBySide={Math.max(was.length, becomes.length) <= FITS_HALF_A_LINE} />
        </Column>
    );
}

export const ChangeList = memo(function ChangeList({ plan: { changes, present, text, askedSecrets } }: { plan: Plan }) {
    const [limit, setLimit] = useState(CHANGES_AT_A_TIME);
    if (changes.length === 0) {
        const ofText = text === present.text ? labels.same : labels.onlyComments;
        return (
            <AppText variant="detail" ink="secondary">
                {!present.values ? labels.replacesBroken : askedSecrets.length > 0 ? labels.onlySecrets : ofText}
            </AppText>
        );
    }
    return (
        <Column gap="md">
            {changes.slice(0, limit).map((change) => (
                <Change key={nameOf(change.path)} {...change} />
            ))}
            {changes.length > limit && (
                <CapsuleButton
                    small
                    look="soft"
                    label={labels.moreChanges(changes.length - limit)}
                    onPress={() => setLimit(limit + CHANGES_AT_A_TIME)}
                />
            )}
        </Column>
    );
});
