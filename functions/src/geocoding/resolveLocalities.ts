import {calculateDistanceKm} from '../../../src/domain/calculateDistanceKm';
import {findZipLocality, type GeocoderIndex, type Locality} from './GeocoderIndex';
import {hasExplicitArea, isInArea, matchTown, type TownMatch} from './matchTown';
import {parseAddress, type AddressParse} from './parseAddress';
import type {Token} from './tokenizeAddress';

/** A ZIP code's postal town often differs from the typed suburb, so the two conflict only beyond this distance. */
const MAX_ZIP_TO_TOWN_KM = 40;
const MIN_FOREIGN_TOWN_POPULATION = 100_000;

/** Keeps a foreign town only if it is a city larger than every domestic town of that name. */
function preferDomesticTowns(towns: Locality[], countryCode: string): Locality[] {
    const domesticPopulations = towns.filter(town => town.countryCode === countryCode).map(town => town.population);
    const minPopulation = Math.max(MIN_FOREIGN_TOWN_POPULATION, ...domesticPopulations);
    return towns.filter(town => town.countryCode === countryCode || town.population > minPopulation);
}

function selectTowns(matches: TownMatch[], defaultCountryCode?: string): Locality[] {
    const minStartIndex = Math.min(...matches.map(match => match.startIndex));
    return matches
        .filter(match => match.startIndex === minStartIndex)
        .flatMap(({parse, towns}) =>
            parse.area || !defaultCountryCode ? towns : preferDomesticTowns(towns, defaultCountryCode),
        )
        .sort((first, second) => second.population - first.population);
}

function isZipOfTown(zip: Locality, town: Locality): boolean {
    return (
        town.countryCode === 'US' && (zip.town === town.town || calculateDistanceKm(zip, town) <= MAX_ZIP_TO_TOWN_KM)
    );
}

function resolveWithoutTown(index: GeocoderIndex, parses: AddressParse[], defaultCountryCode = 'US'): Locality[] {
    const areaParses = parses.filter(hasExplicitArea);
    const minTokenCount = Math.min(...areaParses.map(parse => parse.tokens.length));
    const longestParses = areaParses.filter(parse => parse.tokens.length === minTokenCount);
    for (const {postalCode, area} of longestParses.length > 0 ? longestParses : parses.slice(0, 1)) {
        const zip = findZipLocality(index, postalCode);
        const isConfirmed = postalCode?.length === 5 || area?.regionCode !== undefined;
        if (zip && isConfirmed && isInArea(zip, area ?? {countryCode: defaultCountryCode})) {
            return [zip];
        }
    }
    return [];
}

/** Combines the town, area and ZIP code at the end of `tokens`. Conflicting parts give one locality each. */
export function resolveLocalities(index: GeocoderIndex, tokens: Token[], defaultCountryCode?: string): Locality[] {
    const parses = parseAddress(index, tokens);
    const matches = parses
        .flatMap(parse => matchTown(index, parse, defaultCountryCode) ?? [])
        .sort((first, second) => first.startIndex - second.startIndex);
    const towns = selectTowns(matches, defaultCountryCode);
    const [longestMatch] = matches;
    if (!longestMatch || towns.length === 0) {
        return resolveWithoutTown(index, parses, defaultCountryCode);
    }

    const {area, postalCode = tokens[longestMatch.startIndex - 1]?.text.match(/^\d{5}$/)?.[0]} = longestMatch.parse;
    const zip = findZipLocality(index, postalCode);
    if (!zip) {
        return towns;
    }
    if (towns.some(town => isZipOfTown(zip, town))) {
        return [zip];
    }
    const hasTrailingZip = longestMatch.parse.postalCode?.length === 5;
    const isUsAddress = (area?.countryCode ?? defaultCountryCode ?? 'US') === 'US';
    return hasTrailingZip && isUsAddress ? [zip, ...towns] : towns;
}
