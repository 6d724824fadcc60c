/** The staff and drivers belong to the organization that claims the donor's donations, except `otherStaff`. */
export const CALLER_NAMES = [
    'signedOut',
    'noProfile',
    'donor',
    'otherDonor',
    'member',
    'admin',
    'otherStaff',
    'driver',
    'otherDriver',
    'removedMember',
    'deletedUser',
] as const;
export type CallerName = (typeof CALLER_NAMES)[number];

export const NOBODY: CallerName[] = [];
export const DONORS: CallerName[] = ['donor', 'otherDonor'];
export const STAFF: CallerName[] = ['member', 'admin'];
export const ALL_STAFF: CallerName[] = [...STAFF, 'otherStaff'];
export const DONOR_AND_STAFF: CallerName[] = ['donor', ...STAFF];
export const PARTICIPANTS: CallerName[] = [...DONOR_AND_STAFF, 'driver'];
export const DRIVERS: CallerName[] = ['driver', 'otherDriver'];
export const ACTIVE_USERS: CallerName[] = [...DONORS, ...ALL_STAFF, ...DRIVERS];
export const SIGNED_IN_USERS: CallerName[] = CALLER_NAMES.filter(name => name !== 'signedOut');
