import type {Adapters} from './adapters/Adapters';
import type {AppConfig} from './adapters/AppConfig';
import type {NavigationRoot} from './adapters/NavigationAdapter';
import {createToastStore} from './components/createToastStore';
import {createScreenWrapper} from './createScreenWrapper';
import {createServices} from './services/createServices';
import {startNotifications} from './services/notifications/startNotifications';
import {selectIsOffline} from './stores/createConnectionStore';
import type {Session} from './stores/createSessionStore';

/** Null keeps the current root: the launch screen at start-up, or the sign-in form while the profile loads. */
function getNavigationRoot(session: Session, isOffline: boolean): NavigationRoot | null {
    switch (session.status) {
        case 'loading':
            // The launch screen explains a profile that cannot be loaded, and offers Retry.
            return isOffline ? {screenName: 'Onboarding/Launch'} : null;
        case 'signedOut':
            return {screenName: 'Onboarding/Welcome'};
        case 'needsRole':
            return {screenName: 'Onboarding/RoleSetup'};
        case 'ready':
            return {role: session.user.role};
    }
}

export function startApp(adapters: Adapters, config: AppConfig): void {
    const services = createServices(adapters, config);
    const toastStore = createToastStore();

    function updateRoot() {
        const root = getNavigationRoot(services.session.getState(), selectIsOffline(services.connection.getState()));
        if (root) {
            adapters.navigation.setRoot(root);
        }
    }

    adapters.navigation.registerScreens(createScreenWrapper(services, toastStore));
    services.session.subscribe(updateRoot);
    services.connection.subscribe(updateRoot);
    startNotifications(services);
}
