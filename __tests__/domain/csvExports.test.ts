import {buildDeliveriesCsv, buildMonthlyWeightCsv} from '../../src/domain/records/csvExports';
import {buildDelivery} from '../../test/buildDelivery';
import {parseCsv} from '../../test/parseCsv';

const YEAR = {firstDate: '2027-01-01', lastDate: '2027-12-31'};

function exportRow(overrides, unitSystem = 'metric') {
    return parseCsv(buildDeliveriesCsv([buildDelivery(overrides)], unitSystem))[0];
}

function exportMonths(overridesList, range = YEAR) {
    return parseCsv(buildMonthlyWeightCsv(overridesList.map(buildDelivery), range));
}

describe('deliveries', () => {
    test('the file starts with a UTF-8 byte order mark', () => {
        const bytes = new TextEncoder().encode(buildDeliveriesCsv([buildDelivery()], 'metric'));

        expect([...bytes.slice(0, 3)]).toEqual([0xef, 0xbb, 0xbf]);
    });

    test.each(['=1+1', '+ rolls', '-50% bread', '@home', '=1+1\nrolls', ' =1+1', '＝1+1'])('%j stays text', title => {
        expect(exportRow({title}).Food).toBe(`'${title}`);
    });

    test.each(['Crème brûlée', 'Rolls, "day-old"', 'Two\nlines', '饺子'])('%j reads back unchanged', title => {
        expect(exportRow({title}).Food).toBe(title);
    });

    test('text with a semicolon is quoted', () => {
        expect(buildDeliveriesCsv([buildDelivery({title: 'Rolls;=1+1'})], 'metric')).toContain('"Rolls;=1+1"');
    });

    test('a negative temperature stays a number', () => {
        expect(exportRow({temperatureC: -18})['Temperature (°C)']).toBe('-18');
    });

    test('an unknown weight is empty', () => {
        expect(exportRow({unit: 'boxes', quantity: 3})).toMatchObject({'Delivered amount': '3', 'Weight (lb)': ''});
    });

    test('25 lb reads back as 25 lb', () => {
        const row = exportRow({quantity: 25 * 0.45359237}, 'imperial');

        expect(row).toMatchObject({'Delivered amount': '25', Unit: 'lb', 'Weight (lb)': '25'});
    });
});

describe('monthly weight', () => {
    test.each(['Corner Bakery', null])('two donors whose name is %j stay separate', donorName => {
        const rows = exportMonths([
            {donorName, donorReference: 'D-1', quantity: 1},
            {donorName, donorReference: 'D-2', quantity: 2},
        ]);

        expect(rows.map(row => row['Weight (kg)'])).toEqual(['1', '2']);
    });

    test('a renamed donor has one row, under the latest name', () => {
        const rows = exportMonths([{donorName: 'Corner Bakery'}, {donorName: 'Corner Café'}]);

        expect(rows).toMatchObject([{Donor: 'Corner Café', Deliveries: '2'}]);
    });

    test('a month that the range covers in part states the covered days', () => {
        const range = {firstDate: '2027-02-10', lastDate: '2027-03-15'};

        expect(exportMonths([{date: '2027-02-20'}, {date: '2027-03-10'}], range)).toMatchObject([
            {From: '2027-02-10', To: '2027-02-28'},
            {From: '2027-03-01', To: '2027-03-15'},
        ]);
    });
});
