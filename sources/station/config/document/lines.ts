import { diffArrays } from 'diff';

export interface LineRun {
    kind: 'same' | 'added' | 'removed';
    lines: string[];
}

/** Comparing takes time by the square of the lines that differ, so beyond this the texts count as unrelated. */
export const MAX_DIFFERING_LINES = 2000;

export function compareLines(before: string, after: string): LineRun[] {
    const [old, next] = [before.split('\n'), after.split('\n')];
    const runs = diffArrays(old, next, { maxEditLength: MAX_DIFFERING_LINES });
    return (
        runs?.map(({ added, removed, value }) => ({
            kind: added ? 'added' : removed ? 'removed' : 'same',
            lines: value,
        })) ?? [
            { kind: 'removed', lines: old },
            { kind: 'added', lines: next },
        ]
    );
}
