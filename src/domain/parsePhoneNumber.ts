import {isSupportedCountry, parsePhoneNumberFromString, validatePhoneNumberLength} from 'libphonenumber-js';
import type {PhoneNumber} from '../entities/PhoneNumber';
import {normalizeNumericText} from './normalizeNumericText';

const MAX_TEXT_LENGTH = 100;
const LEADING_LABEL = /^(?:[^\d+(:]*:|(?:(?:tel(?:ephone)?|ph(?:one)?|cell|mobile|office|call)[.# ]*)+) */i;
const TRAILING_LABEL = / *\(?(?:cell|mobile|office|home|work|main)\)?$/i;
const EXTENSION_SUFFIX = /[ ,;(-]*(?:extension|extn?|ex|x|#|[,;])[ .:=#]*(\d{1,6})\)?$/i;

function splitPhoneText(text: string): {numberText: string; extension?: string} {
    const unlabelledText = normalizeNumericText(text.slice(0, MAX_TEXT_LENGTH))
        .replace(LEADING_LABEL, '')
        .replace(/[.,;]$/, '')
        .replace(TRAILING_LABEL, '');
    return {
        numberText: unlabelledText.replace(EXTENSION_SUFFIX, '').replace(/^\(\+/, '+('),
        extension: EXTENSION_SUFFIX.exec(unlabelledText)?.[1],
    };
}

function buildParseOptions(countryCode: string) {
    const regionCode = countryCode.toUpperCase();
    // With extract enabled, the library would silently select one of several numbers in the text.
    return {defaultCountry: isSupportedCountry(regionCode) ? regionCode : undefined, extract: false};
}

/** Parses one phone number. `countryCode` (ISO 3166-1 alpha-2) applies when the text has no international prefix. */
export function parsePhoneNumber(text: string, countryCode: string): PhoneNumber | null {
    if (text.length > MAX_TEXT_LENGTH) {
        return null;
    }
    const {numberText, extension: suffixExtension} = splitPhoneText(text);
    const phoneNumber = parsePhoneNumberFromString(numberText, buildParseOptions(countryCode));
    if (!phoneNumber?.isValid()) {
        return null;
    }
    // The library also recognizes extension labels in other languages.
    const extension = suffixExtension ?? phoneNumber.ext;
    return extension ? {e164: phoneNumber.number, extension} : {e164: phoneNumber.number};
}

/** Returns the user-facing reason why `parsePhoneNumber` rejects `text`, or null if it accepts it. */
export function describePhoneNumberError(text: string, countryCode: string): string | null {
    if (parsePhoneNumber(text, countryCode)) {
        return null;
    }
    const {numberText} = splitPhoneText(text);
    if (!/\d/.test(numberText)) {
        return 'Enter a phone number.';
    }
    if (text.length > MAX_TEXT_LENGTH || /\d{4}.*(?:[/,;&]|\bor\b)(?:\D*\d){7}/i.test(numberText)) {
        return 'Enter one phone number only.';
    }
    switch (validatePhoneNumberLength(numberText, buildParseOptions(countryCode))) {
        case 'TOO_SHORT':
            return 'This number is too short. Check for a missing digit or area code.';
        case 'TOO_LONG':
            return 'This number is too long. Put “ext.” before an extension.';
        case 'INVALID_LENGTH':
            return 'This number has too few or too many digits.';
        case 'INVALID_COUNTRY':
            return 'Start with + and a valid country code, such as +1.';
        case 'NOT_A_NUMBER':
            return 'Use digits only, with “ext.” before an extension.';
        default:
            return 'This number doesn’t exist. Check the area code, or start with + for another country.';
    }
}

/** Formats in national form for a reader in `countryCode`, and in international form otherwise. */
export function formatPhoneNumber({e164, extension}: PhoneNumber, countryCode?: string): string {
    const phoneNumber = parsePhoneNumberFromString(e164);
    const isDomestic = countryCode !== undefined && phoneNumber?.country === countryCode.toUpperCase();
    const numberText = phoneNumber?.format(isDomestic ? 'NATIONAL' : 'INTERNATIONAL') ?? e164;
    return extension ? `${numberText} ext. ${extension}` : numberText;
}
