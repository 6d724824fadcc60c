import {Platform} from 'react-native';
import Geolocation from 'react-native-geolocation-service';
import {checkMultiple, type Permission, PERMISSIONS, requestMultiple, RESULTS} from 'react-native-permissions';

import type {DevicePosition, LocationAdapter} from '../LocationAdapter';
import type {PermissionStatus} from '../PermissionStatus';

const POSITION_TIMEOUT_MS = 15_000;
const MAX_POSITION_AGE_MS = 10_000;

/** Android requires both to be requested together, and lets the user grant only the approximate one. */
function listPermissions(): Permission[] {
    return Platform.OS === 'ios'
        ? [PERMISSIONS.IOS.LOCATION_WHEN_IN_USE]
        : [PERMISSIONS.ANDROID.ACCESS_FINE_LOCATION, PERMISSIONS.ANDROID.ACCESS_COARSE_LOCATION];
}

// The geolocation library cannot read the iOS permission without prompting for it.
async function getPermission(): Promise<PermissionStatus> {
    const results = Object.values(await checkMultiple(listPermissions()));
    if (results.includes(RESULTS.GRANTED)) {
        return 'granted';
    }
    // In react-native-permissions, DENIED means "can be requested" and BLOCKED means "cannot".
    return results.includes(RESULTS.DENIED) ? 'undetermined' : 'denied';
}

async function requestPermission(): Promise<PermissionStatus> {
    // Android would otherwise ask a user who chose the approximate location for the precise one, on each request.
    if ((await getPermission()) === 'granted') {
        return 'granted';
    }
    const results = Object.values(await requestMultiple(listPermissions()));
    return results.includes(RESULTS.GRANTED) ? 'granted' : 'denied';
}

function getCurrentPosition({isSilent} = {isSilent: false}): Promise<DevicePosition> {
    return new Promise((resolve, reject) => {
        Geolocation.getCurrentPosition(
            ({coords}) => resolve({lat: coords.latitude, lng: coords.longitude, accuracyMeters: coords.accuracy}),
            ({code, message}) => reject(new Error(`Position unavailable: code=${code} message=${message}`)),
            {
                accuracy: {android: 'high', ios: 'nearestTenMeters'},
                timeout: POSITION_TIMEOUT_MS,
                maximumAge: MAX_POSITION_AGE_MS,
                showLocationDialog: !isSilent,
                // Android would otherwise refuse a user who has GPS on and Google's location accuracy off.
                forceRequestLocation: true,
            },
        );
    });
}

export const nativeLocation: LocationAdapter = {getPermission, requestPermission, getCurrentPosition};
