import type {NoProps, ScreenDefinitions} from '../../navigation/ScreenDefinition';
import {MembersScreen} from './MembersScreen';
import {OrganizationScreen} from './OrganizationScreen';

export type TeamScreenProps = {
    'Team/Members': NoProps;
    'Team/Organization': NoProps;
};

export const teamScreens: ScreenDefinitions<TeamScreenProps> = {
    'Team/Members': {title: 'Team', presentation: 'push', hasTopBar: true, getComponent: () => MembersScreen},
    'Team/Organization': {
        title: 'Edit organization',
        presentation: 'modal',
        hasTopBar: true,
        getComponent: () => OrganizationScreen,
    },
};
