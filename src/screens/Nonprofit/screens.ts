import type {NoProps, ScreenDefinitions} from '../../navigation/ScreenDefinition';
import {AssignDriverScreen} from './AssignDriverScreen';
import {FeedScreen} from './FeedScreen';
import {PickupsScreen} from './PickupsScreen';

export type NonprofitScreenProps = {
    'Nonprofit/Feed': NoProps;
    'Nonprofit/Pickups': NoProps;
    'Nonprofit/AssignDriver': {donationIds: string[]};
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
};
