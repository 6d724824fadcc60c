import findTimeZone from '@photostructure/tz-lookup';
import type {Address, AddressInput} from '../../../src/entities/Address';
import type {Dependencies} from '../core/Dependencies';

// `town` is public for a home, so it never falls back to the typed address.
const UNKNOWN_TOWN = 'Rural area';

/** Adds the town and the IANA time zone of the coordinates. */
export function resolveAddress({geocoder}: Pick<Dependencies, 'geocoder'>, address: AddressInput): Address {
    return {
        ...address,
        town: geocoder.findNearestTown(address)?.town ?? UNKNOWN_TOWN,
        timeZone: findTimeZone(address.lat, address.lng),
    };
}
