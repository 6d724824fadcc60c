import type {Firestore} from 'firebase-admin/firestore';
import type {PushSender, SmsSender} from '../../functions/src/core/Dependencies';
import type {EpochMs} from '../../src/entities/fields';

export const SMS_COLLECTION = 'devSmsMessages';
export const PUSH_COLLECTION = 'devPushMessages';

export interface RecordedSmsMessage {
    phone: string;
    text: string;
    sentAt: EpochMs;
}

export function createRecordingSmsSender(getFirestore: () => Firestore): SmsSender {
    return {
        async send(phone, text) {
            const message: RecordedSmsMessage = {phone, text, sentAt: Date.now()};
            await getFirestore().collection(SMS_COLLECTION).add(message);
        },
    };
}

export function createRecordingPushSender(getFirestore: () => Firestore): PushSender {
    return {
        async send(token, title, body, data) {
            await getFirestore().collection(PUSH_COLLECTION).add({token, title, body, data, sentAt: Date.now()});
        },
    };
}
