import type {Coordinates} from '../entities/Address';

/** About 55 m, so that items at one address always share a cluster. */
const MIN_CELL_DEGREES = 0.0005;
const CELL_GROWTH_FACTOR = 1.25;

export interface Cluster<Item> {
    /** The mean position of `items`. */
    center: Coordinates;
    items: [Item, ...Item[]];
}

function groupByCell<Item extends Coordinates>(items: readonly Item[], cellDegrees: number) {
    const itemsByCell = new Map<string, Cluster<Item>['items']>();
    for (const item of items) {
        // The offsets keep both indexes positive, so a large enough cell holds every item.
        const cellKey = `${Math.floor((item.lat + 90) / cellDegrees)}:${Math.floor((item.lng + 180) / cellDegrees)}`;
        const cellItems = itemsByCell.get(cellKey);
        if (cellItems) {
            cellItems.push(item);
        } else {
            itemsByCell.set(cellKey, [item]);
        }
    }
    return [...itemsByCell.values()];
}

function calculateCenter(items: readonly Coordinates[]): Coordinates {
    return {
        lat: items.reduce((sum, {lat}) => sum + lat, 0) / items.length,
        lng: items.reduce((sum, {lng}) => sum + lng, 0) / items.length,
    };
}

/** Groups `items`, in their order, on the finest grid that gives at most `maxClusterCount` (at least 1) clusters. */
export function clusterByPosition<Item extends Coordinates>(
    items: readonly Item[],
    maxClusterCount: number,
): Cluster<Item>[] {
    for (let cellDegrees = MIN_CELL_DEGREES; ; cellDegrees *= CELL_GROWTH_FACTOR) {
        const groups = groupByCell(items, cellDegrees);
        if (groups.length <= maxClusterCount) {
            return groups.map(group => ({center: calculateCenter(group), items: group}));
        }
    }
}
