// Six or more digits, with the separators of a phone number between them.
const DIGIT_SEQUENCE = /\+?\d(?:[ ().-]{0,2}\d){5,}/g;

/** Formats an error for the log. A library's message may quote its input, so phone numbers and codes are masked. */
export function describeError(error: unknown): string {
    const description = error instanceof Error ? (error.stack ?? error.message) : String(error);
    return description.replace(DIGIT_SEQUENCE, '[digits]');
}
