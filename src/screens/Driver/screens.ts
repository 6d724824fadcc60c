import type {NoProps, ScreenDefinitions} from '../../navigation/ScreenDefinition';
import {CompleteStopScreen} from './CompleteStopScreen';
import {DaysOffScreen} from './DaysOffScreen';
import {HandBackScreen} from './HandBackScreen';
import {ReportIssueScreen} from './ReportIssueScreen';
import {RouteScreen} from './RouteScreen';
import {SuggestOrderScreen} from './SuggestOrderScreen';

export type DriverScreenProps = {
    'Driver/Route': NoProps;
    'Driver/CompleteStop': {routeId: string; stopId: string};
    'Driver/ReportIssue': {routeId: string; stopId: string};
    'Driver/HandBack': {donationId: string};
    'Driver/DaysOff': NoProps;
    'Driver/SuggestOrder': {routeId: string};
};

export const driverScreens: ScreenDefinitions<DriverScreenProps> = {
    'Driver/Route': {presentation: 'push', hasTopBar: false, getComponent: () => RouteScreen},
    'Driver/CompleteStop': {
        title: 'Mark done',
        presentation: 'modal',
        hasTopBar: true,
        getComponent: () => CompleteStopScreen,
    },
    'Driver/ReportIssue': {
        title: 'Report an issue',
        presentation: 'modal',
        hasTopBar: true,
        getComponent: () => ReportIssueScreen,
    },
    'Driver/HandBack': {title: 'Hand back', presentation: 'modal', hasTopBar: true, getComponent: () => HandBackScreen},
    'Driver/DaysOff': {title: 'Days off', presentation: 'push', hasTopBar: true, getComponent: () => DaysOffScreen},
    'Driver/SuggestOrder': {
        title: 'Suggested order',
        presentation: 'modal',
        hasTopBar: true,
        getComponent: () => SuggestOrderScreen,
    },
};
