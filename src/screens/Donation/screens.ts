import type {ScreenDefinitions} from '../../navigation/ScreenDefinition';
import {DetailScreen} from './DetailScreen';

export type DonationScreenProps = {
    'Donation/Detail': {donationId: string};
};

export const donationScreens: ScreenDefinitions<DonationScreenProps> = {
    'Donation/Detail': {presentation: 'push', hasTopBar: false, getComponent: () => DetailScreen},
};
