const DEFAULT_COUNTRY_CODE = 'US';

export function getDeviceLocale(): string {
    return new Intl.DateTimeFormat().resolvedOptions().locale;
}

/** The country in which a phone number or address without one is read. */
export function getDeviceCountryCode(): string {
    return /-([A-Z]{2})\b/.exec(getDeviceLocale())?.[1] ?? DEFAULT_COUNTRY_CODE;
}
