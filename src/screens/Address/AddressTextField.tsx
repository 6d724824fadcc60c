import {ControlledTextField} from '../../components/ControlledTextField';
import type {TextFieldProps} from '../../components/TextField';
import type {AddressForm} from './addressForm';

interface AddressTextFieldProps extends Pick<
    TextFieldProps,
    'hint' | 'autoFocus' | 'returnKeyType' | 'onSubmitEditing' | 'onChangeText'
> {
    form: AddressForm;
}

export function AddressTextField({form, ...props}: AddressTextFieldProps) {
    return (
        <ControlledTextField
            control={form.control}
            name="text"
            label="Address"
            placeholder="Street, town and postal code"
            autoComplete="street-address"
            autoCapitalize="words"
            autoCorrect={false}
            {...props}
        />
    );
}
