import {randomBytes, randomInt} from 'node:crypto';
import * as logger from 'firebase-functions/logger';
import {MINUTE_MS} from '../../../src/domain/durations';
import {LIMITS} from '../../../src/entities/limits';
import {createInvalidInputError, OperationError} from '../../../src/entities/OperationError';
import type {OperationHandler, OperationRequest} from '../core/defineOperation';
import {describeError} from '../core/describeError';
import {runTransaction} from '../core/runTransaction';
import {parseSignInPhone, type SignInPhone} from './parseSignInPhone';
import {consumeSendLimits, refundNumberLimit} from './sendLimits';
import {getSignInCodeReference, hashCode, type SignInCode} from './signInCodes';

function generateCode(): string {
    return String(randomInt(10 ** LIMITS.signInCodeLength)).padStart(LIMITS.signInCodeLength, '0');
}

/** ASCII only: another character would switch the SMS to UCS-2 and split it into two billed segments. */
function buildSmsText(code: string): string {
    return `${code} is your Gleanway code. It works for ${LIMITS.signInCodeValidMinutes} minutes. Never share it.`;
}

/** Returns null for a retry of the request that stored the current code. */
function storeCode({dependencies, requestId, ipAddress}: OperationRequest, phone: SignInPhone, code: string) {
    return runTransaction(dependencies, async context => {
        const {documents, now} = context;
        const reference = getSignInCodeReference(dependencies.firestore, phone.e164);
        const replacedCode = await documents.get(reference);
        if (replacedCode?.sendRequestId === requestId && replacedCode.expiresAt > now) {
            return null;
        }

        await consumeSendLimits(context, phone, ipAddress);
        const salt = randomBytes(16).toString('hex');
        documents.set(reference, {
            salt,
            codeHash: hashCode(code, salt),
            wrongCodeHashes: [],
            sendRequestId: requestId,
            verifyRequestId: null,
            expiresAt: now + LIMITS.signInCodeValidMinutes * MINUTE_MS,
        });
        return {replacedCode};
    });
}

/** Undoes `storeCode`, so that a gateway outage neither invalidates a delivered code nor locks the number out. */
function discardCode({dependencies, requestId}: OperationRequest, phone: SignInPhone, replacedCode?: SignInCode) {
    return runTransaction(dependencies, async context => {
        const {documents} = context;
        const reference = getSignInCodeReference(dependencies.firestore, phone.e164);
        const storedCode = await documents.get(reference);
        if (storedCode?.sendRequestId !== requestId) {
            return;
        }
        if (replacedCode) {
            documents.set(reference, replacedCode);
        } else {
            documents.delete(reference);
        }
        // The number's limit also bounds guesses, so a code that was guessed at stays counted.
        if (storedCode.wrongCodeHashes.length === 0) {
            await refundNumberLimit(context, phone);
        }
    });
}

/** Does not look the account up, so neither the reply nor its timing reveals whether one exists. */
export const sendSignInCode: OperationHandler<'sendSignInCode'> = async (request, input) => {
    const {smsSender, getSignInPolicy} = request.dependencies;
    const phone = parseSignInPhone(input.phone);
    if (!getSignInPolicy().allowedCountryCodes.includes(phone.countryCode)) {
        throw createInvalidInputError({phone: 'Gleanway can’t text numbers in this country yet.'});
    }

    const code = generateCode();
    const stored = await storeCode(request, phone, code);
    if (!stored) {
        return null;
    }

    try {
        await smsSender.send(phone.e164, buildSmsText(code));
        return null;
    } catch (error) {
        logger.error(`SMS failed: countryCode=${phone.countryCode} error=${describeError(error)}`);
        await discardCode(request, phone, stored.replacedCode);
        throw new OperationError(`SMS failed: countryCode=${phone.countryCode}`, {
            code: 'unavailable',
            userMessage: 'We couldn’t text you a code. Check that this number can get texts, or try again soon.',
        });
    }
};
