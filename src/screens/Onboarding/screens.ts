import type {NoProps, ScreenDefinitions} from '../../navigation/ScreenDefinition';
import {LaunchScreen} from './LaunchScreen';
import {RoleSetupScreen} from './RoleSetupScreen';
import {SignInScreen} from './SignInScreen';
import {WelcomeScreen} from './WelcomeScreen';

export type OnboardingScreenProps = {
    'Onboarding/Launch': NoProps;
    'Onboarding/Welcome': NoProps;
    'Onboarding/SignIn': {isNewAccount?: boolean};
    'Onboarding/RoleSetup': NoProps;
};

export const onboardingScreens: ScreenDefinitions<OnboardingScreenProps> = {
    'Onboarding/Launch': {
        presentation: 'push',
        hasTopBar: false,
        statusBarStyle: 'light',
        getComponent: () => LaunchScreen,
    },
    'Onboarding/Welcome': {
        presentation: 'push',
        hasTopBar: false,
        statusBarStyle: 'light',
        getComponent: () => WelcomeScreen,
    },
    'Onboarding/SignIn': {title: 'Sign in', presentation: 'push', hasTopBar: true, getComponent: () => SignInScreen},
    'Onboarding/RoleSetup': {presentation: 'push', hasTopBar: false, getComponent: () => RoleSetupScreen},
};
