import {LIMITS} from '../../../src/entities/limits';
import type {SignInPolicy} from '../core/Dependencies';

export function createSignInPolicy(allowedCountryCodes: readonly string[]): SignInPolicy {
    return {
        allowedCountryCodes: allowedCountryCodes.map(code => code.trim().toUpperCase()),
        sendsPerCallerPerHour: LIMITS.signInSendsPerCallerPerHour,
        sendsPerCountryPerHour: LIMITS.signInSendsPerCountryPerHour,
    };
}
