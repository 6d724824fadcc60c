import {type Control, type FieldPath, type FieldValues, useController} from 'react-hook-form';

import {SelectField, type SelectFieldProps} from './SelectField';

interface ControlledSelectFieldProps<Values extends FieldValues, Value extends string, Output> extends Omit<
    SelectFieldProps<Value>,
    'value' | 'error' | 'onChange'
> {
    control: Control<Values, unknown, Output>;
    name: FieldPath<Values>;
    /** Called after the form value changed, to update dependent fields. */
    onChange?: (value: Value) => void;
}

export function ControlledSelectField<Values extends FieldValues, Value extends string, Output = Values>({
    control,
    name,
    onChange,
    ...props
}: ControlledSelectFieldProps<Values, Value, Output>) {
    const {field, fieldState} = useController({control, name});

    return (
        <SelectField<Value>
            {...props}
            value={field.value}
            error={fieldState.error?.message}
            onChange={value => {
                field.onChange(value);
                onChange?.(value);
            }}
        />
    );
}
