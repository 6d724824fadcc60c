import Fuse, {type IFuseOptions} from 'fuse.js';
import type {Donation} from '../entities/Donation';

const SEARCH_OPTIONS: IFuseOptions<Donation> = {
    keys: ['title', 'donorName', 'driverName', 'pickupAddress', 'category'],
    ignoreDiacritics: true,
    ignoreLocation: true,
    // Allows one typo in five characters, so a short word must match exactly.
    threshold: 0.2,
};

/** The donations in which every word of `searchText` matches some field, in their original order. */
export function searchDonations(donations: Donation[], searchText: string): Donation[] {
    // Keyboards type either form of the apostrophe, so neither is searched for.
    const words = searchText.split(/[\s,'’]+/).filter(word => word !== '');
    return words.reduce((candidates, word) => {
        const matches = new Set(new Fuse(candidates, SEARCH_OPTIONS).search(word).map(({item}) => item));
        return candidates.filter(donation => matches.has(donation));
    }, donations);
}
