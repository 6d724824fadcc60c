import {APP_DIRECTORY, getCallSite} from './callSites';
import {observeMethod} from './observeMethod';
import type {FieldFilter, QueryRecording, QueryShape} from './QueryShape';

const FILTER_KINDS_BY_OPERATOR: Record<string, FieldFilter['kind']> = {
    EQUAL: 'equality',
    IS_NULL: 'equality',
    IN: 'equality',
    ARRAY_CONTAINS: 'containment',
    ARRAY_CONTAINS_ANY: 'containment',
};

/** The disjunctive normal form of a REST API filter. */
function listAlternatives({compositeFilter, fieldFilter, unaryFilter}): FieldFilter[][] {
    if (!compositeFilter) {
        const {field, op} = fieldFilter ?? unaryFilter;
        return [[{fieldPath: field.fieldPath, kind: FILTER_KINDS_BY_OPERATOR[op] ?? 'range'}]];
    }
    const operands: FieldFilter[][][] = compositeFilter.filters.map(listAlternatives);
    return compositeFilter.op === 'OR'
        ? operands.flat()
        : operands.reduce((left, right) => left.flatMap(first => right.map(second => [...first, ...second])));
}

function listQueryShapes({from: [{collectionId}], where, orderBy}): QueryShape[] {
    const orders = orderBy
        .map(({field, direction}) => ({fieldPath: field.fieldPath, order: direction}))
        .filter(({fieldPath}) => fieldPath !== '__name__');
    return (where ? listAlternatives(where) : [[]]).map(filters => ({collectionId, filters, orders}));
}

/** The queries that the app sends while `sendRequests` runs. The caller has replaced its SDK by the Lite one. */
export async function recordClientQueries(sendRequests: () => Promise<unknown>): Promise<QueryRecording> {
    const callSites: string[] = [];
    const fetchSpy = jest.spyOn(globalThis, 'fetch');
    const constraintSpies = ['where', 'orderBy'].map(functionName =>
        observeMethod(jest.requireMock('firebase/firestore'), functionName, () =>
            callSites.push(getCallSite(APP_DIRECTORY)),
        ),
    );
    try {
        await sendRequests();
        const shapes = fetchSpy.mock.calls
            .filter(([url]) => String(url).includes(':runQuery'))
            .flatMap(([, request]) => listQueryShapes(JSON.parse(request.body).structuredQuery));
        return {shapes, callSites};
    } finally {
        [fetchSpy, ...constraintSpies].forEach(spy => spy.mockRestore());
    }
}
