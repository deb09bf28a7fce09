import { compact } from 'es-toolkit';
import type { ReactNode } from 'react';
import { PanelRow } from '@/components/PanelRow';
import { useDialogs } from '@/dialogs';
import { valueAt } from '@/station/config/document/values';
import { typedFormOf } from '@/station/config/form/typing';
import type { KeySpec } from '@/station/config/rules/catalogue';
import type { ConfigValue, KeyPath } from '@/station/model/config';
import { words } from '@/text';
import { titleOfKey } from '../describe';
import { shownValue } from '../shownValue';
import { useDraft } from '../useDraft';

interface KeyOfferProps {
    path: KeyPath;
    spec: KeySpec;
    /** What the key held before it was removed. */
    written: ConfigValue | undefined;
}

const labels = words.config.form;

/** An optional key that the config does not have. */
export function KeyOffer({ path, spec, written }: KeyOfferProps): ReactNode {
    const draft = useDraft();
    const dialogs = useDialogs();
    const title = titleOfKey(path);
    const key = String(path.at(-1));

    async function addStage(typed: string): Promise<string | null> {
        const stage = typed.trim().toLowerCase();
        if (!/^\w+$/.test(stage)) return labels.stage.badName;
        const stagePath = [...path.slice(0, -1), key.replace('*', stage)];
        if (valueAt(draft.getState().form?.values, stagePath) === undefined) draft.set(stagePath, 0);
        return null;
    }

    function add(): void {
        const start = written ?? spec.default;
        if (key.endsWith('*')) {
            void dialogs.prompt({
                ...labels.stage,
                title: labels.add(title),
                action: words.common.add,
                maxLength: 20,
                submit: addStage,
            });
        } else if (start !== null) draft.set(path, start);
        else draft.type(path, spec, '');
    }

    const hasDefault = spec.default !== null && typedFormOf(spec.default) !== '';
    const subtitle = compact([spec.description, hasDefault && labels.defaultIs(shownValue(path, spec.default))]).join(
        ' ',
    );
    return (
        <PanelRow
            icon="add"
            effect="acts"
            title={title}
            subtitle={subtitle}
            spokenLabel={labels.add(title)}
            onPress={add}
        />
    );
}
