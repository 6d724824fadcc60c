import {render} from '@testing-library/react-native';
import {createRef} from 'react';
import {VisionCamera} from 'react-native-vision-camera';

import {nativeCamera} from '../../src/adapters/native/nativeCamera';

jest.mock('react-native-vision-camera', () => ({
    Camera: 'Camera',
    CommonResolutions: {},
    VisionCamera: {requestCameraPermission: jest.fn()},
    usePhotoOutput: () => ({capturePhotoToFile: async () => ({filePath: '/data/cache/photo.jpg'})}),
}));

test.each([
    ['not-determined', 'undetermined'],
    ['authorized', 'granted'],
    ['denied', 'denied'],
    ['restricted', 'denied'],
])('maps the camera status %s to %s', async (status, expectedStatus) => {
    VisionCamera.cameraPermissionStatus = status;

    expect(await nativeCamera.getPermission()).toBe(expectedStatus);
});

test.each([
    [true, 'granted'],
    [false, 'denied'],
])('maps the prompt result %s to %s', async (isGranted, expectedStatus) => {
    VisionCamera.requestCameraPermission.mockResolvedValue(isGranted);

    expect(await nativeCamera.requestPermission()).toBe(expectedStatus);
});

test('converts the captured file path to a URI', async () => {
    const ref = createRef();
    render(<nativeCamera.Viewfinder ref={ref} />);

    expect(await ref.current.takePhoto()).toBe('file:///data/cache/photo.jpg');
});
