import type {Auth} from 'firebase-admin/auth';
import {LIMITS} from '../../../src/entities/limits';
import {createInvalidInputError} from '../../../src/entities/OperationError';
import {findAuthUser} from '../accounts/findAuthUser';
import {getCollections} from '../core/collections';
import type {OperationHandler, OperationRequest} from '../core/defineOperation';
import {hasErrorCode} from '../core/hasErrorCode';
import {runTransaction} from '../core/runTransaction';
import {parseSignInPhone} from './parseSignInPhone';
import {getSignInCodeReference, hashCode} from './signInCodes';

const REFUSAL_MESSAGES = {
    // One message for both, since "used" would tell a stranger that the number has just signed in.
    expired: 'That code has expired or was already used. Ask for a new one.',
    locked: 'Too many wrong codes. Ask for a new one.',
    wrong: 'That code isn’t right. Check the latest text and try again.',
};

type AttemptOutcome = 'accepted' | keyof typeof REFUSAL_MESSAGES;

/** Returns a refusal instead of throwing it, because a rollback would undo the counted attempt. */
function recordAttempt({dependencies, requestId}: OperationRequest, phone: string, code: string) {
    return runTransaction<AttemptOutcome>(dependencies, async ({documents, now}) => {
        const reference = getSignInCodeReference(dependencies.firestore, phone);
        const stored = await documents.get(reference);
        if (!stored || stored.expiresAt <= now) {
            return 'expired';
        }
        if (stored.verifyRequestId !== null && stored.verifyRequestId !== requestId) {
            return 'expired';
        }
        if (stored.wrongCodeHashes.length >= LIMITS.signInAttemptsPerCode) {
            return 'locked';
        }

        const codeHash = hashCode(code, stored.salt);
        if (codeHash === stored.codeHash) {
            documents.set(reference, {...stored, verifyRequestId: requestId});
            return 'accepted';
        }
        const wrongCodeHashes = [...new Set([...stored.wrongCodeHashes, codeHash])];
        documents.set(reference, {...stored, wrongCodeHashes});
        return wrongCodeHashes.length < LIMITS.signInAttemptsPerCode ? 'wrong' : 'locked';
    });
}

/** Auth generates a random uid and keeps phone numbers unique, so a number that registers again gets a new uid. */
async function getOrCreateUserId(auth: Auth, phoneNumber: string): Promise<string> {
    try {
        return ((await findAuthUser(auth, {phoneNumber})) ?? (await auth.createUser({phoneNumber}))).uid;
    } catch (error) {
        // A concurrent retry of the same request created the user first.
        if (hasErrorCode(error, 'auth/phone-number-already-exists')) {
            return (await auth.getUserByPhoneNumber(phoneNumber)).uid;
        }
        throw error;
    }
}

export const verifySignInCode: OperationHandler<'verifySignInCode'> = async (request, input) => {
    const {auth, firestore} = request.dependencies;
    const {e164} = parseSignInPhone(input.phone);
    const outcome = await recordAttempt(request, e164, input.code);
    if (outcome !== 'accepted') {
        throw createInvalidInputError({code: REFUSAL_MESSAGES[outcome]});
    }

    const userId = await getOrCreateUserId(auth, e164);
    const [customToken, profile] = await Promise.all([
        auth.createCustomToken(userId),
        getCollections(firestore).users.doc(userId).get(),
    ]);
    return {customToken, hasAccount: profile.exists};
};
