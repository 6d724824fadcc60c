import type {NoProps, ScreenDefinitions} from '../../navigation/ScreenDefinition';
import {OverviewScreen} from './OverviewScreen';

export type ProfileScreenProps = {
    'Profile/Overview': NoProps;
};

export const profileScreens: ScreenDefinitions<ProfileScreenProps> = {
    'Profile/Overview': {presentation: 'push', hasTopBar: false, getComponent: () => OverviewScreen},
};
