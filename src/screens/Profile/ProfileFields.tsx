import {useFormContext} from 'react-hook-form';
import {ControlledTextField} from '../../components/ControlledTextField';
import type {DonorType} from '../../entities/User';
import {ControlledAddressField} from '../Address/ControlledAddressField';
import {PhoneField} from '../shared/PhoneField';
import type {ProfileFormValues} from './profileForm';

const DONOR_PHONE_HINT = 'Shared only with your matched nonprofit and driver.';

const TEXTS = {
    home: {
        nameLabel: 'Your name',
        phoneHint: DONOR_PHONE_HINT,
        addressLabel: 'Pickup address',
        addressHint: 'Until a nonprofit claims your food, it sees only your town and a rough position.',
    },
    business: {
        nameLabel: 'Business name',
        phoneHint: DONOR_PHONE_HINT,
        addressLabel: 'Pickup address',
        addressHint: 'Nonprofits nearby see it with each donation.',
    },
    teamMember: {
        nameLabel: 'Your name',
        phoneHint: 'Only your organization’s staff see it.',
        addressLabel: 'Your address',
        addressHint: 'Your team doesn’t see it.',
    },
};

/** The fields of `profileFormSchema`, for an enclosing `FormProvider`. `donorType` is null for staff and drivers. */
export function ProfileFields({donorType}: {donorType: DonorType | null}) {
    const {control} = useFormContext<ProfileFormValues>();
    const texts = TEXTS[donorType ?? 'teamMember'];

    return (
        <>
            <ControlledTextField
                control={control}
                name="displayName"
                label={texts.nameLabel}
                autoCapitalize="words"
                autoComplete={donorType === 'business' ? 'organization' : 'name'}
            />
            <PhoneField control={control} name="phone" label="Contact phone" hint={texts.phoneHint} />
            <ControlledAddressField
                control={control}
                name="address"
                label={texts.addressLabel}
                hint={texts.addressHint}
            />
        </>
    );
}
