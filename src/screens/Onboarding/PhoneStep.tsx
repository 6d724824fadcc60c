import {zodResolver} from '@hookform/resolvers/zod';
import {useForm} from 'react-hook-form';
import {z} from 'zod';
import {FormScreen} from '../../components/FormScreen';
import {ScreenHeader} from '../../components/ScreenHeader';
import {LIMITS} from '../../entities/limits';
import {useOperation} from '../../hooks/useOperation';
import {applyFieldErrors} from '../shared/applyFieldErrors';
import {ConnectionBanner} from '../shared/ConnectionBanner';
import {PhoneField} from '../shared/PhoneField';
import {formatPhoneText, phoneTextSchema} from '../shared/phoneText';
import {isConnectionError} from './isConnectionError';

const phoneFormSchema = z.object({
    phone: phoneTextSchema.refine(phone => !phone.extension, 'A text can’t reach an extension. Use a mobile number.'),
});

interface PhoneStepProps {
    /** In E.164 format, like the argument of `onCodeSent`. */
    initialPhone?: string;
    onCodeSent: (phone: string) => void;
}

export function PhoneStep({initialPhone, onCodeSent}: PhoneStepProps) {
    const sendCode = useOperation('sendSignInCode');
    const form = useForm({
        resolver: zodResolver(phoneFormSchema),
        defaultValues: {phone: initialPhone ? formatPhoneText({e164: initialPhone}) : ''},
    });

    const submit = form.handleSubmit(async ({phone}) => {
        const outcome = await sendCode.run({phone: phone.e164});
        if (outcome.status === 'succeeded') {
            onCodeSent(phone.e164);
        } else if (outcome.status === 'failed') {
            applyFieldErrors(form, outcome.error);
        }
    });

    return (
        <FormScreen
            banner={<ConnectionBanner />}
            submitLabel={isConnectionError(sendCode.error) ? 'Retry' : 'Send code'}
            onSubmit={submit}
            isSubmitting={sendCode.isPending}
            submitError={sendCode.error?.details.fieldErrors?.phone ? null : sendCode.error?.details.userMessage}>
            <ScreenHeader
                title="What’s your number?"
                subtitle={`We’ll text you a ${LIMITS.signInCodeLength}-digit code. There’s no password to remember.`}
            />
            <PhoneField
                control={form.control}
                name="phone"
                label="Phone number"
                hint="A mobile number. Start with + if it’s from another country."
                autoFocus
                onSubmitEditing={() => void submit()}
            />
        </FormScreen>
    );
}
