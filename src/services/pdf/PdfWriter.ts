import {rgb, type PDFDocument, type PDFPage} from 'pdf-lib';
import type {PdfTypeface} from './PdfTypeface';

const PAGE_MARGIN = 54;

const LINE_HEIGHT_FACTOR = 1.4;
const BOTTOM_MARGIN = 72;

export interface PdfTextStyle {
    typeface: PdfTypeface;
    size: number;
    /** As `#RRGGBB`. */
    color: string;
}

export interface PdfCell {
    /** From the left margin, in points. */
    x: number;
    width: number;
    isRightAligned?: boolean;
    paragraphs: [text: string, style: PdfTextStyle][];
}

function toPdfColor(hexColor: string) {
    const readChannel = (index: number) => parseInt(hexColor.slice(1 + 2 * index, 3 + 2 * index), 16) / 255;
    return rgb(readChannel(0), readChannel(1), readChannel(2));
}

/** Positions each line by the distance of its baseline from the top of the cell. */
function layOutCell({x, width, isRightAligned, paragraphs}: PdfCell) {
    let height = 0;
    const lines = paragraphs.flatMap(([paragraph, style]) =>
        style.typeface.wrapText(paragraph, style.size, width).map(text => {
            const baseline = height + style.size;
            height += style.size * LINE_HEIGHT_FACTOR;
            const indent = isRightAligned ? width - style.typeface.measureText(text, style.size) : 0;
            return {text, style, x: PAGE_MARGIN + x + indent, baseline};
        }),
    );
    return {lines, height};
}

function drawLines(page: PDFPage, top: number, lines: ReturnType<typeof layOutCell>['lines']): void {
    for (const {text, style, x, baseline} of lines) {
        const {typeface, size, color} = style;
        page.drawText(text, {x, y: top - baseline, font: typeface.font, size, color: toPdfColor(color)});
    }
}

/** Writes rows of wrapped text from the top down, and adds a page when the next row does not fit. */
export class PdfWriter {
    readonly contentWidth: number;
    /** Runs at the top of each added page, for a repeated table header. */
    onPageAdded: (() => void) | null = null;
    private readonly pdf: PDFDocument;
    private readonly pageSize: [number, number];
    private page: PDFPage;
    private y: number;

    constructor(pdf: PDFDocument, pageSize: [number, number]) {
        this.pdf = pdf;
        this.pageSize = pageSize;
        this.page = pdf.addPage(pageSize);
        this.y = this.page.getHeight() - PAGE_MARGIN;
        this.contentWidth = this.page.getWidth() - 2 * PAGE_MARGIN;
    }

    writeRow(cells: PdfCell[], spaceAfter: number): void {
        const layouts = cells.map(layOutCell);
        const height = Math.max(...layouts.map(layout => layout.height));
        if (this.y - height < BOTTOM_MARGIN) {
            this.page = this.pdf.addPage(this.pageSize);
            this.y = this.page.getHeight() - PAGE_MARGIN;
            this.onPageAdded?.();
        }
        layouts.forEach(({lines}) => drawLines(this.page, this.y, lines));
        this.y -= height + spaceAfter;
    }

    writeRule(color: string, thickness: number, spaceAfter: number): void {
        const {y} = this;
        const end = {x: PAGE_MARGIN + this.contentWidth, y};
        this.page.drawLine({start: {x: PAGE_MARGIN, y}, end, thickness, color: toPdfColor(color)});
        this.y -= spaceAfter;
    }

    /** Call it last, when the page count is final. */
    writeFooters(buildCells: (pageNumber: number, pageCount: number) => PdfCell[]): void {
        this.pdf.getPages().forEach((page, index, pages) => {
            buildCells(index + 1, pages.length).forEach(cell => drawLines(page, PAGE_MARGIN, layOutCell(cell).lines));
        });
    }
}
