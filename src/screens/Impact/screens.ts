import type {NoProps, ScreenDefinitions} from '../../navigation/ScreenDefinition';
import {ReceiptScreen} from './ReceiptScreen';
import {SummaryScreen} from './SummaryScreen';

export type ImpactScreenProps = {
    'Impact/Summary': NoProps;
    'Impact/Receipt': {donationId: string};
};

export const impactScreens: ScreenDefinitions<ImpactScreenProps> = {
    'Impact/Summary': {presentation: 'push', hasTopBar: false, getComponent: () => SummaryScreen},
    'Impact/Receipt': {title: 'Receipt', presentation: 'modal', hasTopBar: true, getComponent: () => ReceiptScreen},
};
