import {isDeepStrictEqual} from 'node:util';
import type {Address} from '../../../../src/entities/Address';
import type {Donation} from '../../../../src/entities/Donation';
import {pickEnteredFields, type DonationContent} from './DonationContent';

const VALUE_SELECTORS_BY_LABEL: Record<string, (content: DonationContent) => unknown> = {
    'pickup window': ({windowStart, windowEnd}) => [windowStart, windowEnd],
    'pickup address': ({address}) => [address.text, address.lat, address.lng, address.isExact],
    'access instructions': ({address}) => address.instructions,
    'best-before time': ({bestBefore}) => bestBefore,
    amount: ({quantity, unit}) => [quantity, unit],
    title: ({title}) => title,
    category: ({category}) => category,
    storage: ({storage}) => storage,
    allergens: ({allergens}) => new Set(allergens),
    notes: ({notes}) => notes,
    photos: ({photoUrls}) => photoUrls,
};

/** The user-facing names of the fields in which `content` differs from a stored donation and its `address`. */
export function listChangeLabels(donation: Donation, address: Address, content: DonationContent): string[] {
    const previous = {...donation, address};
    const next = {...pickEnteredFields(content), address: content.address};
    return Object.entries(VALUE_SELECTORS_BY_LABEL)
        .filter(([, selectValue]) => !isDeepStrictEqual(selectValue(previous), selectValue(next)))
        .map(([label]) => label);
}
