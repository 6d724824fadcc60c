import {useController, type Control, type FieldPath, type FieldValues} from 'react-hook-form';
import {AddressField, type AddressFieldProps} from './AddressField';

interface ControlledAddressFieldProps<Values extends FieldValues, Output> extends Pick<
    AddressFieldProps,
    'label' | 'isLabelHidden' | 'hint'
> {
    control: Control<Values, unknown, Output>;
    name: FieldPath<Values>;
    /** Called after the form has the new value. */
    onChange?: AddressFieldProps['onChange'];
}

export function ControlledAddressField<Values extends FieldValues, Output = Values>({
    control,
    name,
    onChange,
    ...props
}: ControlledAddressFieldProps<Values, Output>) {
    const {field, fieldState} = useController({control, name});

    return (
        <AddressField
            {...props}
            value={field.value}
            onChange={address => {
                field.onChange(address);
                onChange?.(address);
            }}
            error={fieldState.error?.message}
        />
    );
}
