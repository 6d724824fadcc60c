import {readFileSync} from 'node:fs';
import path from 'node:path';
import {PDFDocument, PDFPage} from 'pdf-lib';
import {rootDirectory} from '../../scripts/paths';
import {buildReceipt, RECEIPT_STATEMENT} from '../../src/domain/records/buildReceipt';
import {renderReceiptPdf} from '../../src/services/pdf/renderReceiptPdf';
import {buildDelivery, buildReceiptIssuer} from '../../test/buildDelivery';

const readFont = weight => readFileSync(path.join(rootDirectory, `assets/fonts/PlusJakartaSans-${weight}.ttf`));
const fonts = {regular: readFont('Medium'), bold: readFont('Bold')};

async function renderPdf({deliveries = [{}], issuer = {}, year = null}) {
    const drawText = jest.spyOn(PDFPage.prototype, 'drawText');
    const options = {year, issuedDate: '2027-03-11', unitSystem: 'metric'};
    const receipt = buildReceipt(deliveries.map(buildDelivery), buildReceiptIssuer(issuer), options);
    const result = await renderReceiptPdf(receipt, fonts, 'US');
    const {calls} = drawText.mock;
    return {...result, calls, lines: calls.map(([text]) => text)};
}

afterEach(() => jest.restoreAllMocks());

test('a receipt states the parties, the date, the food and the statement', async () => {
    const {lines} = await renderPdf({issuer: {taxId: '12-3456789'}});

    expect(lines).toEqual(
        expect.arrayContaining([
            'Riverside Pantry',
            '400 Market Street',
            'Tax ID 12-3456789',
            'Corner Bakery',
            'Mar 10, 2027',
            'Mixed greens',
            '10 kg',
            RECEIPT_STATEMENT,
        ]),
    );
});

test('an unconfirmed statement is not printed', async () => {
    const {lines} = await renderPdf({issuer: {isStatementConfirmed: false}});

    expect(lines.join(' ')).not.toContain('goods or services');
});

test('a missing tax id has no label', async () => {
    expect((await renderPdf({})).lines.join(' ')).not.toContain('Tax ID');
});

test.each([
    ['Café Łódź Nguyễn', 'Café Łódź Nguyễn'],
    ['Hawaiʻi Foodbank', 'Hawai‘i Foodbank'],
    ['Corner\nBakery\u200e', 'Corner Bakery'],
    ['Ｂａｋｅｒｙ', 'Bakery'],
])('%j is printed as %j', async (donorName, expected) => {
    expect(await renderPdf({deliveries: [{donorName}]})).toMatchObject({
        lines: expect.arrayContaining([expected]),
        hasMissingCharacters: false,
    });
});

test('characters that the font lacks are marked and explained', async () => {
    const {lines, hasMissingCharacters} = await renderPdf({deliveries: [{donorName: 'Wang 王记 🥟 क'}]});

    expect(hasMissingCharacters).toBe(true);
    expect(lines).toContain('Wang □□ □ □');
    expect(lines).toContainEqual(expect.stringContaining('□ marks a character'));
});

test.each(['W'.repeat(80), 'Wholesome Wednesday '.repeat(4)])('%j wraps whole within the margins', async donorName => {
    const {lines, calls} = await renderPdf({deliveries: [{donorName}]});

    expect(lines.join('').replaceAll(' ', '')).toContain(donorName.replaceAll(' ', ''));
    const rightEdges = calls.map(([text, {x, font, size}]) => x + font.widthOfTextAtSize(text, size));
    expect(Math.max(...rightEdges)).toBeCloseTo(612 - 54);
});

test('a long summary lists every delivery, with the table header on each page', async () => {
    const titles = Array.from({length: 60}, (_, index) => `Crate ${index}`);

    const {bytes, lines} = await renderPdf({deliveries: titles.map(title => ({title})), year: 2027});

    const pageCount = (await PDFDocument.load(bytes)).getPageCount();
    expect(pageCount).toBeGreaterThan(1);
    expect(lines.filter(line => line.startsWith('Crate'))).toEqual(titles);
    expect(lines.filter(line => line === 'Food')).toHaveLength(pageCount);
});
