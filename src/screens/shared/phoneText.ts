import {z} from 'zod';
import {describePhoneNumberError, formatPhoneNumber, parsePhoneNumber} from '../../domain/parsePhoneNumber';
import type {PhoneNumber} from '../../entities/PhoneNumber';
import {getDeviceCountryCode} from '../../utils/deviceLocale';

/** Parses the text of a `PhoneField` in the device's country. */
export const phoneTextSchema = z.string().transform((text, context): PhoneNumber => {
    const countryCode = getDeviceCountryCode();
    const phone = parsePhoneNumber(text, countryCode);
    if (!phone) {
        context.addIssue(describePhoneNumberError(text, countryCode) ?? 'Enter a phone number.');
        return z.NEVER;
    }
    return phone;
});

/** Formats `phone` for display or as a field's initial text. `phoneTextSchema` parses the result to the same number. */
export function formatPhoneText(phone: PhoneNumber): string {
    return formatPhoneNumber(phone, getDeviceCountryCode());
}
