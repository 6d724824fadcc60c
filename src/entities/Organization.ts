import type {Address} from './Address';
import type {EpochMs, IsoDate} from './fields';
import type {PhoneNumber} from './PhoneNumber';
import type {Role} from './User';

/** The highest acceptable reading for each cold storage type, in degrees Celsius. */
export interface TemperatureLimits {
    chilled: number;
    frozen: number;
}

export const DEFAULT_TEMPERATURE_LIMITS: TemperatureLimits = {chilled: 5, frozen: -12};

/** `organizations/{id}` */
export interface Organization {
    id: string;
    name: string;
    phone: PhoneNumber;
    address: Address;
    /** Defines the organization's "today". It starts as `address.timeZone`; the admin can change it. */
    timeZone: string;
    serviceRadiusKm: number;
    temperatureLimits: TemperatureLimits;
    taxId: string;
    /** When the admin confirmed that donors receive nothing in return. Receipts print that statement. */
    receiptStatementConfirmedAt: EpochMs | null;
    /** The ids of the admin and the members, so that notifying them needs no query. It grants no access. */
    staffIds: string[];
    createdBy: string | null;
    createdAt: EpochMs;
    closedAt: EpochMs | null;
}

/** `organizations/{orgId}/members/{id}`: the part of a user that the organization's staff may read. */
export interface Member {
    id: string;
    role: Exclude<Role, 'donor'>;
    displayName: string;
    phone: PhoneNumber;
    daysOff: IsoDate[];
    joinedAt: EpochMs;
}

export const INVITE_ROLES = ['npo_member', 'driver'] as const;
export type InviteRole = (typeof INVITE_ROLES)[number];

/** `invites/{id}`, where `id` is the invite code. Revoking deletes the document. */
export interface Invite {
    id: string;
    orgId: string;
    role: InviteRole;
    expiresAt: EpochMs;
    usedBy: string | null;
}
