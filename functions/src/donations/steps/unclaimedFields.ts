import type {Donation} from '../../../../src/entities/Donation';

export const UNASSIGNED_FIELDS = {
    driverId: null,
    driverName: null,
    routeId: null,
    routeDate: null,
} satisfies Partial<Donation>;

export const UNCLAIMED_FIELDS = {
    ...UNASSIGNED_FIELDS,
    orgId: null,
    organization: null,
    issue: null,
    cancellationRequest: null,
} satisfies Partial<Donation>;
