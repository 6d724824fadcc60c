import {zodResolver} from '@hookform/resolvers/zod';
import {FormProvider, useForm} from 'react-hook-form';
import {ControlledTextField} from '../../components/ControlledTextField';
import {FormScreen} from '../../components/FormScreen';
import {SectionHeader} from '../../components/SectionHeader';
import {extractInviteCode} from '../../domain/inviteText';
import {LIMITS} from '../../entities/limits';
import {inviteCodeSchema} from '../../entities/operations/accountOperations';
import {ProfileFields} from '../Profile/ProfileFields';
import {profileFormSchema} from '../Profile/profileForm';
import {ConnectionBanner} from '../shared/ConnectionBanner';
import {useOperationForm} from '../shared/useOperationForm';
import {codeStyles} from './codeStyles';
import {useRoleSetupDefaults} from './useRoleSetupDefaults';

const joinFormSchema = profileFormSchema.extend({inviteCode: inviteCodeSchema});

export function JoinSetupScreen() {
    const {profileValues, unitSystem} = useRoleSetupDefaults();
    const form = useForm({resolver: zodResolver(joinFormSchema), defaultValues: {...profileValues, inviteCode: ''}});
    const submission = useOperationForm(form, {
        operation: 'joinOrganization',
        buildInput: ({inviteCode, ...profile}) => ({profile, unitSystem, inviteCode}),
        errorPrefix: 'profile',
    });

    function replacePastedMessage(text: string) {
        const inviteCode = extractInviteCode(text);
        if (inviteCode) {
            form.setValue('inviteCode', inviteCode, {shouldValidate: true});
        }
    }

    return (
        <FormScreen banner={<ConnectionBanner />} submitLabel="Join team" {...submission}>
            <ControlledTextField
                control={form.control}
                name="inviteCode"
                label="Invite code"
                hint={`${LIMITS.inviteCodeLength} letters and digits, from your organization’s admin.`}
                autoCapitalize="characters"
                autoComplete="off"
                autoCorrect={false}
                onChangeText={replacePastedMessage}
                inputStyle={codeStyles.input}
            />
            <SectionHeader title="About you" />
            <FormProvider {...form}>
                <ProfileFields donorType={null} />
            </FormProvider>
        </FormScreen>
    );
}
