import {HOUR_MS} from '../../../src/domain/durations';
import {LIMITS} from '../../../src/entities/limits';
import {consumeRateLimit, refundRateLimit, type RateLimit} from '../core/consumeRateLimit';
import type {TransactionContext} from '../core/runTransaction';
import {getCallerNetwork} from './getCallerNetwork';
import type {SignInPhone} from './parseSignInPhone';
import {hashIdentifier} from './signInCodes';

const NUMBER_LIMIT: RateLimit = {
    name: 'signInNumber',
    maxCount: LIMITS.signInSendsPerNumberPerHour,
    windowMs: HOUR_MS,
    userMessage: 'Too many codes were sent to this number. Use the latest one, or try again in an hour.',
};

export async function consumeSendLimits(
    context: TransactionContext,
    phone: SignInPhone,
    ipAddress: string,
): Promise<void> {
    const policy = context.dependencies.getSignInPolicy();
    const callerLimit: RateLimit = {
        name: 'signInCaller',
        maxCount: policy.sendsPerCallerPerHour,
        windowMs: HOUR_MS,
        userMessage: 'Too many codes were requested from this network. Try another connection, or wait an hour.',
    };
    const countryLimit: RateLimit = {
        name: 'signInCountry',
        maxCount: policy.sendsPerCountryPerHour,
        windowMs: HOUR_MS,
        userMessage: 'We can’t send codes right now. Please try again in an hour.',
    };

    const uses = [
        {limit: NUMBER_LIMIT, subjectId: hashIdentifier(phone.e164)},
        {limit: callerLimit, subjectId: hashIdentifier(getCallerNetwork(ipAddress))},
        // Last, because every sender in the country contends for this document.
        {limit: countryLimit, subjectId: phone.countryCode},
    ];
    // A policy without a limit needs no counter, and so takes no lock.
    for (const {limit, subjectId} of uses.filter(use => use.limit.maxCount !== Infinity)) {
        await consumeRateLimit(context, limit, subjectId);
    }
}

export function refundNumberLimit(context: TransactionContext, phone: SignInPhone): Promise<void> {
    return refundRateLimit(context, NUMBER_LIMIT, hashIdentifier(phone.e164));
}
