import {parsePhoneNumberFromString} from 'libphonenumber-js';
import {createInvalidInputError} from '../../../src/entities/OperationError';

export interface SignInPhone {
    /** Canonical, so that two spellings of a number (with and without a trunk prefix) share one account and limit. */
    e164: string;
    countryCode: string;
}

export function parseSignInPhone(text: string): SignInPhone {
    const phoneNumber = parsePhoneNumberFromString(text);
    if (!phoneNumber?.isValid() || !phoneNumber.country) {
        throw createInvalidInputError({phone: 'This number doesn’t exist. Check the area code.'});
    }
    return {e164: phoneNumber.number, countryCode: phoneNumber.country};
}
