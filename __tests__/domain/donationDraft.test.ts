import {createDonationDraft, parseDonationDraft} from '../../src/domain/drafts/donationDraft';
import {getDefaultStorage} from '../../src/domain/drafts/foodDraft';
import {moveWindowStart} from '../../src/domain/drafts/timesDraft';
import {DAY_MS, HOUR_MS} from '../../src/domain/durations';
import {buildAddress, buildDonation} from '../../test/buildEntities';

const NOW = Date.parse('2027-01-11T10:00-05:00');
const ADDRESS = buildAddress();
const FOOD = {title: 'Rye loaves', category: 'bakery', quantity: '12'};

function parseForm(changes, contextOverrides = {}) {
    const context = {unitSystem: 'metric', locale: 'en-US', isEdit: false, ...contextOverrides};
    return parseDonationDraft({...createDonationDraft(ADDRESS, context, NOW), ...changes}, context, NOW);
}

test('an untouched form lacks only the title, the category and the amount', () => {
    expect(Object.keys(parseForm({}).errors)).toEqual(['title', 'category', 'quantity']);
});

test('reports a window error together with the other errors', () => {
    const {errors} = parseForm({...FOOD, title: 'x', windowEnd: NOW + 60_000});

    expect(Object.keys(errors)).toEqual(['title', 'windowEnd']);
});

test.each([
    ['dairy', 'chilled'],
    ['prepared', 'chilled'],
    ['frozen', 'frozen'],
    ['produce', 'ambient'],
])('%s preselects %s storage', (category, expectedStorage) => {
    expect(getDefaultStorage(category)).toBe(expectedStorage);
});

describe('amount', () => {
    test.each([
        ['', 'Enter an amount.'],
        ['0', 'Enter an amount above 0.'],
        ['a dozen', 'Enter just a number, like 12 or 2.5.'],
        ['10001', 'Enter at most 10,000 kg.'],
    ])('refuses "%s"', (quantity, expectedMessage) => {
        expect(parseForm({...FOOD, quantity}).errors).toEqual({quantity: expectedMessage});
    });

    test('stores pounds as kilograms', () => {
        expect(parseForm({...FOOD, quantity: '25'}, {unitSystem: 'imperial'}).input.quantity).toBeCloseTo(11.3398, 4);
    });

    test('does not convert boxes', () => {
        expect(parseForm({...FOOD, unit: 'boxes'}, {unitSystem: 'imperial'}).input.quantity).toBe(12);
    });

    test('an edit in pounds keeps an untouched weight exactly', () => {
        const source = buildDonation({quantity: 10, unit: 'kg', windowStart: NOW});

        expect(parseForm({}, {unitSystem: 'imperial', source, isEdit: true}).input.quantity).toBe(10);
    });
});

describe('best before', () => {
    test('follows the end of the window', () => {
        expect(parseForm({...FOOD, windowEnd: NOW + 5 * HOUR_MS}).input.bestBefore).toBe(NOW + 5 * HOUR_MS);
    });

    test('stays where the user put it', () => {
        const {input} = parseForm({...FOOD, bestBefore: NOW + DAY_MS, windowEnd: NOW + 5 * HOUR_MS});

        expect(input.bestBefore).toBe(NOW + DAY_MS);
    });

    test('keeps its offset from the window in a copy', () => {
        const source = buildDonation({
            windowStart: NOW - DAY_MS,
            windowEnd: NOW - 20 * HOUR_MS,
            bestBefore: NOW - 14 * HOUR_MS,
        });

        expect(parseForm({}, {source}).input).toMatchObject({windowStart: NOW, bestBefore: NOW + 8 * HOUR_MS});
    });
});

test('an edit keeps a window start that has passed', () => {
    const source = buildDonation({windowStart: NOW - HOUR_MS});

    expect(parseForm({}, {source, isEdit: true}).input.windowStart).toBe(NOW - HOUR_MS);
});

test.each([
    ['keeps the end for an earlier hour', -HOUR_MS, 0],
    ['keeps the end for a later start inside the window', HOUR_MS, 0],
    ['moves the end for a later day', DAY_MS, DAY_MS],
    ['moves the end for an earlier day', -DAY_MS, -DAY_MS],
])('moving the start %s', (_, startShiftMs, expectedEndShiftMs) => {
    const source = buildDonation({windowStart: NOW + 2 * DAY_MS});
    const draft = createDonationDraft(ADDRESS, {unitSystem: 'metric', locale: 'en-US', source, isEdit: true}, NOW);

    const {windowEnd} = moveWindowStart(draft, source.windowStart + startShiftMs, ADDRESS.timeZone, NOW);

    expect(windowEnd).toBe(source.windowEnd + expectedEndShiftMs);
});
