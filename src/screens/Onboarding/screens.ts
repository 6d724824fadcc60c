import type {NoProps, ScreenDefinitions} from '../../navigation/ScreenDefinition';
import {DonorSetupScreen} from './DonorSetupScreen';
import {JoinSetupScreen} from './JoinSetupScreen';
import {LaunchScreen} from './LaunchScreen';
import {OrganizationSetupScreen} from './OrganizationSetupScreen';
import {RoleSetupScreen} from './RoleSetupScreen';
import {SignInScreen} from './SignInScreen';
import {WelcomeScreen} from './WelcomeScreen';

export type OnboardingScreenProps = {
    'Onboarding/Launch': NoProps;
    'Onboarding/Welcome': NoProps;
    'Onboarding/SignIn': {isNewAccount?: boolean};
    'Onboarding/RoleSetup': NoProps;
    'Onboarding/DonorSetup': NoProps;
    'Onboarding/OrganizationSetup': NoProps;
    'Onboarding/JoinSetup': NoProps;
};

export const onboardingScreens: ScreenDefinitions<OnboardingScreenProps> = {
    'Onboarding/Launch': {
        presentation: 'push',
        hasTopBar: false,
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
    'Onboarding/DonorSetup': {
        title: 'Donate food',
        presentation: 'push',
        hasTopBar: true,
        getComponent: () => DonorSetupScreen,
    },
    'Onboarding/OrganizationSetup': {
        title: 'Your organization',
        presentation: 'push',
        hasTopBar: true,
        getComponent: () => OrganizationSetupScreen,
    },
    'Onboarding/JoinSetup': {
        title: 'Join a team',
        presentation: 'push',
        hasTopBar: true,
        getComponent: () => JoinSetupScreen,
    },
};
