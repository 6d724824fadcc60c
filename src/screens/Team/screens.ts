import type {NoProps, ScreenDefinitions} from '../../navigation/ScreenDefinition';
import {MembersScreen} from './MembersScreen';

export type TeamScreenProps = {
    'Team/Members': NoProps;
};

export const teamScreens: ScreenDefinitions<TeamScreenProps> = {
    'Team/Members': {title: 'Team', presentation: 'push', hasTopBar: true, getComponent: () => MembersScreen},
};
