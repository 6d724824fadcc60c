import type {NoProps, ScreenDefinitions} from '../../navigation/ScreenDefinition';
import {ListScreen} from './ListScreen';
import {SettingsScreen} from './SettingsScreen';

export type NotificationsScreenProps = {
    'Notifications/List': NoProps;
    'Notifications/Settings': NoProps;
};

export const notificationsScreens: ScreenDefinitions<NotificationsScreenProps> = {
    'Notifications/List': {presentation: 'push', hasTopBar: false, getComponent: () => ListScreen},
    'Notifications/Settings': {
        title: 'Notifications',
        presentation: 'push',
        hasTopBar: true,
        getComponent: () => SettingsScreen,
    },
};
