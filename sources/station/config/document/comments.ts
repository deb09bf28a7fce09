import { takeWhile } from 'es-toolkit';
import { compareLines } from './lines';
import { STRING_LITERAL } from './secrets';

const STRING_OR_COMMENT = new RegExp(`${STRING_LITERAL}|#[^\\r\\n]*`, 'g');

/** The comment on each line of a TOML text, or an empty string. */
function commentsByLine(text: string): string[] {
    const withoutStrings = text.replace(STRING_OR_COMMENT, (token) =>
        token.startsWith('#') ? token : token.replace(/[^\n]/g, ''),
    );
    return withoutStrings.split('\n').map((line) => /#[^\r]*/.exec(line)?.[0] ?? '');
}

export function commentsOf(text: string): string[] {
    return commentsByLine(text).filter(Boolean);
}

/** The patch library removes a key together with the comments around it. This puts them back where they stood. */
export function withCommentsOf(original: string, patched: string): string {
    const comments = commentsByLine(original);
    const lost = new Map<string, number>();
    const count = (comment: string, by: number): unknown => lost.set(comment, (lost.get(comment) ?? 0) + by);
    comments.filter(Boolean).forEach((comment) => count(comment, 1));
    commentsOf(patched).forEach((comment) => count(comment, -1));

    const carriageReturn = original.includes('\r\n') ? '\r' : '';
    let linesRead = 0;
    const mended = compareLines(original, patched).flatMap(({ kind, lines }) => {
        if (kind !== 'added') linesRead += lines.length;
        if (kind !== 'removed') return lines;
        return comments.slice(linesRead - lines.length, linesRead).flatMap((comment) => {
            if ((lost.get(comment) ?? 0) <= 0) return [];
            count(comment, -1);
            return [comment + carriageReturn];
        });
    });
    return mended.join('\n').replace(/\r$/, '\r\n');
}

const isKeyLine = (line: string): boolean => /^\s*[\w."-]+\s*=/.test(line);
const isFiller = (line: string): boolean => /^\s*(#|$)/.test(line);

/**
 * The patch library adds a key at the very end of its table. That is often below a commented-out header, whose table
 * would take the key once uncommented. This moves new keys up to the last line that counts.
 */
export function withNewKeysRaised(original: string, patched: string): string {
    let mended: string[] = [];
    compareLines(original, patched).forEach(({ kind, lines }, index, runs) => {
        if (kind === 'removed') return;
        const isInsertion = kind === 'added' && runs[index - 1]?.kind !== 'removed';
        const newKeys = isInsertion ? takeWhile(lines, isKeyLine) : [];
        const lastInUse = newKeys.length > 0 ? mended.findLastIndex((line) => !isFiller(line)) : -1;
        mended.splice(lastInUse < 0 ? mended.length : lastInUse + 1, 0, ...newKeys);
        mended = mended.concat(lines.slice(newKeys.length));
    });
    return mended.join('\n');
}
