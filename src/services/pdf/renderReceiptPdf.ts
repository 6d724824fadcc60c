import fontkit from '@pdf-lib/fontkit';
import {PageSizes, PDFDocument} from 'pdf-lib';
import type {Receipt} from '../../domain/records/buildReceipt';
import {lightColors} from '../../styles/colors';
import {MISSING_CHARACTER_MARK, PdfTypeface} from './PdfTypeface';
import {PdfWriter, type PdfCell} from './PdfWriter';

const LETTER_COUNTRY_CODES = ['US', 'CA', 'MX', 'PR', 'PH', 'CL', 'CO'];
const COLUMN_GAP = 16;
const SIDE_COLUMN_WIDTH = 84;
const MISSING_CHARACTER_NOTE = `${MISSING_CHARACTER_MARK} marks a character that this document’s font can’t print. The app and its CSV export show the full text.`;

export interface ReceiptFonts {
    regular: Uint8Array;
    bold: Uint8Array;
}

type TextStyles = ReturnType<typeof createTextStyles>;
type Paragraphs = PdfCell['paragraphs'];

function createTextStyles(regular: PdfTypeface, bold: PdfTypeface) {
    const {primary, text, secondaryText} = lightColors;
    return {
        title: {typeface: bold, size: 24, color: primary},
        name: {typeface: bold, size: 12, color: text},
        label: {typeface: bold, size: 9, color: secondaryText},
        strong: {typeface: bold, size: 10, color: text},
        body: {typeface: regular, size: 10, color: text},
        secondary: {typeface: regular, size: 10, color: secondaryText},
        caption: {typeface: regular, size: 8.5, color: secondaryText},
    };
}

function writeParagraphs(writer: PdfWriter, paragraphs: Paragraphs, spaceAfter: number): void {
    writer.writeRow([{x: 0, width: writer.contentWidth, paragraphs}], spaceAfter);
}

function writeHeading(writer: PdfWriter, styles: TextStyles, {title, subtitle, parties}: Receipt): void {
    writeParagraphs(writer, [[title, styles.title]], 0);
    writeParagraphs(writer, [[subtitle, styles.secondary]], 14);
    writer.writeRule(lightColors.accent, 2, 20);

    const columnWidth = writer.contentWidth / parties.length;
    const cells = parties.map(({role, name, details}, index): PdfCell => ({
        x: index * columnWidth,
        width: columnWidth - COLUMN_GAP,
        paragraphs: [
            [role, styles.label],
            [name, styles.name],
            ...details.map((detail): Paragraphs[number] => [detail, styles.secondary]),
        ],
    }));
    writer.writeRow(cells, 28);
}

function writeTable(writer: PdfWriter, styles: TextStyles, {rows, total}: Receipt): void {
    const weightX = writer.contentWidth - SIDE_COLUMN_WIDTH;
    const dateColumn = {x: 0, width: SIDE_COLUMN_WIDTH};
    const foodColumn = {x: SIDE_COLUMN_WIDTH + COLUMN_GAP, width: weightX - SIDE_COLUMN_WIDTH - 2 * COLUMN_GAP};
    const weightColumn = {x: weightX, width: SIDE_COLUMN_WIDTH, isRightAligned: true};
    const totalColumn = {x: foodColumn.x, width: writer.contentWidth - foodColumn.x, isRightAligned: true};

    function writeHeader() {
        const cells: PdfCell[] = [
            {...dateColumn, paragraphs: [['Date', styles.label]]},
            {...foodColumn, paragraphs: [['Food', styles.label]]},
            {...weightColumn, paragraphs: [['Weight', styles.label]]},
        ];
        writer.writeRow(cells, 4);
        writer.writeRule(lightColors.outline, 0.75, 7);
    }

    writeHeader();
    writer.onPageAdded = writeHeader;
    for (const {date, title, detail, weight} of rows) {
        const foodParagraphs: Paragraphs = [
            [title, styles.strong],
            [detail, styles.caption],
        ];
        const cells: PdfCell[] = [
            {...dateColumn, paragraphs: [[date, styles.body]]},
            {...foodColumn, paragraphs: foodParagraphs},
            {...weightColumn, paragraphs: [[weight, styles.body]]},
        ];
        writer.writeRow(cells, 5);
        writer.writeRule(lightColors.divider, 0.75, 7);
    }
    writer.onPageAdded = null;

    const totalCells: PdfCell[] = [
        {...dateColumn, paragraphs: [['Total', styles.name]]},
        {...totalColumn, paragraphs: [[total, styles.name]]},
    ];
    writer.writeRow(totalCells, 24);
}

function writeFooters(writer: PdfWriter, styles: TextStyles, {footnote}: Receipt): void {
    const pageNumberX = writer.contentWidth - SIDE_COLUMN_WIDTH;
    writer.writeFooters((pageNumber, pageCount) => [
        {x: 0, width: pageNumberX, paragraphs: [[footnote, styles.caption]]},
        {
            x: pageNumberX,
            width: SIDE_COLUMN_WIDTH,
            isRightAligned: true,
            paragraphs: [[`Page ${pageNumber} of ${pageCount}`, styles.caption]],
        },
    ]);
}

/** `countryCode` selects the paper size. */
export async function renderReceiptPdf(receipt: Receipt, fonts: ReceiptFonts, countryCode: string) {
    const pdf = await PDFDocument.create();
    pdf.registerFontkit(fontkit);
    pdf.setTitle([receipt.title, ...receipt.parties.map(({name}) => name)].join(' · '));
    pdf.setCreator('Gleanway');
    const regular = await PdfTypeface.embed(pdf, fonts.regular);
    const bold = await PdfTypeface.embed(pdf, fonts.bold);
    const styles = createTextStyles(regular, bold);
    const writer = new PdfWriter(pdf, LETTER_COUNTRY_CODES.includes(countryCode) ? PageSizes.Letter : PageSizes.A4);

    writeHeading(writer, styles, receipt);
    writeTable(writer, styles, receipt);
    if (receipt.statement !== null) {
        writeParagraphs(writer, [[receipt.statement, styles.body]], 12);
    }
    const hasMissingCharacters = regular.hasMissingCharacters || bold.hasMissingCharacters;
    if (hasMissingCharacters) {
        writeParagraphs(writer, [[MISSING_CHARACTER_NOTE, styles.caption]], 0);
    }
    writeFooters(writer, styles, receipt);

    return {bytes: await pdf.save(), hasMissingCharacters};
}
