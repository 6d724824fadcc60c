import {parseDecimal} from './parseDecimal';

/** Parses a non-negative number. The donation schema checks the range, so that its message can name the limit. */
export function parseQuantity(text: string, locale: string): number | null {
    const quantity = parseDecimal(text, locale);
    return quantity !== null && quantity >= 0 ? quantity : null;
}
