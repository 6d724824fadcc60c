import {normalizeNumericText} from '../../../src/domain/normalizeNumericText';

export interface Token {
    text: string;
    /** Commas and line breaks separate segments. */
    segmentIndex: number;
}

const ABBREVIATIONS = new Map(
    Object.entries({
        saint: 'st',
        sainte: 'ste',
        sankt: 'st',
        mount: 'mt',
        fort: 'ft',
        heights: 'hts',
        township: 'twp',
        springs: 'spgs',
        beach: 'bch',
        north: 'n',
        south: 's',
        east: 'e',
        west: 'w',
    }),
);
// Unicode decomposition leaves these letters unchanged.
const LETTER_TRANSLITERATIONS = new Map(
    Object.entries({ß: 'ss', æ: 'ae', œ: 'oe', ø: 'o', ł: 'l', đ: 'd', ð: 'd', þ: 'th', ı: 'i'}),
);

const PARENTHESIZED_NOTE = /\((?!\d{5})[^()]*\)/g;
const UNIT_NUMBER =
    /(?:\b(?:apt|apartment|suite|ste|unit|room|rm|floor|bldg|building|(?:p\.? ?o\.? ?)?box)\b[.# ]*|# ?)(?:[a-z]?-?\d[\w-]*|[a-z]\b)/g;
// "FL" followed by more than two digits is Florida and a ZIP code.
const FLOOR_NUMBER = /\b\d+(?:st|nd|rd|th) (?:floor|fl)\b|\bfl\.? ?\d{1,2}\b/g;
const ZIP_PLUS_FOUR = /\b(\d{4,5})(?: ?[-+] ?| )?\d{4}\b/g;
const STATE_JOINED_TO_ZIP = /\b([a-z]{2})(\d{5})/g;
const ZIP_LABEL = /\b(?:zip|postal) ?(?:code)?\b/g;

function foldText(text: string): string {
    return normalizeNumericText(text)
        .normalize('NFKD')
        .toLowerCase()
        .replace(/[\p{M}'`‘’ʻʼ]/gu, '')
        .replace(/[ßæœøłđðþı]/g, letter => LETTER_TRANSLITERATIONS.get(letter) ?? letter);
}

function splitWords(foldedText: string): string[] {
    return (foldedText.match(/[\p{L}\p{N}]+/gu) ?? []).map(word => ABBREVIATIONS.get(word) ?? word);
}

/** Omits spaces, so that "McKees Rocks" and "Mc Kees Rocks" have the same key. */
export function buildNameKey(name: string): string {
    return splitWords(foldText(name)).join('');
}

export function joinTokens(tokens: Token[]): string {
    return tokens.map(token => token.text).join('');
}

/** Splits an address into normalized words, without the parts that say nothing about its town or ZIP code. */
export function tokenizeAddress(text: string): Token[] {
    return foldText(text.replace(/[\n\r\t;|]| - (?=\D)/g, ','))
        .replace(PARENTHESIZED_NOTE, ' ')
        .replace(UNIT_NUMBER, ',')
        .replace(FLOOR_NUMBER, ',')
        .replace(ZIP_LABEL, ' ')
        .replace(STATE_JOINED_TO_ZIP, '$1 $2')
        .replace(ZIP_PLUS_FOUR, '$1')
        .split(',')
        .filter(segment => !/^\D+ county *$/.test(segment))
        .flatMap((segment, segmentIndex) => splitWords(segment).map(word => ({text: word, segmentIndex})));
}
