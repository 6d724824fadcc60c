import type {NoProps, ScreenDefinitions} from '../../navigation/ScreenDefinition';
import {CameraScreen} from './CameraScreen';
import {ViewerScreen} from './ViewerScreen';

export type PhotoScreenProps = {
    'Photo/Camera': NoProps;
    'Photo/Viewer': NoProps;
};

export const photoScreens: ScreenDefinitions<PhotoScreenProps> = {
    'Photo/Camera': {
        presentation: 'modal',
        hasTopBar: false,
        statusBarStyle: 'light',
        getComponent: () => CameraScreen,
    },
    'Photo/Viewer': {title: 'Photo', presentation: 'modal', hasTopBar: true, getComponent: () => ViewerScreen},
};
