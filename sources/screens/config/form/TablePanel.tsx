import { difference, union } from 'es-toolkit';
import { useState, type ReactNode } from 'react';
import { Glyph } from '@/components/Glyph';
import { PanelRow } from '@/components/PanelRow';
import { PanelSection } from '@/components/PanelSection';
import { isWithin } from '@/station/config/document/values';
import type { FormState } from '@/station/config/form/draft';
import { keysIn } from '@/station/config/form/outline';
import { keySpecsIn, tableSpecAt } from '@/station/config/rules/catalogue';
import type { KeyPath } from '@/station/model/config';
import { words } from '@/text';
import { titleOfTable } from '../describe';
import { useDraft, useFormPart } from '../useDraft';
import { KeyRow } from './KeyRow';

const labels = words.config.form;

/** Sorts the keys by what the text holds and not by the edits, so that no field moves while it is typed in. */
function sortKeys(
    { written, values, entries, problems }: FormState,
    path: KeyPath,
): Record<'main' | 'optional' | 'inUse', string[]> {
    const { present, absent } = keysIn(written, path);
    const required = keySpecsIn(path).flatMap((spec) => (spec.required ? [spec.key] : []));
    const main = union(present, required);
    const mentioned = [...entries.values(), ...problems]
        .filter((about) => about.path.length === path.length + 1 && isWithin(about.path, path))
        .map((about) => String(about.path.at(-1)));
    const inUse = difference(union(keysIn(values, path).present, mentioned), main);
    return { main, inUse, optional: difference(union(absent, inUse), main) };
}

export function TablePanel({ path }: { path: KeyPath }): ReactNode {
    const draft = useDraft();
    const { main, optional, inUse } = useFormPart((form) => sortKeys(form, path));
    const [showsAll, setShowsAll] = useState(main.length === 0);
    const spec = tableSpecAt(path);
    const title = titleOfTable(path);
    const unusedCount = optional.length - inUse.length;

    return (
        <PanelSection title={title} footer={spec ? undefined : labels.unknownTable}>
            {[...main, ...optional.filter((key) => showsAll || inUse.includes(key))].map((key) => (
                <KeyRow key={key} path={[...path, key]} />
            ))}
            {!showsAll && unusedCount > 0 && (
                <PanelRow
                    title={labels.optional(unusedCount)}
                    effect="acts"
                    value={<Glyph name="chevron-down" size={18} ink="secondary" />}
                    onPress={() => setShowsAll(true)}
                />
            )}
            {!spec?.required && (
                <PanelRow title={labels.remove(title)} effect="destroys" onPress={() => draft.set(path, undefined)} />
            )}
        </PanelSection>
    );
}
