import {deleteUser, signInWithCustomToken, signOut} from 'firebase/auth';
import {doc, updateDoc} from 'firebase/firestore';
import type {Preferences} from '../entities/User';
import {selectIsOffline} from '../stores/createConnectionStore';
import {logFailure} from '../utils/logFailure';
import {withTimeout} from '../utils/withTimeout';
import {awaitAuthCall} from './awaitAuthCall';
import type {DataServices} from './createDataServices';
import {createTimeoutError} from './createOperationCaller';

const CLEAR_PUSH_TOKEN_TIMEOUT_MS = 3_000;

/** Firebase Auth, and the fields of the user's own document that the client may write. */
export function createAccountService(
    {firebase: {auth, firestore}, session, connection}: DataServices,
    getPushToken: () => Promise<string>,
) {
    async function clearPushToken() {
        const {user} = session.getState();
        // The stored token can belong to another device of the same user.
        if (!user || user.pushToken !== (await getPushToken())) {
            return;
        }
        const write = updateDoc(doc(firestore, 'users', user.id), {pushToken: null});
        await withTimeout(write, CLEAR_PUSH_TOKEN_TIMEOUT_MS, () => createTimeoutError('clearPushToken'));
    }

    return {
        signIn: (customToken: string) => awaitAuthCall('signIn', signInWithCustomToken(auth, customToken)),

        /** The E.164 number that receives the sign-in codes. It can differ from the profile's contact number. */
        getSignInPhone: () => auth.currentUser?.phoneNumber ?? null,

        /** Offline, the push token stays on the server. `startNotifications` deletes it from the device in any case. */
        async signOut(): Promise<void> {
            if (!selectIsOffline(connection.getState())) {
                await logFailure('clearPushToken', clearPushToken());
            }
            await signOut(auth);
        },

        /** Rejects with the code `unauthenticated` when Firebase requires a recent sign-in. */
        async deleteAccount(): Promise<void> {
            await auth.authStateReady();
            if (auth.currentUser) {
                await awaitAuthCall('deleteUser', deleteUser(auth.currentUser));
            }
        },

        /** The session reflects the change at once. The promise settles when the server has answered. */
        updatePreference<Name extends keyof Preferences>(userId: string, name: Name, value: Preferences[Name]) {
            return updateDoc(doc(firestore, 'users', userId), {[`preferences.${name}`]: value});
        },
    };
}
