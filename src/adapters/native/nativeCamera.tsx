import {useImperativeHandle} from 'react';
import {Camera, CommonResolutions, usePhotoOutput, VisionCamera} from 'react-native-vision-camera';

import type {CameraAdapter, ViewfinderProps} from '../CameraAdapter';

const PERMISSION_STATUSES = {
    'not-determined': 'undetermined',
    authorized: 'granted',
    denied: 'denied',
    restricted: 'denied',
} as const;

function Viewfinder({ref, style, onReady, onError}: ViewfinderProps) {
    // The photo is reduced to 1280 pixels, so a full-sensor capture would only cost time and memory.
    const photoOutput = usePhotoOutput({targetResolution: CommonResolutions.FHD_4_3, containerFormat: 'jpeg'});

    useImperativeHandle(ref, () => ({
        async takePhoto() {
            const {filePath} = await photoOutput.capturePhotoToFile({}, {});
            return `file://${filePath}`;
        },
    }));

    // Both platforms stop the session while the app is in the background, so it can stay active.
    return (
        <Camera
            isActive
            enableNativeTapToFocusGesture
            device="back"
            outputs={[photoOutput]}
            style={style}
            onStarted={onReady}
            onError={onError}
        />
    );
}

export const nativeCamera: CameraAdapter = {
    Viewfinder,
    getPermission: async () => PERMISSION_STATUSES[VisionCamera.cameraPermissionStatus],
    requestPermission: async () => ((await VisionCamera.requestCameraPermission()) ? 'granted' : 'denied'),
};
