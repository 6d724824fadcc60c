import {HOUR_MS} from '../../src/domain/durations';
import type {AddressInput} from '../../src/entities/Address';
import type {DonationInput} from '../../src/entities/Donation';
import type {EpochMs} from '../../src/entities/fields';
import type {OperationInput} from '../../src/entities/operations/operations';

export type ProfileInput = OperationInput<'registerDonor'>['profile'];
export type OrganizationInput = OperationInput<'registerOrganization'>['organization'];

let phoneCount = 0;

/** A valid US number that differs from all earlier ones in the test file. */
export function generatePhone(): string {
    return `+1412555${String(1000 + phoneCount++)}`;
}

export function buildAddressInput(overrides: Partial<AddressInput> = {}): AddressInput {
    return {
        text: '12 Orchard Lane, Pittsburgh, PA 15222',
        lat: 40.4461,
        lng: -79.9873,
        isExact: true,
        instructions: 'Side door, ring twice',
        ...overrides,
    };
}

export function buildProfileInput(overrides: Partial<ProfileInput> = {}): ProfileInput {
    return {displayName: 'Sam Rivera', phone: {e164: generatePhone()}, address: buildAddressInput(), ...overrides};
}

export function buildOrganizationInput(overrides: Partial<OrganizationInput> = {}): OrganizationInput {
    return {
        name: 'Riverside Pantry',
        phone: {e164: generatePhone()},
        address: buildAddressInput({
            text: '400 Market Street, Pittsburgh, PA 15222',
            lat: 40.4406,
            lng: -79.9959,
            instructions: 'Loading dock B',
        }),
        serviceRadiusKm: 15,
        ...overrides,
    };
}

/** A donation whose two-hour window starts at `now`. */
export function buildDonationInput(now: EpochMs, overrides: Partial<DonationInput> = {}): DonationInput {
    const windowEnd = overrides.windowEnd ?? (overrides.windowStart ?? now) + 2 * HOUR_MS;
    return {
        title: 'Sourdough loaves',
        category: 'bakery',
        quantity: 20,
        unit: 'boxes',
        storage: 'ambient',
        allergens: [],
        notes: '',
        windowStart: now,
        windowEnd,
        bestBefore: windowEnd,
        address: buildAddressInput(),
        photoUrls: [],
        ...overrides,
    };
}
