import { compact } from 'es-toolkit';
import { Fragment, useState, type PropsWithChildren, type ReactNode } from 'react';
import { useFormState, useWatch, type Control } from 'react-hook-form';
import { CapsuleButton } from '@/components/CapsuleButton';
import { PanelSection } from '@/components/PanelSection';
import { keySpecAt } from '@/station/config/rules/catalogue';
import { TABLES } from '@/station/integrations/tables';
import type { Integration } from '@/station/model/integrations';
import { words } from '@/text';
import { LAYOUTS, type SettingGroup } from './layouts';
import { SettingField } from './SettingField';
import type { TypedSettings } from './typedSettings';

interface SettingGroupsProps {
    integration: Integration;
    control: Control<TypedSettings>;
    locked: boolean;
}

const labels = words.integrations.form;

function GroupPanel({ group, integration, ...form }: SettingGroupsProps & { group: SettingGroup }): ReactNode {
    const { kind, settings, secretsSet } = integration;
    const { name, gate, keys } = group;
    const { control } = form;
    const [isRevealed, setRevealed] = useState(name !== 'advanced');
    const { dirtyFields } = useFormState({ control, name: keys });
    const isGateOpen = useWatch({ control, compute: (typed: TypedSettings) => !gate || typed[gate] === true });

    // An edited field stays in sight, because it is still checked and saved.
    const shown = compact([gate, ...(isGateOpen || keys.some((key) => dirtyFields[key]) ? keys : [])]);
    const fields = shown.flatMap((key) => {
        const spec = key in settings && keySpecAt([TABLES[kind], key]);
        return spec ? (
            <SettingField key={key} name={key} spec={spec} hasSecret={secretsSet.includes(key)} {...form} />
        ) : (
            []
        );
    });

    if (fields.length === 0) return null;
    if (!isRevealed) return <CapsuleButton look="card" label={labels.more} onPress={() => setRevealed(true)} />;
    return <PanelSection title={name && labels.groups[name]}>{fields}</PanelSection>;
}

/** Any integration's form. Children stand after its first group. */
export function SettingGroups({ children, ...props }: PropsWithChildren<SettingGroupsProps>): ReactNode {
    return LAYOUTS[props.integration.kind].map((group, position) => (
        <Fragment key={position}>
            <GroupPanel group={group} {...props} />
            {position === 0 && children}
        </Fragment>
    ));
}
