import {useState} from 'react';
import {useConfirm} from '../../components/useConfirm';
import {useToast} from '../../components/useToast';
import type {OperationError} from '../../entities/OperationError';
import {useServices} from '../../hooks/useServices';
import {useSession} from '../../hooks/useSession';
import {createRandomId} from '../../utils/createRandomId';
import {logFailure} from '../../utils/logFailure';
import type {Verification} from '../Onboarding/useCodeVerification';

interface DeletionState {
    isPending: boolean;
    error?: OperationError;
    /** Set once a code was sent to this number, because Firebase requires a recent sign-in. */
    codePhone?: string;
}

/** The server removes the data in an Auth trigger, so deleting the Auth user is the last step. */
export function useAccountDeletion() {
    const {account, callOperation, stopQueue} = useServices();
    const {userId} = useSession();
    const confirm = useConfirm();
    const showToast = useToast();
    const [state, setState] = useState<DeletionState>({isPending: false});

    async function checkPreconditions() {
        await stopQueue.sendAll();
        return callOperation('checkAccountDeletion', {}, {requestId: createRandomId()});
    }

    async function deleteAccount() {
        await account.deleteAccount();
        if (userId) {
            await logFailure('eraseStopQueue', stopQueue.eraseAccount(userId));
        }
        showToast('Your account was deleted');
    }

    async function sendCodeIfRequired(error: OperationError) {
        const phone = account.getSignInPhone();
        if (error.details.code !== 'unauthenticated' || !phone) {
            throw error;
        }
        await callOperation('sendSignInCode', {phone}, {requestId: createRandomId()});
        setState({isPending: false, codePhone: phone});
    }

    async function confirmAndDelete() {
        const {closesOrganization} = await checkPreconditions();
        const isConfirmed = await confirm({
            title: closesOrganization ? 'Delete your account and close the organization?' : 'Delete your account?',
            message: closesOrganization
                ? 'You’re its only staff member. Its claims are released and its drivers lose access. This can’t be undone.'
                : 'This can’t be undone.',
            confirmLabel: 'Delete',
            cancelLabel: 'Keep account',
            isDestructive: true,
        });
        if (isConfirmed) {
            await deleteAccount().catch(sendCodeIfRequired);
        } else {
            setState({isPending: false});
        }
    }

    return {
        ...state,

        async startDeletion() {
            setState({isPending: true});
            await confirmAndDelete().catch((error: OperationError) => setState({isPending: false, error}));
        },

        async finishDeletion({customToken}: Verification) {
            await account.signIn(customToken);
            // The team can have changed while the user waited for the code.
            await checkPreconditions();
            await deleteAccount();
        },
    };
}
