import {Platform} from 'react-native';
import Geolocation from 'react-native-geolocation-service';
import {checkMultiple, PERMISSIONS, requestMultiple} from 'react-native-permissions';

import {nativeLocation} from '../../src/adapters/native/nativeLocation';

jest.mock('react-native-geolocation-service', () => ({getCurrentPosition: jest.fn()}));
jest.mock('react-native-permissions', () => require('react-native-permissions/mock'));

const {ACCESS_FINE_LOCATION, ACCESS_COARSE_LOCATION} = PERMISSIONS.ANDROID;
const {LOCATION_WHEN_IN_USE} = PERMISSIONS.IOS;
const approximateOnly = {[ACCESS_FINE_LOCATION]: 'denied', [ACCESS_COARSE_LOCATION]: 'granted'};

beforeEach(() => jest.clearAllMocks());

test.each([
    ['granted', 'granted'],
    ['denied', 'undetermined'],
    ['blocked', 'denied'],
    ['unavailable', 'denied'],
])('maps the library result %s to %s', async (result, expectedStatus) => {
    checkMultiple.mockResolvedValue({[LOCATION_WHEN_IN_USE]: result});

    expect(await nativeLocation.getPermission()).toBe(expectedStatus);
});

test.each([
    ['ios', [LOCATION_WHEN_IN_USE]],
    ['android', [ACCESS_FINE_LOCATION, ACCESS_COARSE_LOCATION]],
])('requests only foreground permissions on %s', async (platform, expectedPermissions) => {
    Platform.OS = platform;
    checkMultiple.mockResolvedValue({});

    await nativeLocation.requestPermission();

    expect(requestMultiple).toHaveBeenCalledWith(expectedPermissions);
});

test('reports a refused prompt as denied even when the system would prompt again', async () => {
    checkMultiple.mockResolvedValue({[ACCESS_FINE_LOCATION]: 'denied'});
    requestMultiple.mockResolvedValue({[ACCESS_FINE_LOCATION]: 'denied'});

    expect(await nativeLocation.requestPermission()).toBe('denied');
});

test('accepts an approximate location without prompting again', async () => {
    checkMultiple.mockResolvedValue(approximateOnly);

    expect(await nativeLocation.requestPermission()).toBe('granted');
    expect(requestMultiple).not.toHaveBeenCalled();
});

test('returns the position with its accuracy', async () => {
    Geolocation.getCurrentPosition.mockImplementation(onSuccess =>
        onSuccess({coords: {latitude: 40.4, longitude: -79.9, accuracy: 8}}),
    );

    expect(await nativeLocation.getCurrentPosition()).toEqual({lat: 40.4, lng: -79.9, accuracyMeters: 8});
});

test('rejects with an Error that names the failure code', async () => {
    Geolocation.getCurrentPosition.mockImplementation((_onSuccess, onError) => onError({code: 3, message: 'Timeout'}));

    await expect(nativeLocation.getCurrentPosition()).rejects.toThrow('code=3');
});

test.each([
    [undefined, true],
    [{isSilent: true}, false],
])('with the options %j, sets showLocationDialog to %s', (options, showLocationDialog) => {
    Geolocation.getCurrentPosition.mockImplementation(() => {});

    void nativeLocation.getCurrentPosition(options);

    expect(Geolocation.getCurrentPosition.mock.lastCall[2]).toMatchObject({showLocationDialog});
});
