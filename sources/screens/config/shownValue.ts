import { isSecret } from '@/station/config/document/secrets';
import { isTable, isTableList, leavesOf, nameOf } from '@/station/config/document/values';
import { typedFormOf } from '@/station/config/form/typing';
import { keySpecAt } from '@/station/config/rules/catalogue';
import type { ConfigValue, KeyPath } from '@/station/model/config';
import { words } from '@/text';

const labels = words.config.review;

/** A value as a review words it. A secret is never shown. */
export function shownValue(path: KeyPath, value: ConfigValue | undefined): string {
    if (value === undefined) return labels.notSet;
    if (isTable(value) || isTableList(value)) {
        const settings = leavesOf(value, path).map(
            (leaf) => `${nameOf(leaf.path.slice(path.length))} = ${shownValue(leaf.path, leaf.value)}`,
        );
        return settings.join('\n') || labels.empty;
    }
    if (typeof value === 'boolean') return value ? labels.on : labels.off;
    const typed = typedFormOf(value);
    if (!typed) return labels.empty;
    return isSecret(path) ? labels.hidden : [typed, keySpecAt(path)?.unit].filter(Boolean).join(' ');
}
