import type {NoProps, ScreenDefinitions} from '../../navigation/ScreenDefinition';
import {DonationFormScreen} from './DonationFormScreen';
import {HomeScreen} from './HomeScreen';
import {WeeklyScreen} from './WeeklyScreen';

export type DonorScreenProps = {
    'Donor/Home': NoProps;
    'Donor/DonationForm': {donationId?: string; copyFromDonationId?: string};
    'Donor/Weekly': NoProps;
};

export const donorScreens: ScreenDefinitions<DonorScreenProps> = {
    'Donor/Home': {presentation: 'push', hasTopBar: false, getComponent: () => HomeScreen},
    'Donor/DonationForm': {
        title: 'New donation',
        presentation: 'modal',
        hasTopBar: true,
        getComponent: () => DonationFormScreen,
    },
    'Donor/Weekly': {
        title: 'Weekly donations',
        presentation: 'push',
        hasTopBar: true,
        getComponent: () => WeeklyScreen,
    },
};
