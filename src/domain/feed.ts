import type {Donation, FoodCategory, StorageType} from '../entities/Donation';
import type {EpochMs} from '../entities/fields';
import type {Organization} from '../entities/Organization';
import {calculateDistanceKm} from './calculateDistanceKm';
import {getEffectiveStatus} from './donationDeadline';

/** An empty list matches every value. */
export interface FeedFilters {
    categories: FoodCategory[];
    storageTypes: StorageType[];
}

export const EMPTY_FEED_FILTERS: FeedFilters = {categories: [], storageTypes: []};

/** The donations within the service radius that are Open at `now`, soonest best-before first. */
export function listFeedDonations(
    donations: readonly Donation[],
    {address, serviceRadiusKm}: Pick<Organization, 'address' | 'serviceRadiusKm'>,
    now: EpochMs,
): Donation[] {
    return donations
        .filter(donation => getEffectiveStatus(donation, now) === 'open')
        .filter(donation => calculateDistanceKm(address, donation) <= serviceRadiusKm)
        .sort((first, second) => first.bestBefore - second.bestBefore || first.createdAt - second.createdAt);
}

export function matchesFeedFilters({category, storage}: Donation, {categories, storageTypes}: FeedFilters): boolean {
    return (
        (categories.length === 0 || categories.includes(category)) &&
        (storageTypes.length === 0 || storageTypes.includes(storage))
    );
}
