import {useFormContext, useWatch} from 'react-hook-form';
import {ControlledTextField} from '../../components/ControlledTextField';
import {formatDistance} from '../../domain/formatQuantity';
import type {Address} from '../../entities/Address';
import {LIMITS} from '../../entities/limits';
import {ControlledAddressField} from '../Address/ControlledAddressField';
import {PhoneField} from '../shared/PhoneField';
import {radiusTextSchema, type OrganizationFormValues} from './organizationForm';

function formatRadiusHint(radiusText: string): string {
    const {data: radiusKm} = radiusTextSchema.safeParse(radiusText);
    return radiusKm === undefined
        ? `From ${LIMITS.minServiceRadiusKm} to ${LIMITS.maxServiceRadiusKm} km.`
        : `About ${formatDistance(radiusKm, 'imperial')}. You’ll see donations within this distance.`;
}

/** The fields of `organizationFormSchema`, for an enclosing `FormProvider`. */
export function OrganizationFields({onAddressChange}: {onAddressChange: (address: Address) => void}) {
    const {control} = useFormContext<OrganizationFormValues>();
    const radiusText = useWatch({control, name: 'serviceRadiusKm'});

    return (
        <>
            <ControlledTextField
                control={control}
                name="organizationName"
                label="Organization name"
                autoCapitalize="words"
                autoComplete="organization"
            />
            <PhoneField
                control={control}
                name="organizationPhone"
                label="Organization phone"
                hint="Donors and drivers call this number."
            />
            <ControlledAddressField
                control={control}
                name="organizationAddress"
                label="Organization address"
                hint="Drivers deliver here."
                onChange={onAddressChange}
            />
            <ControlledTextField
                control={control}
                name="serviceRadiusKm"
                label="Service radius"
                trailing="km"
                keyboardType="number-pad"
                hint={formatRadiusHint(radiusText)}
            />
        </>
    );
}
