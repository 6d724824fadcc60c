import {isDeepStrictEqual} from 'node:util';
import type {Direction, FieldFilter, FieldOrder, QueryShape} from './QueryShape';

interface IndexMode {
    order?: Direction;
    arrayConfig?: 'CONTAINS';
}

interface IndexField extends IndexMode {
    fieldPath: string;
}

export interface Index {
    collectionGroup: string;
    queryScope: string;
    fields: IndexField[];
}

/** The content of firestore.indexes.json. */
export interface IndexConfig {
    indexes: Index[];
    fieldOverrides: {collectionGroup: string; fieldPath: string; indexes: (IndexMode & {queryScope: string})[]}[];
}

const AUTOMATIC_MODES: IndexMode[] = [{order: 'ASCENDING'}, {order: 'DESCENDING'}, {arrayConfig: 'CONTAINS'}];

/** The nearest override applies: the field's own, then that of an enclosing map, then the collection's wildcard. */
function listSingleFieldIndexes({fieldOverrides}: IndexConfig, collectionId: string, fieldPath: string): Index[] {
    const segments = fieldPath.split('.');
    const override = [...segments.map((_segment, index) => segments.slice(0, segments.length - index).join('.')), '*']
        .map(path => fieldOverrides.find(entry => entry.collectionGroup === collectionId && entry.fieldPath === path))
        .find(entry => entry !== undefined);
    const modes = override?.indexes ?? AUTOMATIC_MODES.map(mode => ({...mode, queryScope: 'COLLECTION'}));
    return modes.map(({queryScope, ...mode}) => ({
        collectionGroup: collectionId,
        queryScope,
        fields: [{fieldPath, ...mode}],
    }));
}

/** Range fields that the query does not order by follow in alphabetical order, in the last explicit direction. */
function listEffectiveOrders({filters, orders}: QueryShape): FieldOrder[] {
    const order = orders.at(-1)?.order ?? 'ASCENDING';
    const implicitPaths = filters
        .filter(({kind, fieldPath}) => kind === 'range' && !orders.some(entry => entry.fieldPath === fieldPath))
        .map(({fieldPath}) => fieldPath);
    return [...orders, ...[...new Set(implicitPaths)].sort().map(fieldPath => ({fieldPath, order}))];
}

function isFieldForFilter(field: IndexField, {fieldPath, kind}: FieldFilter): boolean {
    return field.fieldPath === fieldPath && (field.arrayConfig === 'CONTAINS') === (kind === 'containment');
}

/** An index is usable if it ends with the query's order and each earlier field is one that the query fixes. */
function isUsable({fields}: Index, fixedFilters: FieldFilter[], orders: FieldOrder[]): boolean {
    const prefixLength = fields.length - orders.length;
    // An index orders equal entries by document name in its last direction, and an unordered query needs them ascending.
    const hasNameOrder = orders.length > 0 || fields.at(-1)?.order !== 'DESCENDING';
    return (
        prefixLength >= 0 &&
        hasNameOrder &&
        isDeepStrictEqual(fields.slice(prefixLength), orders) &&
        fields.slice(0, prefixLength).every(field => fixedFilters.some(filter => isFieldForFilter(field, filter)))
    );
}

/**
 * The indexes that serve the query in production, or null if it would fail there. Firestore documents index merging
 * for equality filters with an optional order, so a query with a range filter must have one index of its own.
 */
export function planQuery(config: IndexConfig, shape: QueryShape): Index[] | null {
    const {collectionId, filters} = shape;
    const orders = listEffectiveOrders(shape);
    const fixedFilters = filters.filter(({fieldPath}) => !orders.some(entry => entry.fieldPath === fieldPath));
    const fieldPaths = [...fixedFilters, ...orders].map(({fieldPath}) => fieldPath);
    if (fieldPaths.length === 0) {
        return [];
    }

    const usableIndexes = [
        ...config.indexes.filter(({collectionGroup}) => collectionGroup === collectionId),
        ...fieldPaths.flatMap(fieldPath => listSingleFieldIndexes(config, collectionId, fieldPath)),
    ].filter(index => index.queryScope === 'COLLECTION' && isUsable(index, fixedFilters, orders));
    const coversFilters = (indexes: Index[]) =>
        fixedFilters.every(filter => indexes.some(({fields}) => fields.some(field => isFieldForFilter(field, filter))));

    const exactIndex = usableIndexes.find(index => coversFilters([index]));
    if (exactIndex) {
        return [exactIndex];
    }
    const canMerge = filters.every(({kind}) => kind !== 'range');
    return canMerge && usableIndexes.length > 0 && coversFilters(usableIndexes) ? usableIndexes : null;
}
