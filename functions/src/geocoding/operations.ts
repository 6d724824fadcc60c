import {requireUserId, type OperationHandlers} from '../core/defineOperation';
import {resolveAddress} from './resolveAddress';

// Role Setup calls these before a profile exists, and they read only public data, so an ID token suffices.
export const geocodingHandlers = {
    async geocodeAddress(request, {text, countryCode}) {
        requireUserId(request);
        return {candidates: request.dependencies.geocoder.geocode(text, countryCode)};
    },

    async resolveAddress(request, {address}) {
        requireUserId(request);
        return {address: resolveAddress(request.dependencies, address)};
    },
} satisfies Partial<OperationHandlers>;
