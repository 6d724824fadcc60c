import type {NoProps, ScreenDefinitions} from '../../navigation/ScreenDefinition';
import {CreditsScreen} from './CreditsScreen';
import {DeleteAccountScreen} from './DeleteAccountScreen';
import {EditScreen} from './EditScreen';
import {OverviewScreen} from './OverviewScreen';

export type ProfileScreenProps = {
    'Profile/Overview': NoProps;
    'Profile/Edit': NoProps;
    'Profile/Credits': NoProps;
    'Profile/DeleteAccount': NoProps;
};

export const profileScreens: ScreenDefinitions<ProfileScreenProps> = {
    'Profile/Overview': {presentation: 'push', hasTopBar: false, getComponent: () => OverviewScreen},
    'Profile/Edit': {title: 'Edit profile', presentation: 'modal', hasTopBar: true, getComponent: () => EditScreen},
    'Profile/Credits': {title: 'Credits', presentation: 'push', hasTopBar: true, getComponent: () => CreditsScreen},
    'Profile/DeleteAccount': {
        title: 'Delete account',
        presentation: 'push',
        hasTopBar: true,
        getComponent: () => DeleteAccountScreen,
    },
};
