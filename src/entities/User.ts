import type {Address} from './Address';
import type {EpochMs} from './fields';
import type {NotificationType} from './Notification';
import type {PhoneNumber} from './PhoneNumber';

export const ROLES = ['donor', 'npo_admin', 'npo_member', 'driver'] as const;
export type Role = (typeof ROLES)[number];

export const STAFF_ROLES = ['npo_admin', 'npo_member'] as const satisfies readonly Role[];

export const DONOR_TYPES = ['home', 'business'] as const;
export type DonorType = (typeof DONOR_TYPES)[number];

export const UNIT_SYSTEMS = ['metric', 'imperial'] as const;
export type UnitSystem = (typeof UNIT_SYSTEMS)[number];

export interface Preferences {
    unitSystem: UnitSystem;
    /** A muted type is still stored in the in-app list; it sends no push and no local notification. */
    mutedNotificationTypes: NotificationType[];
}

/** `users/{id}`, where `id` and `authSubject` are the Firebase Auth uid. */
export interface User {
    id: string;
    authSubject: string;
    /** Null after removal from an organization, until Role Setup is completed again. */
    role: Role | null;
    orgId: string | null;
    donorType: DonorType | null;
    displayName: string;
    phone: PhoneNumber;
    address: Address;
    preferences: Preferences;
    pushToken: string | null;
    createdAt: EpochMs;
}

export interface ActiveUser extends User {
    role: Role;
}

export function isStaffRole(role: Role | null): boolean {
    return role === 'npo_admin' || role === 'npo_member';
}

export function isActiveUser(user: User | undefined): user is ActiveUser {
    return user !== undefined && user.role !== null;
}
