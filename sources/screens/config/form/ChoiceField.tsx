import type { ReactNode } from 'react';
import { AppText } from '@/components/AppText';
import { ChoiceChip } from '@/components/ChoiceChip';
import { Column, Row } from '@/components/Flex';
import { choiceMeantBy } from '@/station/config/rules/valueRules';
import { titleOfKey } from '../describe';
import { shownValue } from '../shownValue';
import { useDraft } from '../useDraft';
import type { FieldProps } from './TypedField';

export function ChoiceField({ path, spec, value, help, error }: FieldProps): ReactNode {
    const draft = useDraft();
    const chosen = choiceMeantBy(value, spec);
    return (
        <Column gap="xs">
            <AppText aria-hidden variant="label" ink="secondary">
                {titleOfKey(path)}
            </AppText>
            <Row wrap gap="xs" role="radiogroup" aria-label={titleOfKey(path)}>
                {spec.enum?.map((choice) => (
                    <ChoiceChip
                        key={choice}
                        label={shownValue(path, choice)}
                        chosen={choice === chosen}
                        onPress={() => draft.set(path, choice)}
                    />
                ))}
            </Row>
            <AppText variant="caption" ink={error ? 'danger' : 'secondary'}>
                {error ?? help}
            </AppText>
        </Column>
    );
}
