import type {Adapters} from './adapters/Adapters';
import type {AppConfig} from './adapters/AppConfig';
import type {NavigationRoot} from './adapters/NavigationAdapter';
import {createToastStore} from './components/createToastStore';
import {createScreenWrapper} from './createScreenWrapper';
import {createServices} from './services/createServices';
import type {Session} from './stores/createSessionStore';

/** Null keeps the current root: the launch screen at start-up, or the sign-in form while the profile loads. */
function getNavigationRoot(session: Session): NavigationRoot | null {
    switch (session.status) {
        case 'loading':
            return null;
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

    adapters.navigation.registerScreens(createScreenWrapper(services, toastStore));
    services.session.subscribe(session => {
        const root = getNavigationRoot(session);
        if (root) {
            adapters.navigation.setRoot(root);
        }
    });
}
