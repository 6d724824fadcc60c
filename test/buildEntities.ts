import {HOUR_MS} from '../src/domain/durations';
import type {Address} from '../src/entities/Address';
import type {Donation} from '../src/entities/Donation';
import {DEFAULT_TEMPERATURE_LIMITS, type Member, type Organization} from '../src/entities/Organization';
import type {Route, Stop} from '../src/entities/Route';
import type {ActiveUser, Role} from '../src/entities/User';
import {buildAddressInput} from './server/inputs';

const TIME_ZONE = 'America/New_York';
const ORGANIZATION_PHONE = {e164: '+14125550100'};

export function buildAddress(overrides: Partial<Address> = {}): Address {
    return {...buildAddressInput(), town: 'Pittsburgh, PA', timeZone: TIME_ZONE, ...overrides};
}

/** The default id is the role, and every role but donor belongs to the organization `org`. */
export function buildUser(role: Role, overrides: Partial<ActiveUser> = {}): ActiveUser {
    return {
        id: role,
        authSubject: role,
        role,
        orgId: role === 'donor' ? null : 'org',
        donorType: role === 'donor' ? 'business' : null,
        displayName: role === 'donor' ? 'Corner Bakery' : 'Sam Rivera',
        phone: {e164: '+14125550142'},
        address: buildAddress(),
        preferences: {unitSystem: 'metric', mutedNotificationTypes: []},
        pushToken: null,
        createdAt: 0,
        ...overrides,
    };
}

export function buildOrganization(overrides: Partial<Organization> = {}): Organization {
    return {
        id: 'org',
        name: 'Riverside Pantry',
        phone: ORGANIZATION_PHONE,
        address: buildAddress({text: '400 Market Street', lat: 40.4406, lng: -79.9959}),
        timeZone: TIME_ZONE,
        serviceRadiusKm: 15,
        temperatureLimits: DEFAULT_TEMPERATURE_LIMITS,
        taxId: '',
        receiptStatementConfirmedAt: null,
        createdBy: 'npo_admin',
        createdAt: 0,
        closedAt: null,
        staffIds: [],
        ...overrides,
    };
}

export function buildMember(overrides: Partial<Member> = {}): Member {
    const phone = {e164: '+14125550143'};
    return {id: 'driver', role: 'driver', displayName: 'Diego Novak', phone, daysOff: [], joinedAt: 0, ...overrides};
}

/** A donation whose two-hour window starts now. The claim and driver fields follow from `status`. */
export function buildDonation(overrides: Partial<Donation> = {}): Donation {
    const {status = 'open', windowStart = Date.now(), windowEnd = windowStart + 2 * HOUR_MS} = overrides;
    const hasDriver = ['assigned', 'picked_up', 'delivered'].includes(status);
    const isClaimed = hasDriver || status === 'matched';
    const {text, lat, lng} = buildAddress();
    return {
        id: 'donation',
        status,
        title: 'Sourdough loaves',
        category: 'bakery',
        quantity: 20,
        unit: 'boxes',
        storage: 'ambient',
        allergens: [],
        notes: '',
        windowStart,
        windowEnd,
        bestBefore: windowEnd,
        lat,
        lng,
        donorId: 'donor',
        donorType: 'business',
        donorName: 'Corner Bakery',
        pickupAddress: text,
        timeZone: TIME_ZONE,
        photoUrls: [],
        seriesId: null,
        orgId: isClaimed ? 'org' : null,
        organization: isClaimed ? {name: 'Riverside Pantry', phone: ORGANIZATION_PHONE} : null,
        driverId: hasDriver ? 'driver' : null,
        driverName: hasDriver ? 'Diego Novak' : null,
        routeId: hasDriver ? 'route' : null,
        routeDate: null,
        issue: null,
        cancellationRequest: null,
        collected: null,
        received: null,
        temperatureFlag: null,
        pickedUpAt: null,
        deliveredAt: null,
        sentAlerts: [],
        nextCheckAt: null,
        eventCount: 1,
        createdAt: windowStart,
        updatedAt: windowStart,
        ...overrides,
    };
}

/** The pending pickup and dropoff of `donation`, with the ids `<donationId>-pickup` and `<donationId>-dropoff`. */
export function buildStopPair(donation: Donation = buildDonation({status: 'assigned'})): [Stop, Stop] {
    const organization = buildOrganization();
    const pickup: Stop = {
        id: `${donation.id}-pickup`,
        donationId: donation.id,
        kind: 'pickup',
        seq: 0,
        status: 'pending',
        name: donation.donorName ?? '',
        address: buildAddressInput({text: donation.pickupAddress, lat: donation.lat, lng: donation.lng}),
        phone: {e164: '+14125550142'},
        donation,
        assignedAt: donation.updatedAt,
        doneAt: null,
        note: null,
        photoUrl: null,
        requestId: null,
    };
    const {name, address, phone} = organization;
    return [pickup, {...pickup, id: `${donation.id}-dropoff`, kind: 'dropoff', seq: 1, name, address, phone}];
}

export function buildRoute({stops = buildStopPair(), ...overrides}: Partial<Route> = {}): Route {
    return {
        id: 'route',
        orgId: 'org',
        driverId: 'driver',
        date: '2027-03-10',
        status: 'planned',
        stops: stops.map((stop, seq) => ({...stop, seq})),
        donationIds: [...new Set(stops.map(stop => stop.donationId))],
        createdAt: 0,
        ...overrides,
    };
}
