import { memo } from 'react';
import { useController, type Control } from 'react-hook-form';
import type { KeyboardTypeOptions } from 'react-native';
import { EntryField } from '@/components/EntryField';
import { Column } from '@/components/Flex';
import { RowFrame } from '@/components/RowFrame';
import { SwitchLine } from '@/components/SwitchLine';
import { isSecret } from '@/station/config/document/secrets';
import type { KeySpec } from '@/station/config/rules/catalogue';
import { words } from '@/text';
import type { SettingKey } from './layouts';
import type { TypedSettings } from './typedSettings';

interface SettingFieldProps {
    control: Control<TypedSettings>;
    name: SettingKey;
    spec: KeySpec;
    hasSecret: boolean;
    locked: boolean;
}

const labels = words.integrations.form;

function keyboardFor({ type, min = 0 }: KeySpec): KeyboardTypeOptions {
    if (type.startsWith('string')) return 'default';
    if (type === 'integer') return 'number-pad';
    // The decimal pad has no minus sign and no separators.
    return type === 'float' && min >= 0 ? 'decimal-pad' : 'numbers-and-punctuation';
}

export const SettingField = memo(function SettingField({ control, name, spec, hasSecret, locked }: SettingFieldProps) {
    const { field, fieldState } = useController({ control, name });
    const { label, hint }: { label: string; hint?: string } = labels.fields[name];
    if (spec.type === 'boolean') {
        return <SwitchLine title={label} value={field.value === true} disabled={locked} onChange={field.onChange} />;
    }

    const asSecret = isSecret([name]) && {
        secret: true,
        hint: hasSecret ? labels.secretHint : hint,
        placeholder: hasSecret ? labels.secretKept : labels.secretUnset,
    };
    return (
        <RowFrame>
            <Column grow>
                <EntryField
                    ref={field.ref}
                    label={label}
                    hint={hint}
                    unit={spec.unit}
                    error={fieldState.error?.message}
                    value={String(field.value ?? '')}
                    onChangeText={field.onChange}
                    readOnly={locked}
                    keyboardType={keyboardFor(spec)}
                    multiline={spec.type === 'map<ric,integer>'}
                    {...asSecret}
                />
            </Column>
        </RowFrame>
    );
});
