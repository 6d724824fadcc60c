import isDeepEqual from 'fast-deep-equal';
import type {Entity} from '../factories/createEntity';

/**
 * Returns a function that replaces each of `items` with its equal in `previousItems`, and the whole list when nothing
 * changed. A memoized row is then not rendered again when the server confirms a cached list or a listener restarts.
 */
export function createItemReconciler() {
    // A listener repeats the objects of unchanged documents, so each object is compared once.
    const replacementsByItem = new WeakMap<Entity, Entity>();

    return function reconcileItems(previousItems: Entity[] | undefined, items: Entity[]): Entity[] {
        const previousItemsById = new Map(previousItems?.map(item => [item.id, item]));
        const reconciledItems = items.map(item => {
            const previousItem = previousItemsById.get(item.id);
            const replacement =
                replacementsByItem.get(item) ?? (previousItem && isDeepEqual(previousItem, item) ? previousItem : item);
            replacementsByItem.set(item, replacement);
            return replacement;
        });
        const isUnchanged =
            previousItems?.length === items.length &&
            reconciledItems.every((item, index) => item === previousItems[index]);
        return isUnchanged ? previousItems : reconciledItems;
    };
}
