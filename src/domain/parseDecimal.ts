import {normalizeNumericText} from './normalizeNumericText';

const MAX_TEXT_LENGTH = 24;
const AMBIGUOUS_NUMBER = /^[1-9]\d{0,2}([.,])\d{3}$/;
const UNGROUPED_NUMBER = /^(\d*)(?:[.,](\d*))?$/;
// Groups of three digits, or the Indian groups of two before a last group of three.
const GROUPED_NUMBER = /^([1-9]\d{0,2}(?=([., ']))(?:(?:\2\d{3})*|(?:,\d{2})+)\2\d{3})(?:(?!\2)[.,](\d*))?$/;

function normalizeSeparators(text: string): string {
    return normalizeNumericText(text).replace(/[\u066c\u2019]/g, "'");
}

function parseAmbiguousNumber(text: string, separator: string, locale: string): number | null {
    // Hermes on iOS lacks formatToParts, so the separators are read from a formatted sample.
    const sample = normalizeSeparators(new Intl.NumberFormat(locale.replace(/_/g, '-')).format(12345.6));
    if (sample.endsWith(`${separator}6`)) {
        return Number(text.replace(separator, '.'));
    }
    return sample.includes(separator) ? Number(text.replace(separator, '')) : null;
}

function parseUnsignedNumber(text: string, locale: string): number | null {
    const ambiguousSeparator = AMBIGUOUS_NUMBER.exec(text)?.[1];
    if (ambiguousSeparator) {
        return parseAmbiguousNumber(text, ambiguousSeparator, locale);
    }
    // U+066B is the Arabic decimal separator, which is never a group separator.
    const asciiText = text.replace('\u066b', '.');
    const ungroupedMatch = UNGROUPED_NUMBER.exec(asciiText);
    if (ungroupedMatch) {
        return /\d/.test(asciiText) ? Number(`${ungroupedMatch[1]}.${ungroupedMatch[2] ?? ''}`) : null;
    }
    const [, integerPart, , fractionPart = ''] = GROUPED_NUMBER.exec(asciiText) ?? [];
    return integerPart ? Number(`${integerPart.replace(/\D/g, '')}.${fractionPart}`) : null;
}

/**
 * Parses a signed decimal number with either decimal separator. `locale` decides only the ambiguous form ("1,200"),
 * which gives null if the locale does not use that separator. Units, ranges, fractions and exponents give null.
 */
export function parseDecimal(text: string, locale: string): number | null {
    const normalizedText = normalizeSeparators(text);
    if (normalizedText.length > MAX_TEXT_LENGTH) {
        return null;
    }
    const magnitude = parseUnsignedNumber(normalizedText.replace(/^[+-] ?/, ''), locale);
    return magnitude && normalizedText.startsWith('-') ? -magnitude : magnitude;
}
