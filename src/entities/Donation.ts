import {z} from 'zod';
import {addressInputSchema, type Address, type Coordinates} from './Address';
import {buildTextSchema, epochMsSchema, idSchema, type EpochMs, type IsoDate} from './fields';
import type {IssueReason} from './Issue';
import {LIMITS} from './limits';
import type {Measurement} from './Measurement';
import type {PhoneNumber} from './PhoneNumber';
import type {DonorType} from './User';

export const DONATION_STATUSES = [
    'open',
    'matched',
    'assigned',
    'picked_up',
    'delivered',
    'cancelled',
    'expired',
] as const;
export type DonationStatus = (typeof DONATION_STATUSES)[number];

export const CLAIMED_STATUSES: readonly DonationStatus[] = ['matched', 'assigned', 'picked_up'];
export const ACTIVE_STATUSES: readonly DonationStatus[] = ['open', ...CLAIMED_STATUSES];
export const FINAL_STATUSES: readonly DonationStatus[] = ['delivered', 'cancelled', 'expired'];

export const FOOD_CATEGORIES = ['prepared', 'produce', 'bakery', 'dairy', 'packaged', 'frozen', 'other'] as const;
export type FoodCategory = (typeof FOOD_CATEGORIES)[number];

export const QUANTITY_UNITS = ['kg', 'servings', 'boxes'] as const;
export type QuantityUnit = (typeof QUANTITY_UNITS)[number];

export const STORAGE_TYPES = ['ambient', 'chilled', 'frozen'] as const;
export type StorageType = (typeof STORAGE_TYPES)[number];

export const ALLERGENS = [
    'gluten',
    'milk',
    'eggs',
    'peanuts',
    'tree_nuts',
    'soy',
    'sesame',
    'fish',
    'crustaceans',
    'molluscs',
    'celery',
    'mustard',
    'lupin',
    'sulphites',
] as const;
export type Allergen = (typeof ALLERGENS)[number];

export const quantitySchema = z
    .number('Enter an amount.')
    .positive('Enter an amount above 0.')
    .max(LIMITS.quantity, 'Enter an amount of at most 10,000.');

export const foodSchema = z.object({
    title: buildTextSchema(LIMITS.titleLength).min(
        LIMITS.titleMinLength,
        `Name the food in at least ${LIMITS.titleMinLength} characters.`,
    ),
    category: z.enum(FOOD_CATEGORIES, 'Choose a category.'),
    quantity: quantitySchema,
    unit: z.enum(QUANTITY_UNITS, 'Choose a unit.'),
    storage: z.enum(STORAGE_TYPES, 'Choose how it is stored.'),
    allergens: z.array(z.enum(ALLERGENS)).max(ALLERGENS.length),
    notes: buildTextSchema(LIMITS.noteLength),
});
export type Food = z.infer<typeof foodSchema>;

export const donationTimesSchema = z.object({
    windowStart: epochMsSchema,
    windowEnd: epochMsSchema,
    bestBefore: epochMsSchema,
});
export type DonationTimes = z.infer<typeof donationTimesSchema>;

/** The rules that depend on the clock are in `validateDonationTimes`. */
export const donationInputSchema = z.object({
    ...foodSchema.shape,
    ...donationTimesSchema.shape,
    address: addressInputSchema,
    /** Ids of documents in `photos` and `thumbnails`. */
    photoUrls: z.array(idSchema).max(LIMITS.photosPerDonation, `Add at most ${LIMITS.photosPerDonation} photos.`),
});
export type DonationInput = z.infer<typeof donationInputSchema>;

/** The latest unresolved problem. The next assignment, resend or receipt clears it. */
export interface DonationIssue {
    type: 'pickup_failed' | 'dropoff_failed' | 'handed_back' | 'driver_removed';
    reason: IssueReason | null;
    note: string;
    at: EpochMs;
}

/** An alert that depends on the clock and is sent once per donation. */
export type TimedAlert = 'expiring' | 'no_driver' | 'pickup_overdue' | 'past_best_before';

/**
 * `donations/{id}`. Any organization's staff can read it while it is Open, so an Open donation holds no phone number,
 * nothing about an earlier claim and, for a home, only the town and rounded coordinates. See `DonationContact`.
 */
export interface Donation extends Food, DonationTimes, Coordinates {
    id: string;
    status: DonationStatus;
    /** Null once the donor's account is deleted. */
    donorId: string | null;
    donorType: DonorType;
    /** Null for a home while no organization holds the donation, and once the donor's account is deleted. */
    donorName: string | null;
    /** The typed address of a business, or the town of a home. */
    pickupAddress: string;
    timeZone: string;
    photoUrls: string[];
    seriesId: string | null;

    orgId: string | null;
    organization: {name: string; phone: PhoneNumber} | null;
    driverId: string | null;
    driverName: string | null;
    routeId: string | null;
    routeDate: IsoDate | null;
    issue: DonationIssue | null;
    cancellationRequest: {note: string; at: EpochMs} | null;

    /** What the driver recorded at pickup. */
    collected: Measurement | null;
    /** What the staff recorded at receipt. Its values override those of `collected`. */
    received: Measurement | null;
    /** The highest reading that exceeded the organization's limit. */
    temperatureFlag: {temperatureC: number; limitC: number} | null;
    pickedUpAt: EpochMs | null;
    deliveredAt: EpochMs | null;

    sentAlerts: TimedAlert[];
    /** When the scheduled job next has work for this donation: an alert or the expiry. */
    nextCheckAt: EpochMs | null;
    /** The number of status events, which is also the `seq` of the next one. */
    eventCount: number;
    createdAt: EpochMs;
    updatedAt: EpochMs;
}

/** `donationContacts/{id}`, with the donation's id. `orgId` and `driverId` name who else may read it now. */
export interface DonationContact {
    id: string;
    donorId: string;
    orgId: string | null;
    driverId: string | null;
    name: string;
    phone: PhoneNumber;
    address: Address;
}
