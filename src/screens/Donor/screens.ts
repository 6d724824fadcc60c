import type {NoProps, ScreenDefinitions} from '../../navigation/ScreenDefinition';
import {DonationFormScreen, type DonationFormScreenProps} from './DonationFormScreen';
import {HomeScreen} from './HomeScreen';
import {SeriesDetailScreen} from './SeriesDetailScreen';
import {SeriesFormScreen} from './SeriesFormScreen';
import {WeeklyScreen} from './WeeklyScreen';

export type DonorScreenProps = {
    'Donor/Home': NoProps;
    'Donor/DonationForm': DonationFormScreenProps;
    'Donor/Weekly': NoProps;
    'Donor/SeriesDetail': {seriesId: string};
    'Donor/SeriesForm': {seriesId?: string};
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
    'Donor/SeriesDetail': {
        title: 'Weekly donation',
        presentation: 'push',
        hasTopBar: true,
        getComponent: () => SeriesDetailScreen,
    },
    'Donor/SeriesForm': {
        title: 'New weekly donation',
        presentation: 'modal',
        hasTopBar: true,
        getComponent: () => SeriesFormScreen,
    },
};
