import {calculateAxisMaximum} from '../../src/domain/records/calculateAxisMaximum';
import {describeHeadline} from '../../src/domain/records/describeHeadline';
import {formatOnTimeShare} from '../../src/domain/records/formatImpact';
import {sumCounters} from '../../src/domain/records/impactCounters';
import {listRangePresets, listRecordYears} from '../../src/domain/records/recordDates';
import {summarizeImpact} from '../../src/domain/records/summarizeImpact';

function buildTotals(month, weightKg) {
    return {id: month, ownerId: 'donor', month, categories: {produce: {deliveryCount: 1, weightMg: weightKg * 1e6}}};
}

function describeMonth(counters) {
    return describeHeadline(sumCounters([counters]), 'month', 'donor', 'metric');
}

describe('summarizeImpact', () => {
    const totalsList = [buildTotals('2026-04', 100), buildTotals('2027-01', 10), buildTotals('2027-03', 1)];

    test.each([
        ['month', 1],
        ['year', 11],
        ['twelveMonths', 111],
    ])('the period %s sums to %d kg', (period, expectedKg) => {
        expect(summarizeImpact(totalsList, '2027-03', period).total.weightKg).toBe(expectedKg);
    });

    test('the chart has twelve months, including those without a delivery', () => {
        const {months} = summarizeImpact(totalsList, '2027-03', 'month');

        expect(months.map(({weightKg}) => weightKg)).toEqual([100, 0, 0, 0, 0, 0, 0, 0, 0, 10, 0, 1]);
    });

    test('a delivery in a month that has not begun on the device is shown', () => {
        expect(summarizeImpact([buildTotals('2027-04', 5)], '2027-03', 'month').total.weightKg).toBe(5);
    });
});

describe('describeHeadline', () => {
    test('a meal is 1.2 lb', () => {
        expect(describeMonth({deliveryCount: 9, weightMg: 224e6})).toEqual({
            headline: '412 meals',
            caption: 'from 224 kg you gave this month',
        });
    });

    test('unweighed boxes add no meals', () => {
        expect(describeMonth({deliveryCount: 2, weightMg: 10e6, milliBoxes: 3000}).headline).toBe('18 meals');
    });

    test('unweighed food alone is reported neither as meals nor as zero weight', () => {
        expect(describeMonth({deliveryCount: 1, milliServings: 40_000})).toEqual({
            headline: '1 delivery',
            caption: 'this month: 40 servings, not weighed',
        });
    });
});

test('one late pickup in a thousand is not shown as 100%', () => {
    expect(formatOnTimeShare(sumCounters([{deliveryCount: 1000, onTimeCount: 999}]))).toBe('99%');
});

test.each([
    [0.4, 2],
    [3, 4],
    [9, 10],
    [25, 30],
    [100, 100],
    [4100, 6000],
])('the axis for a maximum of %d ends at %d', (maxValue, expected) => {
    expect(calculateAxisMaximum(maxValue)).toBe(expected);
});

test('in January the previous month is December of the previous year', () => {
    expect(listRangePresets('2027-01-11')).toContainEqual({
        label: 'Last month',
        range: {firstDate: '2026-12-01', lastDate: '2026-12-31'},
    });
});

test('an account created on New Year’s Eve in California has that year', () => {
    expect(listRecordYears(Date.parse('2025-12-31T18:00-08:00'), '2027-03-10')).toEqual([2027, 2026, 2025]);
});
