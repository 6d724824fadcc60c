import {logFailure} from '../../utils/logFailure';
import type {Services} from '../createServices';
import {openNotification} from './openNotification';
import {promptForPermission} from './promptForPermission';
import {watchPushToken} from './watchPushToken';
import {watchUnreadNotifications} from './watchUnreadNotifications';

/** Runs the notification tasks while a user with a role is signed in, and clears the device's notifications after. */
export function startNotifications(services: Services): void {
    const {localNotifications, navigation, pushToken} = services.adapters;
    let stopFunctions: (() => void)[] = [];

    services.session.subscribe((session, previousSession) => {
        if (session.status === previousSession.status && session.userId === previousSession.userId) {
            return;
        }
        stopFunctions.forEach(stop => stop());
        stopFunctions = [];

        if (session.status === 'ready') {
            stopFunctions = [
                watchPushToken(services, session.userId),
                watchUnreadNotifications(services, session.userId),
                promptForPermission(services, session.user),
                // The adapter holds the tap that launched the app until this subscription.
                localNotifications.subscribeToTaps(data => void openNotification(services, navigation, data)),
            ];
        } else if (session.status !== 'loading') {
            void logFailure('cancelNotifications', localNotifications.cancelAll());
        }
        if (session.status === 'signedOut') {
            // After an offline sign-out or a revoked session, the server still holds the token.
            void logFailure('deletePushToken', pushToken.deleteToken());
        }
    });
}
