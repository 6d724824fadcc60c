import {zodResolver} from '@hookform/resolvers/zod';
import {useState} from 'react';
import {FormProvider, useForm} from 'react-hook-form';
import {FormScreen} from '../../components/FormScreen';
import type {DonorType} from '../../entities/User';
import {DonorTypeField} from '../Profile/DonorTypeField';
import {ProfileFields} from '../Profile/ProfileFields';
import {profileFormSchema} from '../Profile/profileForm';
import {ConnectionBanner} from '../shared/ConnectionBanner';
import {useOperationForm} from '../shared/useOperationForm';
import {useRoleSetupDefaults} from './useRoleSetupDefaults';

export function DonorSetupScreen() {
    const {profileValues, unitSystem} = useRoleSetupDefaults();
    const [donorType, setDonorType] = useState<DonorType>('home');
    const form = useForm({resolver: zodResolver(profileFormSchema), defaultValues: profileValues});
    const submission = useOperationForm(form, {
        operation: 'registerDonor',
        buildInput: profile => ({profile, unitSystem, donorType}),
        errorPrefix: 'profile',
    });

    return (
        <FormScreen banner={<ConnectionBanner />} submitLabel="Start donating" {...submission}>
            <DonorTypeField value={donorType} onChange={setDonorType} />
            <FormProvider {...form}>
                <ProfileFields donorType={donorType} />
            </FormProvider>
        </FormScreen>
    );
}
