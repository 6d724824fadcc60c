import type {ScreenDefinitions} from '../../navigation/ScreenDefinition';
import {ConfirmReceiptScreen} from './ConfirmReceiptScreen';
import {DetailScreen} from './DetailScreen';
import {RequestCancellationScreen} from './RequestCancellationScreen';

export type DonationScreenProps = {
    'Donation/Detail': {donationId: string};
    'Donation/ConfirmReceipt': {donationId: string};
    'Donation/RequestCancellation': {donationId: string};
};

export const donationScreens: ScreenDefinitions<DonationScreenProps> = {
    'Donation/Detail': {presentation: 'push', hasTopBar: false, getComponent: () => DetailScreen},
    'Donation/ConfirmReceipt': {
        title: 'Confirm receipt',
        presentation: 'modal',
        hasTopBar: true,
        getComponent: () => ConfirmReceiptScreen,
    },
    'Donation/RequestCancellation': {
        title: 'Ask to cancel',
        presentation: 'modal',
        hasTopBar: true,
        getComponent: () => RequestCancellationScreen,
    },
};
