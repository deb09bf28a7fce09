import type { ReactNode } from 'react';
import { useController, type Control, type FieldPathByValue, type FieldValues } from 'react-hook-form';
import { EntryField, type EntryFieldProps } from './EntryField';

interface FormFieldProps<Values extends FieldValues, Output> extends EntryFieldProps {
    control: Control<Values, unknown, Output>;
    name: FieldPathByValue<Values, string>;
}

/** An `EntryField` bound to a form. */
export function FormField<Values extends FieldValues, Output>({
    control,
    name,
    ...props
}: FormFieldProps<Values, Output>): ReactNode {
    const { field, fieldState } = useController({ control, name });
    return (
        <EntryField
            ref={field.ref}
            value={field.value}
            onChangeText={field.onChange}
            error={fieldState.error?.message}
            {...props}
        />
    );
}
