import {useEffect, useState} from 'react';
import {useNavigation} from '../../navigation/useNavigation';
import {useDiscardGuard} from '../shared/useDiscardGuard';
import {useAddressForm, type Pin} from './addressForm';
import {PinStep} from './PinStep';
import type {AddressScreenProps} from './screens';
import {SearchStep} from './SearchStep';

export function PickerScreen({title, address, onSelect}: AddressScreenProps['Address/Picker']) {
    const {close, setTitle} = useNavigation();
    const form = useAddressForm(address);
    const [isSearching, setIsSearching] = useState(!address);
    const [pin, setPin] = useState<Pin | null>(
        address ? {lat: address.lat, lng: address.lng, isExact: address.isExact, source: 'saved'} : null,
    );

    useEffect(() => setTitle(title), [title, setTitle]);
    useDiscardGuard(form.formState.isDirty || (pin !== null && pin.source !== 'saved'));

    return isSearching ? (
        <SearchStep
            form={form}
            currentPin={pin}
            onLocated={locatedPin => {
                setPin(locatedPin);
                setIsSearching(false);
            }}
        />
    ) : (
        <PinStep
            form={form}
            pin={pin}
            onPinChange={setPin}
            onSearchAgain={() => setIsSearching(true)}
            onResolved={resolvedAddress => {
                close();
                onSelect(resolvedAddress);
            }}
        />
    );
}
