import {CollectionReference, Query, Transaction} from 'firebase-admin/firestore';
import {getCallSite, SERVER_DIRECTORY} from './callSites';
import {observeMethod} from './observeMethod';
import type {FieldFilter, QueryRecording, QueryShape} from './QueryShape';

interface ServerQuery extends QueryShape {
    callSites: string[];
}

const FILTER_KINDS_BY_OPERATOR: Record<string, FieldFilter['kind']> = {
    '==': 'equality',
    in: 'equality',
    'array-contains': 'containment',
    'array-contains-any': 'containment',
};

function addFilter(query: ServerQuery, fieldPath: unknown, operator: string): ServerQuery {
    if (typeof fieldPath !== 'string') {
        throw new Error(`Only a string fieldPath can be recorded: callSite=${getCallSite(SERVER_DIRECTORY)}`);
    }
    const filter = {fieldPath, kind: FILTER_KINDS_BY_OPERATOR[operator] ?? 'range'};
    return {
        ...query,
        filters: [...query.filters, filter],
        callSites: [...query.callSites, getCallSite(SERVER_DIRECTORY)],
    };
}

function addOrder(query: ServerQuery, fieldPath: string, direction = 'asc'): ServerQuery {
    const order = {fieldPath, order: direction === 'asc' ? 'ASCENDING' : 'DESCENDING'} as const;
    return {...query, orders: [...query.orders, order], callSites: [...query.callSites, getCallSite(SERVER_DIRECTORY)]};
}

/** The queries that the Admin SDK runs while `runServerCode` does. */
export async function recordServerQueries(runServerCode: () => Promise<unknown>): Promise<QueryRecording> {
    const descriptions = new WeakMap<Query, ServerQuery>();
    const executedQueries: ServerQuery[] = [];

    function getDescription(query: Query): ServerQuery | undefined {
        return query instanceof CollectionReference
            ? {collectionId: query.id, filters: [], orders: [], callSites: []}
            : descriptions.get(query);
    }

    function observeBuilder(methodName: string, extend = (description: ServerQuery, ..._args) => description) {
        return observeMethod(Query.prototype, methodName, (query, args, derivedQuery) => {
            const description = getDescription(query);
            if (description) {
                descriptions.set(derivedQuery, extend(description, ...args));
            }
        });
    }

    function recordExecution(query: Query) {
        const description = getDescription(query);
        if (description) {
            executedQueries.push(description);
        }
    }

    const spies = [
        observeBuilder('where', addFilter),
        observeBuilder('orderBy', addOrder),
        ...['limit', 'select', 'startAfter'].map(methodName => observeBuilder(methodName)),
        ...['get', 'count'].map(methodName => observeMethod(Query.prototype, methodName, recordExecution)),
        observeMethod(Transaction.prototype, 'get', (_transaction, [query]) => recordExecution(query)),
    ];
    try {
        await runServerCode();
        return {shapes: executedQueries, callSites: executedQueries.flatMap(({callSites}) => callSites)};
    } finally {
        spies.forEach(spy => spy.mockRestore());
    }
}
