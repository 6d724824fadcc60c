import {LIMITS} from '../entities/limits';
import {normalizeNumericText} from './normalizeNumericText';

function extractDigits(text: string): string {
    return normalizeNumericText(text).replace(/\D/g, '');
}

/** The digits of `fieldText`. A whole code that is pasted or autofilled after `previousCode` replaces it. */
export function extractSignInCode(fieldText: string, previousCode: string): string {
    const digits = extractDigits(fieldText);
    const appendedDigits = digits.startsWith(previousCode) ? digits.slice(previousCode.length) : '';
    const isWholeCodeAppended = appendedDigits.length >= LIMITS.signInCodeLength;
    return (isWholeCodeAppended ? appendedDigits : digits).slice(0, LIMITS.signInCodeLength);
}
