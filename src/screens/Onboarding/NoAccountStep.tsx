import {useState} from 'react';
import {Button} from '../../components/Button';
import {EmptyState} from '../../components/EmptyState';
import {FormScreen} from '../../components/FormScreen';
import {getUserMessage} from '../../entities/OperationError';
import {useServices} from '../../hooks/useServices';
import {ConnectionBanner} from '../shared/ConnectionBanner';
import {formatPhoneText} from '../shared/phoneText';

interface NoAccountStepProps {
    phone: string;
    customToken: string;
    onChangeNumber: () => void;
}

export function NoAccountStep({phone, customToken, onChangeNumber}: NoAccountStepProps) {
    const {account} = useServices();
    const [state, setState] = useState<{isPending: boolean; errorMessage?: string}>({isPending: false});

    async function createAccount() {
        setState({isPending: true});
        await account.signIn(customToken).catch((error: unknown) => {
            setState({isPending: false, errorMessage: getUserMessage(error)});
        });
    }

    return (
        <FormScreen
            banner={<ConnectionBanner />}
            submitLabel="Create account"
            onSubmit={createAccount}
            isSubmitting={state.isPending}
            submitError={state.errorMessage}
            secondaryAction={<Button label="Use another number" variant="text" onPress={onChangeNumber} />}>
            <EmptyState
                illustration="produce"
                title="No account for this number"
                message={`${formatPhoneText({e164: phone})} isn’t on Gleanway yet. Create an account now. You won’t need another code.`}
            />
        </FormScreen>
    );
}
