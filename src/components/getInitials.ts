const LETTER_WITH_MARKS = /[\p{L}\p{N}]\p{M}*/u;

/** Returns the first letter of the first and the last word, or an empty string if `name` has no letter or digit. */
export function getInitials(name: string): string {
    const letters = name.split(/\s+/).flatMap(word => LETTER_WITH_MARKS.exec(word)?.[0] ?? []);

    return letters
        .filter((_letter, index) => index === 0 || index === letters.length - 1)
        .join('')
        .toUpperCase();
}
