import {createHash, createHmac} from 'node:crypto';
import type {Firestore} from 'firebase-admin/firestore';
import type {EpochMs} from '../../../src/entities/fields';
import {getCollection} from '../core/collections';

/** `signInCodes/{id}`, where `id` is the hash of the phone number: the latest code sent to that number. */
export interface SignInCode {
    salt: string;
    codeHash: string;
    /** Attempts are counted by distinct code, so a retry is free and a reused request id gains nothing. */
    wrongCodeHashes: string[];
    sendRequestId: string;
    /** The request that used the code. Only a retry of that request can present it again. */
    verifyRequestId: string | null;
    expiresAt: EpochMs;
}

/** Keeps phone numbers and IP addresses out of document paths, which error logs quote. */
export function hashIdentifier(identifier: string): string {
    return createHash('sha256').update(identifier).digest('hex');
}

export function hashCode(code: string, salt: string): string {
    return createHmac('sha256', salt).update(code).digest('hex');
}

export function getSignInCodes(firestore: Firestore) {
    return getCollection<SignInCode>(firestore, 'signInCodes');
}

export function getSignInCodeReference(firestore: Firestore, phone: string) {
    return getSignInCodes(firestore).doc(hashIdentifier(phone));
}
