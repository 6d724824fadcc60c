import type {CollectionReference, Firestore} from 'firebase-admin/firestore';
import type {Delivery} from '../../../src/entities/Delivery';
import type {Donation, DonationContact} from '../../../src/entities/Donation';
import type {DonationSeries} from '../../../src/entities/DonationSeries';
import type {EpochMs} from '../../../src/entities/fields';
import type {ImpactTotals, YearlyTotals} from '../../../src/entities/ImpactTotals';
import type {Notification} from '../../../src/entities/Notification';
import type {Invite, Member, Organization} from '../../../src/entities/Organization';
import type {Photo} from '../../../src/entities/Photo';
import type {Report} from '../../../src/entities/Report';
import type {Route} from '../../../src/entities/Route';
import type {StatusEvent} from '../../../src/entities/StatusEvent';
import type {User} from '../../../src/entities/User';

/** The result of a committed operation, which a repeated request id returns. */
export interface RequestRecord {
    userId: string;
    operation: string;
    result: unknown;
    expiresAt: EpochMs;
}

export interface RateLimitRecord {
    count: number;
    expiresAt: EpochMs;
}

export function getCollection<Data>(firestore: Firestore, path: string): CollectionReference<Data> {
    return firestore.collection(path) as CollectionReference<Data>;
}

/** The collections that several areas share. An area declares its private collections with `getCollection`. */
export function getCollections(firestore: Firestore) {
    return {
        users: getCollection<User>(firestore, 'users'),
        organizations: getCollection<Organization>(firestore, 'organizations'),
        getMembers: (orgId: string) => getCollection<Member>(firestore, `organizations/${orgId}/members`),
        invites: getCollection<Invite>(firestore, 'invites'),
        donations: getCollection<Donation>(firestore, 'donations'),
        donationContacts: getCollection<DonationContact>(firestore, 'donationContacts'),
        donationSeries: getCollection<DonationSeries>(firestore, 'donationSeries'),
        statusEvents: getCollection<StatusEvent>(firestore, 'statusEvents'),
        routes: getCollection<Route>(firestore, 'routes'),
        photos: getCollection<Photo>(firestore, 'photos'),
        thumbnails: getCollection<Photo>(firestore, 'thumbnails'),
        notifications: getCollection<Notification>(firestore, 'notifications'),
        reports: getCollection<Report>(firestore, 'reports'),
        deliveries: getCollection<Delivery>(firestore, 'deliveries'),
        impactTotals: getCollection<ImpactTotals>(firestore, 'impactTotals'),
        yearlyTotals: getCollection<YearlyTotals>(firestore, 'yearlyTotals'),
        requests: getCollection<RequestRecord>(firestore, 'requests'),
        rateLimits: getCollection<RateLimitRecord>(firestore, 'rateLimits'),
    };
}

export type Collections = ReturnType<typeof getCollections>;
