import {useRef, useState} from 'react';
import {createInvalidInputError, type OperationError} from '../../entities/OperationError';
import {signInCodeSchema} from '../../entities/operations/accountOperations';
import type {OperationResult} from '../../entities/operations/operations';
import {useOperation} from '../../hooks/useOperation';

export type Verification = OperationResult<'verifySignInCode'>;

/** `onVerified` rejects only with an `OperationError`. After it resolves, the state stays pending until unmount. */
export function useCodeVerification(phone: string, onVerified: (verification: Verification) => Promise<void>) {
    const {run} = useOperation('verifySignInCode');
    const [state, setState] = useState<{isPending: boolean; error?: OperationError}>({isPending: false});
    // A code is single use, so a retry after `onVerified` failed must reuse the token.
    const lastVerified = useRef<{code: string; verification: Verification}>(null);

    async function verifyCode(codeText: string) {
        const {data: code, error: parseError} = signInCodeSchema.safeParse(codeText);
        if (parseError) {
            setState({isPending: false, error: createInvalidInputError({code: parseError.issues[0]?.message ?? ''})});
            return;
        }
        setState({isPending: true});
        if (lastVerified.current?.code !== code) {
            const outcome = await run({phone, code});
            if (outcome.status === 'failed') {
                setState({isPending: false, error: outcome.error});
            }
            if (outcome.status !== 'succeeded') {
                return;
            }
            lastVerified.current = {code, verification: outcome.result};
        }
        await onVerified(lastVerified.current.verification).catch((error: OperationError) =>
            setState({isPending: false, error}),
        );
    }

    return {...state, verifyCode, clearError: () => setState(({isPending}) => ({isPending}))};
}
