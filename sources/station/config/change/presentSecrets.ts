import type { StationConfig } from '@/station/model/config';
import { parseConfig, writeOnto } from '../document';
import { compareLines } from '../document/lines';
import { fitsMask, maskedSecretsOf, withoutSecrets } from '../document/secrets';
import { valueAt, withEdits } from '../document/values';

/** Gives each masked line the station's own spelling of it, which also brings back commented-out secrets. */
function withPresentLines(text: string, present: StationConfig): string {
    const ownLines = present.text.split('\n');
    let linesRead = 0;
    const lines = compareLines(withoutSecrets(present).text, text).flatMap((run) => {
        const start = linesRead;
        if (run.kind === 'added') return run.lines;
        linesRead += run.lines.length;
        return run.kind === 'same' ? ownLines.slice(start, linesRead) : [];
    });
    return lines.join('\n');
}

/** Puts what the station now shows for a secret in the place of its mask. A mask stays where the station has none. */
export function withPresentSecrets(text: string, present: StationConfig): string {
    const { syntax } = present;
    const values = parseConfig({ syntax, text });
    const edits = maskedSecretsOf(values)
        .map((path) => ({ path, value: valueAt(present.values, path) }))
        .filter(({ path, value }) => fitsMask(path, valueAt(values, path), value));
    return writeOnto(withPresentLines(text, present), withEdits(values, edits), { syntax, text });
}
