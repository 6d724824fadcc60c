import {validateDonationTimes} from '../../../src/domain/validateDonationTimes';
import type {DonationInput} from '../../../src/entities/Donation';
import type {EpochMs} from '../../../src/entities/fields';
import {createInvalidInputError} from '../../../src/entities/OperationError';
import type {TransactionContext} from '../core/runTransaction';
import {resolveAddress} from '../geocoding/resolveAddress';
import type {DonationContent} from './steps/DonationContent';

/** Checks the rules that depend on the clock, and resolves the address. */
export function resolveDonationInput(
    {dependencies, now}: TransactionContext,
    input: DonationInput,
    savedWindowStart?: EpochMs,
): DonationContent {
    const timeErrors = Object.entries(validateDonationTimes(input, now, savedWindowStart));
    if (timeErrors.length > 0) {
        throw createInvalidInputError(
            Object.fromEntries(timeErrors.map(([field, message]) => [`donation.${field}`, message])),
        );
    }
    return {...input, address: resolveAddress(dependencies, input.address)};
}
