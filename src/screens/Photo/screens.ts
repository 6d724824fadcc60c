import type {ScreenDefinitions} from '../../navigation/ScreenDefinition';
import {CameraScreen, type CameraScreenProps} from './CameraScreen';
import {ViewerScreen, type ViewerScreenProps} from './ViewerScreen';

export type PhotoScreenProps = {
    'Photo/Camera': CameraScreenProps;
    'Photo/Viewer': ViewerScreenProps;
};

const MEDIA_SCREEN_OPTIONS = {presentation: 'modal', hasTopBar: false, statusBarStyle: 'light'} as const;

export const photoScreens: ScreenDefinitions<PhotoScreenProps> = {
    'Photo/Camera': {...MEDIA_SCREEN_OPTIONS, getComponent: () => CameraScreen},
    'Photo/Viewer': {...MEDIA_SCREEN_OPTIONS, getComponent: () => ViewerScreen},
};
