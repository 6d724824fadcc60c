import type {Donation, DonationContact} from '../../entities/Donation';
import type {Organization} from '../../entities/Organization';
import type {Route} from '../../entities/Route';
import type {User} from '../../entities/User';
import {defineDocumentQuery} from '../LiveQuery';

export function buildUserQuery(userId: string) {
    return defineDocumentQuery<User>('users', userId);
}

export function buildOrganizationQuery(orgId: string) {
    return defineDocumentQuery<Organization>('organizations', orgId);
}

export function buildDonationQuery(donationId: string) {
    return defineDocumentQuery<Donation>('donations', donationId);
}

export function buildDonationContactQuery(donationId: string) {
    return defineDocumentQuery<DonationContact>('donationContacts', donationId);
}

export function buildRouteQuery(routeId: string) {
    return defineDocumentQuery<Route>('routes', routeId);
}
