import type {ComponentType, Ref} from 'react';
import type {StyleProp, ViewStyle} from 'react-native';

import type {PermissionAdapter} from './PermissionAdapter';

export interface ViewfinderHandle {
    /** Resolves to the URI of a temporary JPEG. Pass it to `compressPhoto` before storing or sending it. */
    takePhoto(): Promise<string>;
}

export interface ViewfinderProps {
    ref?: Ref<ViewfinderHandle>;
    style?: StyleProp<ViewStyle>;
    /** Called when `takePhoto` becomes usable. */
    onReady?: () => void;
    /** Called when the device has no camera or the capture session fails. */
    onError?: (error: Error) => void;
}

export interface CameraAdapter extends PermissionAdapter {
    /** The live image of the back camera, without controls. Mount it only while the permission is `granted`. */
    Viewfinder: ComponentType<ViewfinderProps>;
}
