import type {Firestore} from 'firebase-admin/firestore';
import {getCountries} from 'libphonenumber-js';
import type {Services, SignInPolicy} from '../../functions/src/core/Dependencies';
import {systemClock} from '../../functions/src/core/systemClock';
import {createIndexGeocoder} from '../../functions/src/geocoding/createIndexGeocoder';
import {createRecordingPushSender, createRecordingSmsSender} from './recordingSenders';

// All local users and test runs share one IP address, and a recorded SMS costs nothing.
const signInPolicy: SignInPolicy = {
    allowedCountryCodes: getCountries(),
    sendsPerCallerPerHour: Infinity,
    sendsPerCountryPerHour: Infinity,
};

export function createDevServices(getFirestore: () => Firestore, geocoderIndexPath: string): Services {
    return {
        smsSender: createRecordingSmsSender(getFirestore),
        pushSender: createRecordingPushSender(getFirestore),
        geocoder: createIndexGeocoder(geocoderIndexPath),
        clock: systemClock,
        getSignInPolicy: () => signInPolicy,
    };
}
