import {useController} from 'react-hook-form';
import type {FoodDraft} from '../../../domain/drafts/foodDraft';
import {AddressField} from '../../Address/AddressField';

export function PickupAddressField() {
    const {field, fieldState} = useController<FoodDraft, 'address'>({name: 'address'});

    return (
        <AddressField
            label="Pickup address"
            isLabelHidden
            value={field.value}
            onChange={field.onChange}
            error={fieldState.error?.message}
        />
    );
}
