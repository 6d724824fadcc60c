import type {AddressInput} from './Address';
import type {Donation} from './Donation';
import type {EpochMs, IsoDate} from './fields';
import type {PhoneNumber} from './PhoneNumber';

export type StopKind = 'pickup' | 'dropoff';
export type StopStatus = 'pending' | 'done' | 'failed';
export type RouteStatus = 'planned' | 'active' | 'completed';

export type StopDonation = Pick<
    Donation,
    'title' | 'category' | 'quantity' | 'unit' | 'storage' | 'notes' | 'windowStart' | 'windowEnd' | 'timeZone'
>;

/**
 * A stop carries all that the driver needs without a connection. A finished pickup keeps only what an Open donation
 * shows: its phone and instructions are removed, and so are a home's name and exact address.
 */
export interface Stop {
    /** New for every assignment, so a queued completion never applies to a later assignment. */
    id: string;
    donationId: string;
    kind: StopKind;
    /** The stop's index in `Route.stops`. */
    seq: number;
    status: StopStatus;
    name: string;
    address: AddressInput;
    phone: PhoneNumber | null;
    donation: StopDonation;
    assignedAt: EpochMs;
    doneAt: EpochMs | null;
    note: string | null;
    photoUrl: string | null;
    /** The id of the driver's request that finished the stop; null when pending or when the staff confirmed receipt. */
    requestId: string | null;
}

/** `routes/{id}`: one per organization, driver and date. */
export interface Route {
    id: string;
    orgId: string;
    driverId: string;
    date: IsoDate;
    status: RouteStatus;
    stops: Stop[];
    /** The distinct `donationId` values of `stops`, for array-contains queries. */
    donationIds: string[];
    createdAt: EpochMs;
}
