import type { ReactNode } from 'react';
import { Column } from '@/components/Flex';
import { NoticeStrip } from '@/components/NoticeStrip';
import { SegmentStrip } from '@/components/SegmentStrip';
import type { Choices, Clash, Side } from '@/station/config/change/merge';
import { nameOf } from '@/station/config/document/values';
import { words } from '@/text';
import { shownValue } from '../shownValue';

interface ClashChoiceProps {
    clash: Clash;
    choices: Choices;
    onChange(choices: Choices): void;
}

const labels = words.config.review;

export function ClashChoice({ clash: { path, mine, theirs }, choices, onChange }: ClashChoiceProps): ReactNode {
    const name = nameOf(path);
    const sides: Record<Side, string> = {
        mine: labels.mine(shownValue(path, mine)),
        theirs: labels.theirs(shownValue(path, theirs)),
    };
    return (
        <Column gap="sm">
            <NoticeStrip tone="warning" title={labels.clash(name)} body={labels.clashBody} />
            <SegmentStrip<string>
                label={name}
                choices={sides}
                value={choices[name] ?? ''}
                onChange={(side) => onChange({ ...choices, [name]: side as Side })}
            />
        </Column>
    );
}
