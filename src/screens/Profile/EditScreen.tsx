import {zodResolver} from '@hookform/resolvers/zod';
import {FormProvider, useController, useForm} from 'react-hook-form';
import {z} from 'zod';
import {FormScreen} from '../../components/FormScreen';
import {Notice} from '../../components/Notice';
import {useToast} from '../../components/useToast';
import {DONOR_TYPES} from '../../entities/User';
import {useCurrentUser} from '../../hooks/useCurrentUser';
import {useServices} from '../../hooks/useServices';
import {useNavigation} from '../../navigation/useNavigation';
import {ConnectionBanner} from '../shared/ConnectionBanner';
import {formatPhoneText} from '../shared/phoneText';
import {useOperationForm} from '../shared/useOperationForm';
import {DonorTypeField} from './DonorTypeField';
import {ProfileFields} from './ProfileFields';
import {buildProfileFormValues, profileFormSchema} from './profileForm';

const editFormSchema = profileFormSchema.extend({donorType: z.enum(DONOR_TYPES).nullable()});

export function EditScreen() {
    const user = useCurrentUser();
    const signInPhone = useServices().account.getSignInPhone();
    const {close} = useNavigation();
    const showToast = useToast();
    const form = useForm({
        resolver: zodResolver(editFormSchema),
        defaultValues: {...buildProfileFormValues(user), donorType: user.donorType},
    });
    const {field: donorTypeField} = useController({control: form.control, name: 'donorType'});
    const submission = useOperationForm(form, {
        operation: 'updateProfile',
        buildInput: ({donorType, ...profile}) => ({profile, donorType}),
        errorPrefix: 'profile',
        onSuccess() {
            close();
            showToast('Profile saved');
        },
    });

    return (
        <FormScreen banner={<ConnectionBanner />} submitLabel="Save" {...submission}>
            {donorTypeField.value && <DonorTypeField value={donorTypeField.value} onChange={donorTypeField.onChange} />}
            <FormProvider {...form}>
                <ProfileFields donorType={donorTypeField.value} />
            </FormProvider>
            {signInPhone && (
                <Notice
                    tone="neutral"
                    message={`You sign in with ${formatPhoneText({e164: signInPhone})}. Changing your contact phone doesn’t change that.`}
                />
            )}
        </FormScreen>
    );
}
