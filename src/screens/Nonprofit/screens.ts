import type {NoProps, ScreenDefinitions} from '../../navigation/ScreenDefinition';
import {AssignDriverScreen, type AssignDriverScreenProps} from './AssignDriverScreen';
import {AttentionScreen} from './AttentionScreen';
import {FeedScreen} from './FeedScreen';
import {PickupsScreen} from './PickupsScreen';
import {RoutesScreen} from './RoutesScreen';

export type NonprofitScreenProps = {
    'Nonprofit/Feed': NoProps;
    'Nonprofit/Pickups': NoProps;
    'Nonprofit/AssignDriver': AssignDriverScreenProps;
    'Nonprofit/Attention': NoProps;
    'Nonprofit/Routes': NoProps;
};

export const nonprofitScreens: ScreenDefinitions<NonprofitScreenProps> = {
    'Nonprofit/Feed': {presentation: 'push', hasTopBar: false, getComponent: () => FeedScreen},
    'Nonprofit/Pickups': {presentation: 'push', hasTopBar: false, getComponent: () => PickupsScreen},
    'Nonprofit/AssignDriver': {
        title: 'Assign driver',
        presentation: 'modal',
        hasTopBar: true,
        getComponent: () => AssignDriverScreen,
    },
    'Nonprofit/Attention': {
        title: 'Needs attention',
        presentation: 'push',
        hasTopBar: true,
        getComponent: () => AttentionScreen,
    },
    'Nonprofit/Routes': {title: 'Routes', presentation: 'push', hasTopBar: true, getComponent: () => RoutesScreen},
};
