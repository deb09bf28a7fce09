import type { ReactNode } from 'react';
import type { KeyboardTypeOptions } from 'react-native';
import { EntryField } from '@/components/EntryField';
import { isSecret } from '@/station/config/document/secrets';
import { typedFormOf } from '@/station/config/form/typing';
import type { KeySpec } from '@/station/config/rules/catalogue';
import type { ConfigValue, KeyPath } from '@/station/model/config';
import { words } from '@/text';
import { titleOfKey } from '../describe';
import { useDraft } from '../useDraft';

export interface FieldProps {
    path: KeyPath;
    spec: KeySpec;
    value: ConfigValue | undefined;
    help: string;
    error?: string;
}

const labels = words.config.form;

/** The numeric keypads have no minus sign, so they serve only keys that cannot be negative. */
function keyboardFor({ type, min, unit }: KeySpec): KeyboardTypeOptions {
    if (type.startsWith('string')) return 'default';
    const isUnsigned = unit === 'Hz' || (min !== undefined && min >= 0);
    if (isUnsigned && type === 'integer') return 'number-pad';
    return isUnsigned && type === 'float' ? 'decimal-pad' : 'numbers-and-punctuation';
}

export function TypedField({ path, spec, value, help, error, typed }: FieldProps & { typed?: string }): ReactNode {
    const draft = useDraft();
    const secret = spec.type === 'string' && isSecret(path);
    const whenEmpty = spec.default === null || typeof spec.default === 'object' ? undefined : typedFormOf(spec.default);
    return (
        <EntryField
            label={titleOfKey(path)}
            aside={spec.min !== undefined && spec.max !== undefined ? labels.span(spec.min, spec.max) : undefined}
            unit={spec.unit}
            hint={help}
            error={error}
            secret={secret}
            keyboardType={keyboardFor(spec)}
            placeholder={secret && value ? labels.secretUnchanged : whenEmpty}
            value={typed ?? (secret ? '' : typedFormOf(value))}
            onChangeText={(text) => draft.type(path, spec, text)}
        />
    );
}
