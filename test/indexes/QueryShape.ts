export type Direction = 'ASCENDING' | 'DESCENDING';

export interface FieldOrder {
    fieldPath: string;
    order: Direction;
}

export interface FieldFilter {
    fieldPath: string;
    /** `in` is an equality, and `array-contains-any` a containment. */
    kind: 'equality' | 'containment' | 'range';
}

/** What decides a query's index. A query with `or` has one shape for each of its alternatives. */
export interface QueryShape {
    collectionId: string;
    filters: FieldFilter[];
    orders: FieldOrder[];
}

export function formatQueryShape({collectionId, filters, orders}: QueryShape): string {
    const terms = [
        ...filters.map(({fieldPath, kind}) => `${fieldPath} ${kind}`),
        ...orders.map(({fieldPath, order}) => `${fieldPath} ${order}`),
    ];
    return `${collectionId}(${[...new Set(terms)].join(', ')})`;
}

export interface QueryRecording {
    shapes: QueryShape[];
    /** The `where` and `orderBy` calls that built the queries. */
    callSites: string[];
}
