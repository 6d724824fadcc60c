import type {PDFDocument, PDFFont} from 'pdf-lib';

export const MISSING_CHARACTER_MARK = '□';

const INVISIBLE_CHARACTERS = /[\p{Cf}\p{Variation_Selector}]/gu;

// The font lacks these letters (the Hawaiian ʻokina and the modifier apostrophe) but has marks of the same shape.
const EQUIVALENT_CHARACTERS: Record<string, string> = {'\u02BB': '‘', '\u02BC': '’'};

// pdf-lib records widths and text only for glyphs that have a code point, which substituted glyphs lack.
const FONT_FEATURES = {liga: false, calt: false};

/** An embedded font with the text handling that pdf-lib lacks: it draws a missing character as a blank. */
export class PdfTypeface {
    readonly font: PDFFont;
    /** True once `wrapText` has replaced a character with `MISSING_CHARACTER_MARK`. */
    hasMissingCharacters = false;
    private readonly codePoints: Set<number | undefined>;
    private readonly widthsByCharacter = new Map<string, number>();

    private constructor(font: PDFFont) {
        this.font = font;
        this.codePoints = new Set(font.getCharacterSet());
    }

    static async embed(pdf: PDFDocument, fontBytes: Uint8Array): Promise<PdfTypeface> {
        return new PdfTypeface(await pdf.embedFont(fontBytes, {features: FONT_FEATURES}));
    }

    measureText(text: string, size: number): number {
        return [...text].reduce((width, character) => width + this.measureCharacter(character), 0) * size;
    }

    /** Returns printable lines of at most `maxWidth`. A word that is wider than a line is split. */
    wrapText(text: string, size: number, maxWidth: number): string[] {
        const lines: string[] = [];
        let line = '';
        for (const character of this.toPrintableText(text)) {
            if (character !== ' ' && this.measureText(line + character, size) > maxWidth) {
                const breakIndex = line.includes(' ') ? line.lastIndexOf(' ') + 1 : line.length;
                lines.push(line.slice(0, breakIndex).trimEnd());
                line = line.slice(breakIndex);
            }
            line += character;
        }
        return [...lines, line];
    }

    // Shaping a string is slow on Hermes. pdf-lib applies no kerning, so the widths of characters add up.
    private measureCharacter(character: string): number {
        const width = this.widthsByCharacter.get(character) ?? this.font.widthOfTextAtSize(character, 1);
        this.widthsByCharacter.set(character, width);
        return width;
    }

    private toPrintableText(text: string): string {
        const visibleText = text.replace(INVISIBLE_CHARACTERS, '').replace(/\s+/g, ' ').trim();
        return [...visibleText].map(character => this.toPrintableCharacter(character)).join('');
    }

    private toPrintableCharacter(character: string): string {
        if (this.canPrint(character)) {
            return character;
        }
        const equivalent = EQUIVALENT_CHARACTERS[character] ?? character.normalize('NFKD');
        if (this.canPrint(equivalent)) {
            return equivalent;
        }
        this.hasMissingCharacters = true;
        return MISSING_CHARACTER_MARK;
    }

    private canPrint(text: string): boolean {
        return [...text].every(character => this.codePoints.has(character.codePointAt(0)));
    }
}
