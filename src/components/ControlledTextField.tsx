import {type Control, type FieldPath, type FieldValues, useController} from 'react-hook-form';

import {TextField, type TextFieldProps} from './TextField';

interface ControlledTextFieldProps<Values extends FieldValues, Output> extends Omit<
    TextFieldProps,
    'value' | 'error' | 'ref'
> {
    control: Control<Values, unknown, Output>;
    name: FieldPath<Values>;
}

/** Use the form's `setFocus(name)` to focus it. */
export function ControlledTextField<Values extends FieldValues, Output = Values>({
    control,
    name,
    onChangeText,
    onBlur,
    ...props
}: ControlledTextFieldProps<Values, Output>) {
    const {
        field: {ref, value, onChange: changeValue, onBlur: markTouched},
        fieldState,
    } = useController({control, name});

    return (
        <TextField
            {...props}
            ref={ref}
            value={value ?? ''}
            error={fieldState.error?.message}
            onChangeText={text => {
                changeValue(text);
                onChangeText?.(text);
            }}
            onBlur={event => {
                markTouched();
                onBlur?.(event);
            }}
        />
    );
}
