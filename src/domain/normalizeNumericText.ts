// Zero-width characters and bidirectional marks, which pasted text often carries.
const INVISIBLE_CHARACTERS = /[\u00ad\u061c\u200b-\u200f\u202a-\u202e\u2060-\u2069\ufeff]/g;
const FULL_WIDTH_ASCII = /[\uff01-\uff5e]/g;
const FULL_WIDTH_OFFSET = 0xfee0;
// Arabic-Indic, Persian, Devanagari, Bengali and Thai digits.
const NON_LATIN_DIGITS = /[\u0660-\u0669\u06f0-\u06f9\u0966-\u096f\u09e6-\u09ef\u0e50-\u0e59]/g;
const ZERO_CODE_POINTS_DESCENDING = [0x0e50, 0x09e6, 0x0966, 0x06f0, 0x0660];

function convertDigitToAscii(digit: string): string {
    const codePoint = digit.charCodeAt(0);
    const zeroCodePoint = ZERO_CODE_POINTS_DESCENDING.find(candidate => candidate <= codePoint) ?? codePoint;
    return String(codePoint - zeroCodePoint);
}

/** Converts digits, dashes and whitespace to ASCII. NFKC is unsuitable because it turns "2²" into "22". */
export function normalizeNumericText(text: string): string {
    return text
        .replace(INVISIBLE_CHARACTERS, '')
        .replace(FULL_WIDTH_ASCII, character => String.fromCharCode(character.charCodeAt(0) - FULL_WIDTH_OFFSET))
        .replace(NON_LATIN_DIGITS, convertDigitToAscii)
        .replace(/[\u2010-\u2015\u2212]/g, '-')
        .replace(/\s+/g, ' ')
        .trim();
}
