import type {Auth} from 'firebase-admin/auth';
import type {Firestore} from 'firebase-admin/firestore';
import type {EpochMs} from '../../../src/entities/fields';
import type {Geocoder} from '../geocoding/Geocoder';

export interface SmsSender {
    send(phone: string, text: string): Promise<void>;
}

export interface PushSender {
    send(token: string, title: string, body: string, data: Record<string, string>): Promise<void>;
}

export interface Clock {
    getTime(): EpochMs;
}

export interface SignInPolicy {
    /** ISO 3166-1 alpha-2 codes of the countries to which sign-in codes are sent. */
    allowedCountryCodes: readonly string[];
    sendsPerCallerPerHour: number;
    sendsPerCountryPerHour: number;
}

/** What an entry point hands in. */
export interface Services {
    smsSender: SmsSender;
    pushSender: PushSender;
    geocoder: Geocoder;
    clock: Clock;
    /** A function, because deployment parameters are readable only while a request runs. */
    getSignInPolicy(): SignInPolicy;
}

export interface Dependencies extends Services {
    firestore: Firestore;
    auth: Auth;
}
