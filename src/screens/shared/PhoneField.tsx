import type {ComponentProps} from 'react';
import type {FieldValues} from 'react-hook-form';
import {ControlledTextField} from '../../components/ControlledTextField';

/** Validate it with `phoneTextSchema`. The phone keypad's comma and # keys both introduce an extension. */
export function PhoneField<Values extends FieldValues, Output = Values>(
    props: ComponentProps<typeof ControlledTextField<Values, Output>>,
) {
    return <ControlledTextField keyboardType="phone-pad" autoComplete="tel" icon="phone-outline" {...props} />;
}
