import {zodResolver} from '@hookform/resolvers/zod';
import {useForm} from 'react-hook-form';
import type {DevicePosition} from '../../adapters/LocationAdapter';
import {addressInputSchema, type Address, type Coordinates} from '../../entities/Address';

const MAX_EXACT_ACCURACY_METERS = 100;

const addressTextsSchema = addressInputSchema.pick({text: true, instructions: true});

export interface Pin extends Coordinates {
    isExact: boolean;
    source: 'saved' | 'geocoder' | 'device' | 'user';
}

export function toDevicePin({lat, lng, accuracyMeters}: DevicePosition): Pin {
    return {lat, lng, isExact: accuracyMeters <= MAX_EXACT_ACCURACY_METERS, source: 'device'};
}

export function useAddressForm(address: Address | null | undefined) {
    return useForm({
        resolver: zodResolver(addressTextsSchema),
        defaultValues: {text: address?.text ?? '', instructions: address?.instructions ?? ''},
    });
}

export type AddressForm = ReturnType<typeof useAddressForm>;
