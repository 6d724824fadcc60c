import {useEffect, useState} from 'react';
import {useServices} from '../../hooks/useServices';
import type {OperationResult} from '../../entities/operations/operations';
import {useCloseGuard} from '../../navigation/useCloseGuard';
import {useNavigation} from '../../navigation/useNavigation';
import {CodeStep} from './CodeStep';
import {NoAccountStep} from './NoAccountStep';
import {PhoneStep} from './PhoneStep';
import type {OnboardingScreenProps} from './screens';

type Step =
    | {name: 'phone'; phone?: string}
    | {name: 'code'; phone: string}
    | {name: 'noAccount'; phone: string; customToken: string};

export function SignInScreen({isNewAccount = false}: OnboardingScreenProps['Onboarding/SignIn']) {
    const {account} = useServices();
    const {setTitle} = useNavigation();
    const [step, setStep] = useState<Step>({name: 'phone'});
    const changeNumber = () => setStep({name: 'phone', phone: step.phone});

    useEffect(() => setTitle(isNewAccount ? 'Create account' : 'Sign in'), [isNewAccount, setTitle]);
    useCloseGuard(step.name !== 'phone', changeNumber);

    async function handleVerified(phone: string, {customToken, hasAccount}: OperationResult<'verifySignInCode'>) {
        if (hasAccount || isNewAccount) {
            await account.signIn(customToken);
        } else {
            setStep({name: 'noAccount', phone, customToken});
        }
    }

    switch (step.name) {
        case 'phone':
            return <PhoneStep initialPhone={step.phone} onCodeSent={phone => setStep({name: 'code', phone})} />;
        case 'code':
            return (
                <CodeStep
                    phone={step.phone}
                    title="Enter your code"
                    submitLabel="Continue"
                    onVerified={result => handleVerified(step.phone, result)}
                    onChangeNumber={changeNumber}
                />
            );
        case 'noAccount':
            return <NoAccountStep phone={step.phone} customToken={step.customToken} onChangeNumber={changeNumber} />;
    }
}
