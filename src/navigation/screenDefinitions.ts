import {addressScreens, type AddressScreenProps} from '../screens/Address/screens';
import {donationScreens, type DonationScreenProps} from '../screens/Donation/screens';
import {donorScreens, type DonorScreenProps} from '../screens/Donor/screens';
import {driverScreens, type DriverScreenProps} from '../screens/Driver/screens';
import {impactScreens, type ImpactScreenProps} from '../screens/Impact/screens';
import {nonprofitScreens, type NonprofitScreenProps} from '../screens/Nonprofit/screens';
import {notificationsScreens, type NotificationsScreenProps} from '../screens/Notifications/screens';
import {onboardingScreens, type OnboardingScreenProps} from '../screens/Onboarding/screens';
import {photoScreens, type PhotoScreenProps} from '../screens/Photo/screens';
import {profileScreens, type ProfileScreenProps} from '../screens/Profile/screens';
import {teamScreens, type TeamScreenProps} from '../screens/Team/screens';
import type {NoProps, ScreenDefinitions} from './ScreenDefinition';

export type ScreenProps = AddressScreenProps &
    DonationScreenProps &
    DonorScreenProps &
    DriverScreenProps &
    ImpactScreenProps &
    NonprofitScreenProps &
    NotificationsScreenProps &
    OnboardingScreenProps &
    PhotoScreenProps &
    ProfileScreenProps &
    TeamScreenProps;

export type ScreenName = keyof ScreenProps;

/** A screen's name and props. The props may be omitted when none is required. */
export type OpenArguments<Name extends ScreenName> = [
    name: Name,
    ...(NoProps extends ScreenProps[Name] ? [props?: ScreenProps[Name]] : [props: ScreenProps[Name]]),
];

export type OpenScreen = <Name extends ScreenName>(...openArguments: OpenArguments<Name>) => void;

export const screenDefinitions: ScreenDefinitions<ScreenProps> = {
    ...addressScreens,
    ...donationScreens,
    ...donorScreens,
    ...driverScreens,
    ...impactScreens,
    ...nonprofitScreens,
    ...notificationsScreens,
    ...onboardingScreens,
    ...photoScreens,
    ...profileScreens,
    ...teamScreens,
};
