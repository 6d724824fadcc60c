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

export interface Dependencies {
    firestore: Firestore;
    auth: Auth;
    smsSender: SmsSender;
    pushSender: PushSender;
    geocoder: Geocoder;
    clock: Clock;
}
