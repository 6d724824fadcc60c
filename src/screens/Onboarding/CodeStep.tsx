import {useState} from 'react';
import {Button, type ButtonVariant} from '../../components/Button';
import {FormScreen} from '../../components/FormScreen';
import {Row} from '../../components/Row';
import {ScreenHeader} from '../../components/ScreenHeader';
import {TextField} from '../../components/TextField';
import {extractSignInCode} from '../../domain/extractSignInCode';
import {LIMITS} from '../../entities/limits';
import {ConnectionBanner} from '../shared/ConnectionBanner';
import {formatPhoneText} from '../shared/phoneText';
import {codeStyles} from './codeStyles';
import {isConnectionError} from './isConnectionError';
import {ResendButton} from './ResendButton';
import {useCodeVerification, type Verification} from './useCodeVerification';

interface CodeStepProps {
    /** The E.164 number to which a code has just been sent. */
    phone: string;
    title: string;
    submitLabel: string;
    submitVariant?: ButtonVariant;
    onVerified: (verification: Verification) => Promise<void>;
    onChangeNumber?: () => void;
}

export function CodeStep({phone, title, submitLabel, submitVariant, onVerified, onChangeNumber}: CodeStepProps) {
    const [code, setCode] = useState('');
    const {isPending, error, verifyCode, clearError} = useCodeVerification(phone, onVerified);
    const codeError = error?.details.fieldErrors?.code;

    function changeCode(text: string) {
        const digits = extractSignInCode(text, code);
        if (digits === code || isPending) {
            return;
        }
        setCode(digits);
        clearError();
        if (digits.length === LIMITS.signInCodeLength) {
            void verifyCode(digits);
        }
    }

    return (
        <FormScreen
            banner={<ConnectionBanner />}
            submitLabel={isConnectionError(error) ? 'Retry' : submitLabel}
            submitVariant={submitVariant}
            onSubmit={() => verifyCode(code)}
            isSubmitting={isPending}
            submitError={codeError ? null : error?.details.userMessage}>
            <ScreenHeader title={title} subtitle={`We texted it to ${formatPhoneText({e164: phone})}.`} />
            <TextField
                label="Code"
                value={code}
                onChangeText={changeCode}
                error={codeError}
                hint={`${LIMITS.signInCodeLength} digits, valid for ${LIMITS.signInCodeValidMinutes} minutes.`}
                keyboardType="number-pad"
                autoComplete="one-time-code"
                autoFocus
                inputStyle={codeStyles.input}
            />
            <Row shouldWrap gap="sm">
                <ResendButton phone={phone} onSent={() => changeCode('')} />
                {onChangeNumber && <Button label="Change number" variant="text" isCompact onPress={onChangeNumber} />}
            </Row>
        </FormScreen>
    );
}
