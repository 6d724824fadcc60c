import type {NoProps, ScreenDefinitions} from '../../navigation/ScreenDefinition';
import {ExportScreen} from './ExportScreen';
import {ReceiptScreen} from './ReceiptScreen';
import {SummaryScreen} from './SummaryScreen';
import {YearlyListScreen} from './YearlyListScreen';
import {YearlySummaryScreen} from './YearlySummaryScreen';

export type ImpactScreenProps = {
    'Impact/Summary': NoProps;
    'Impact/Receipt': {donationId: string};
    'Impact/YearlyList': NoProps;
    'Impact/YearlySummary': {orgId: string; donorReference: string; year: number};
    'Impact/Export': NoProps;
};

export const impactScreens: ScreenDefinitions<ImpactScreenProps> = {
    'Impact/Summary': {presentation: 'push', hasTopBar: false, getComponent: () => SummaryScreen},
    'Impact/Receipt': {title: 'Receipt', presentation: 'modal', hasTopBar: true, getComponent: () => ReceiptScreen},
    'Impact/YearlyList': {
        title: 'Yearly summaries',
        presentation: 'push',
        hasTopBar: true,
        getComponent: () => YearlyListScreen,
    },
    'Impact/YearlySummary': {
        title: 'Yearly summary',
        presentation: 'modal',
        hasTopBar: true,
        getComponent: () => YearlySummaryScreen,
    },
    'Impact/Export': {title: 'Export', presentation: 'modal', hasTopBar: true, getComponent: () => ExportScreen},
};
