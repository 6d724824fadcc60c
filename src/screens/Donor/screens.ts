import type {NoProps, ScreenDefinitions} from '../../navigation/ScreenDefinition';
import {DonationFormScreen} from './DonationFormScreen';
import {HomeScreen} from './HomeScreen';

export type DonorScreenProps = {
    'Donor/Home': NoProps;
    'Donor/DonationForm': {donationId?: string; copyFromDonationId?: string};
};

export const donorScreens: ScreenDefinitions<DonorScreenProps> = {
    'Donor/Home': {presentation: 'push', hasTopBar: false, getComponent: () => HomeScreen},
    'Donor/DonationForm': {
        title: 'New donation',
        presentation: 'modal',
        hasTopBar: true,
        getComponent: () => DonationFormScreen,
    },
};
