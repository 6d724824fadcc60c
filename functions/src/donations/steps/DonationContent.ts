import type {Address} from '../../../../src/entities/Address';
import type {DonationInput, DonationTimes, Food} from '../../../../src/entities/Donation';

/** What a donor enters, once the address is resolved. */
export interface DonationContent extends DonationInput {
    address: Address;
}

/** The fields that a donation stores as entered. Callers may pass a wider object, such as a series. */
export function pickEnteredFields(content: DonationContent): Food & DonationTimes & {photoUrls: string[]} {
    const {title, category, quantity, unit, storage, notes, windowStart, windowEnd, bestBefore} = content;
    return {
        title,
        category,
        quantity,
        unit,
        storage,
        allergens: [...new Set(content.allergens)],
        notes,
        windowStart,
        windowEnd,
        bestBefore,
        photoUrls: [...new Set(content.photoUrls)],
    };
}
