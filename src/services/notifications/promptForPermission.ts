import type {ActiveUser} from '../../entities/User';
import {logFailure} from '../../utils/logFailure';
import type {Services} from '../createServices';
import {buildDonorActiveQuery} from '../queries/donationQueries';

/**
 * Shows the system prompt when the user first has something to be told about: staff and drivers at once, a donor with
 * the first active donation. Returns a function that cancels the wait.
 */
export function promptForPermission(
    {adapters: {localNotifications}, liveQueries}: Services,
    user: ActiveUser,
): () => void {
    let hasPrompted = false;

    async function promptOnce() {
        hasPrompted = true;
        if ((await localNotifications.getPermission()) === 'undetermined') {
            await localNotifications.requestPermission();
        }
    }

    if (user.role !== 'donor') {
        void logFailure('requestNotificationPermission', promptOnce());
        return () => {};
    }
    return liveQueries.watchQuery(buildDonorActiveQuery(user.id), ({items}) => {
        if (items?.length && !hasPrompted) {
            void logFailure('requestNotificationPermission', promptOnce());
        }
    });
}
