import {act, fireEvent, screen} from '@testing-library/react-native';
import {AppState} from 'react-native';
import {CameraScreen} from '../../src/screens/Photo/CameraScreen';
import {createFakeAdapters, FAKE_PHOTO_URI} from '../../test/fakeAdapters';
import {renderScreen} from '../../test/renderScreen';

function renderCamera(promptResponse = 'granted') {
    const adapters = createFakeAdapters();
    adapters.camera.permission.promptResponse = promptResponse;
    const onPhoto = jest.fn();
    return {...renderScreen(<CameraScreen onPhoto={onPhoto} />, {services: {adapters}}), onPhoto};
}

async function pressButtonOnceEnabled(name) {
    const button = await screen.findByRole('button', {name, disabled: false});
    await act(async () => fireEvent.press(button));
}

test('a double tap on "Use photo" hands over one photo', async () => {
    const {onPhoto} = renderCamera();
    await pressButtonOnceEnabled('Take photo');

    await pressButtonOnceEnabled('Use photo');
    await pressButtonOnceEnabled('Use photo');

    expect(onPhoto.mock.calls).toEqual([[FAKE_PHOTO_URI]]);
});

test('"Retake" discards the photo and returns to the shutter', async () => {
    const {onPhoto} = renderCamera();
    await pressButtonOnceEnabled('Take photo');

    await pressButtonOnceEnabled('Retake');

    expect(await screen.findByRole('button', {name: 'Take photo'})).toBeOnTheScreen();
    expect(onPhoto).not.toHaveBeenCalled();
});

test('the back button returns from the review to the shutter', async () => {
    const {pressBack} = renderCamera();
    await pressButtonOnceEnabled('Take photo');

    await pressBack();

    expect(await screen.findByRole('button', {name: 'Take photo'})).toBeOnTheScreen();
});

test('a denied permission links to Settings', async () => {
    const {adapters} = renderCamera('denied');
    const openAppSettings = jest.spyOn(adapters.links, 'openAppSettings');

    await pressButtonOnceEnabled('Open Settings');

    expect(openAppSettings).toHaveBeenCalled();
});

test('the camera starts when the user returns from granting the permission', async () => {
    const {adapters} = renderCamera('denied');
    await screen.findByText('Camera access is off');

    adapters.camera.permission.status = 'granted';
    await act(async () => AppState.addEventListener.mock.lastCall[1]('active'));

    expect(await screen.findByRole('button', {name: 'Take photo'})).toBeOnTheScreen();
});
