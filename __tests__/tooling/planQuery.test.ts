import {planQuery} from '../../test/indexes/planQuery';

const FILTER_KINDS = {'==': 'equality', '>': 'range', has: 'containment'};
const INDEX_MODES = {asc: {order: 'ASCENDING'}, desc: {order: 'DESCENDING'}, has: {arrayConfig: 'CONTAINS'}};

/** Parses terms such as "state ==, population desc". */
function parseTerms(text: string) {
    return text.split(', ').map(term => term.split(' '));
}

function parseFields(terms: string[][]) {
    return terms.map(([fieldPath, mode]) => ({fieldPath, ...INDEX_MODES[mode]}));
}

function isServed(queryText: string, indexTexts: string[], exemptPaths: string[] = []): boolean {
    const terms = parseTerms(queryText);
    const shape = {
        collectionId: 'cities',
        filters: terms
            .filter(([, operator]) => operator in FILTER_KINDS)
            .map(([fieldPath, operator]) => ({fieldPath, kind: FILTER_KINDS[operator]})),
        orders: parseFields(terms.filter(([, operator]) => !(operator in FILTER_KINDS))),
    };
    const config = {
        indexes: indexTexts.map(text => ({
            collectionGroup: 'cities',
            queryScope: 'COLLECTION',
            fields: parseFields(parseTerms(text)),
        })),
        fieldOverrides: exemptPaths.map(fieldPath => ({collectionGroup: 'cities', fieldPath, indexes: []})),
    };
    return planQuery(config, shape) !== null;
}

test.each([
    ['one range', 'a >', []],
    ['one range in descending order', 'a >, a desc', []],
    ['equalities and a containment, by merging single-field indexes', 'a ==, b ==, c has', []],
    ['an equality and a range', 'a ==, b >', ['a asc, b asc']],
    ['equalities in any order', 'a ==, b ==, c >', ['b asc, a asc, c asc']],
    ['ranges on two fields, in alphabetical order', 'b >, a >', ['a asc, b asc']],
    ['a containment and an order', 'a has, b desc', ['a has, b desc']],
    ['an order, by merging composite indexes', 'a ==, b ==, c desc', ['a asc, c desc', 'b asc, c desc']],
])('serves %s', (_description, queryText, indexTexts) => {
    expect(isServed(queryText, indexTexts)).toBe(true);
});

test.each([
    ['an equality and a range without an index', 'a ==, b >', []],
    ['an equality and an order without an index', 'a ==, b asc', []],
    ['an order against the index’s direction', 'a ==, b desc', ['a asc, b asc']],
    ['a range on a field that precedes the equality', 'a ==, b >', ['b asc, a asc']],
    ['ranges on two fields that the index has in another order', 'a >, b >', ['b asc, a asc']],
    ['a query that leaves a field of the index open', 'a ==, c asc', ['a asc, b asc, c asc']],
    ['a containment from an ordered index', 'a has, b desc', ['a asc, b desc']],
    ['a range by merging', 'a ==, b ==, c >', ['a asc, c asc', 'b asc, c asc']],
    ['a merge that misses an equality', 'a ==, b ==, c desc', ['a asc, c desc']],
])('does not serve %s', (_description, queryText, indexTexts) => {
    expect(isServed(queryText, indexTexts)).toBe(false);
});

test.each(['address.town', 'address', '*'])('does not serve a filter on address.town when %s is exempt', path => {
    expect(isServed('address.town ==', [], [path])).toBe(false);
});

test('serves an exempt field from a composite index', () => {
    expect(isServed('a ==, b >', ['a asc, b asc'], ['b'])).toBe(true);
});
