import {Field} from '../../components/Field';
import {ListRow} from '../../components/ListRow';
import {RowGroup} from '../../components/RowGroup';
import type {Address} from '../../entities/Address';
import {useNavigation} from '../../navigation/useNavigation';

export interface AddressFieldProps {
    /** Also the title of the picker. */
    label: string;
    isLabelHidden?: boolean;
    value: Address | null | undefined;
    onChange: (address: Address) => void;
    hint?: string;
    error?: string;
}

export function AddressField({label, isLabelHidden, value, onChange, hint, error}: AddressFieldProps) {
    const {open} = useNavigation();
    const actionLabel = value ? 'Change' : 'Add';
    const actionName = `${actionLabel} ${label.toLowerCase()}`;

    return (
        <Field label={isLabelHidden ? undefined : label} hint={hint} error={error}>
            <RowGroup>
                <ListRow
                    icon={value ? 'map-marker' : 'map-marker-plus-outline'}
                    title={value?.text ?? 'No address yet'}
                    subtitle={value ? value.instructions || value.town : 'Type it or use your location'}
                    actionLabel={actionLabel}
                    accessibilityLabel={value ? `${actionName}, ${value.text}` : actionName}
                    onPress={() => open('Address/Picker', {title: label, address: value, onSelect: onChange})}
                />
            </RowGroup>
        </Field>
    );
}
