import {zodResolver} from '@hookform/resolvers/zod';
import {useRef} from 'react';
import {FormProvider, useForm} from 'react-hook-form';
import {FormScreen} from '../../components/FormScreen';
import {SectionHeader} from '../../components/SectionHeader';
import type {Address} from '../../entities/Address';
import {ProfileFields} from '../Profile/ProfileFields';
import {profileFormSchema} from '../Profile/profileForm';
import {ConnectionBanner} from '../shared/ConnectionBanner';
import {useOperationForm} from '../shared/useOperationForm';
import {OrganizationFields} from '../Team/OrganizationFields';
import {buildOrganizationFormValues, organizationFormSchema, toOrganizationInput} from '../Team/organizationForm';
import {useRoleSetupDefaults} from './useRoleSetupDefaults';

const setupFormSchema = organizationFormSchema.extend(profileFormSchema.shape);

export function OrganizationSetupScreen() {
    const {profileValues, unitSystem} = useRoleSetupDefaults();
    const form = useForm({
        resolver: zodResolver(setupFormSchema),
        defaultValues: {...buildOrganizationFormValues(), ...profileValues},
    });
    const prefilledText = useRef<string>(undefined);
    const submission = useOperationForm(form, {
        operation: 'registerOrganization',
        buildInput: ({displayName, phone, address, ...organizationValues}) => ({
            profile: {displayName, phone, address},
            unitSystem,
            organization: toOrganizationInput(organizationValues),
        }),
        errorPrefix: 'profile',
    });

    /** The admin's address follows the organization's until the admin enters another. */
    function prefillProfileAddress(address: Address) {
        if (form.getValues('address')?.text === prefilledText.current) {
            prefilledText.current = address.text;
            form.setValue('address', address, {shouldValidate: true});
        }
    }

    return (
        <FormScreen banner={<ConnectionBanner />} submitLabel="Create organization" {...submission}>
            <FormProvider {...form}>
                <OrganizationFields onAddressChange={prefillProfileAddress} />
                <SectionHeader title="About you" />
                <ProfileFields donorType={null} />
            </FormProvider>
        </FormScreen>
    );
}
