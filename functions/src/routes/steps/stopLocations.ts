import {DELETED_DONOR_NAME} from '../../../../src/domain/records/parties';
import type {Address} from '../../../../src/entities/Address';
import type {Donation} from '../../../../src/entities/Donation';
import type {PhoneNumber} from '../../../../src/entities/PhoneNumber';
import type {Stop} from '../../../../src/entities/Route';

export type StopLocation = Pick<Stop, 'name' | 'address' | 'phone'>;

const HOME_STOP_NAME = 'Home donor';

/** Takes a donation's contact for a pickup, and the organization for a dropoff. */
export function buildStopLocation(source: {name: string; phone: PhoneNumber; address: Address}): StopLocation {
    const {text, lat, lng, isExact, instructions} = source.address;
    return {name: source.name, phone: source.phone, address: {text, lat, lng, isExact, instructions}};
}

/** What a finished pickup keeps: no more than the donation showed while it was Open. */
export function buildPublicStopLocation(donation: Donation): StopLocation {
    const {donorType, donorName, pickupAddress, lat, lng} = donation;
    return {
        name: donorType === 'home' ? HOME_STOP_NAME : (donorName ?? DELETED_DONOR_NAME),
        phone: null,
        address: {text: pickupAddress, lat, lng, isExact: false, instructions: ''},
    };
}
