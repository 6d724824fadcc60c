import path from 'node:path';
import {defineSecret, defineString} from 'firebase-functions/params';
import {systemClock} from './core/systemClock';
import {createFunctions} from './createFunctions';
import {createGatewayPushSender} from './gateways/createGatewayPushSender';
import {createGatewaySmsSender} from './gateways/createGatewaySmsSender';
import {createIndexGeocoder} from './geocoding/createIndexGeocoder';
import {createSignInPolicy} from './signIn/createSignInPolicy';

const smsGatewayUrl = defineString('SMS_GATEWAY_URL', {description: 'The URL to which sign-in codes are posted'});
const smsGatewaySecret = defineSecret('SMS_GATEWAY_SECRET');
const pushGatewayUrl = defineString('PUSH_GATEWAY_URL', {
    description: 'The URL to which push messages are posted; empty for none',
});
const pushGatewaySecret = defineSecret('PUSH_GATEWAY_SECRET');
const signInCountries = defineString('SIGN_IN_COUNTRIES', {
    description: 'Comma-separated ISO 3166-1 alpha-2 codes of the countries to which sign-in codes are sent',
    default: 'US,CA',
});

export const {api, onBroadcastCreated, onUserDeleted, runScheduledJobs} = createFunctions(
    {
        smsSender: createGatewaySmsSender(() => ({url: smsGatewayUrl.value(), secret: smsGatewaySecret.value()})),
        pushSender: createGatewayPushSender(() => ({url: pushGatewayUrl.value(), secret: pushGatewaySecret.value()})),
        // The build writes the index beside the bundle.
        geocoder: createIndexGeocoder(path.join(__dirname, 'geocoderIndex.json')),
        clock: systemClock,
        getSignInPolicy: () => createSignInPolicy(signInCountries.value().split(',')),
    },
    [smsGatewaySecret, pushGatewaySecret],
);
