import type {Area} from '../../functions/src/geocoding/GeocoderIndex';
import {buildNameKey} from '../../functions/src/geocoding/tokenizeAddress';
import {COUNTRY_ALIASES, STATE_ABBREVIATIONS} from './aliases';
import type {ZipCode} from './readZipCodes';
import {NON_US_REGIONS} from './regions';

function listCountryNames(countryCode: string): string[] {
    const nationalLanguage = new Intl.Locale(`und-${countryCode}`).maximize().language;
    return ['en', nationalLanguage]
        .flatMap(language => new Intl.DisplayNames([language, 'en'], {type: 'region'}).of(countryCode) ?? [])
        .concat(COUNTRY_ALIASES[countryCode] ?? []);
}

export function buildAreasByKey(zipCodes: ZipCode[], countryCodes: Set<string>): Record<string, Area[]> {
    const areasByKey: Record<string, Area[]> = {};
    function addArea(area: Area, names: string[]): void {
        for (const key of new Set(names.map(buildNameKey))) {
            (areasByKey[key] ??= []).push(area);
        }
    }

    for (const [regionCode, stateName] of new Map(zipCodes.map(zip => [zip.regionCode, zip.stateName]))) {
        addArea({countryCode: 'US', regionCode}, [regionCode, stateName, ...(STATE_ABBREVIATIONS[regionCode] ?? [])]);
    }
    for (const {countryCode, regionCode, name} of NON_US_REGIONS) {
        addArea({countryCode, regionCode}, [regionCode, name]);
    }
    for (const countryCode of countryCodes) {
        // Other ISO codes collide with states and street words: CA, PA, ST.
        const codes = ['US', 'GB', 'PR'].includes(countryCode) ? [countryCode] : [];
        addArea({countryCode}, [...listCountryNames(countryCode), ...codes]);
    }
    return areasByKey;
}
