import type {User} from '../../entities/User';
import {createRandomId} from '../../utils/createRandomId';
import {logFailure} from '../../utils/logFailure';
import type {Services} from '../createServices';
import {buildUserQuery} from '../queries/documentQueries';

/**
 * Registers this device's push token once, retrying at each later server result of the profile. Following the stored
 * token instead would undo a sign-out, and two devices of one user would overwrite each other without end.
 */
export function watchPushToken({adapters, callOperation, liveQueries}: Services, userId: string): () => void {
    let shouldRegister = true;

    async function registerToken(user: User) {
        shouldRegister = false;
        try {
            const pushToken = await adapters.pushToken.getToken();
            if (pushToken !== user.pushToken) {
                await callOperation('registerPushToken', {pushToken}, {requestId: createRandomId()});
            }
        } catch (error) {
            shouldRegister = true;
            throw error;
        }
    }

    return liveQueries.watchQuery(buildUserQuery(userId), ({status, items: [user] = []}) => {
        if (shouldRegister && status === 'live' && user) {
            void logFailure('registerPushToken', registerToken(user));
        }
    });
}
