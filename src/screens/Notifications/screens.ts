import type {NoProps, ScreenDefinitions} from '../../navigation/ScreenDefinition';
import {ListScreen} from './ListScreen';

export type NotificationsScreenProps = {
    'Notifications/List': NoProps;
};

export const notificationsScreens: ScreenDefinitions<NotificationsScreenProps> = {
    'Notifications/List': {presentation: 'push', hasTopBar: false, getComponent: () => ListScreen},
};
