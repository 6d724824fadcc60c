import {
    findAreas,
    findLocalities,
    findZipLocality,
    type Area,
    type GeocoderIndex,
    type Locality,
} from './GeocoderIndex';
import {hasDigit, type AddressParse} from './parseAddress';
import {joinTokens, type Token} from './tokenizeAddress';

export interface TownMatch {
    parse: AddressParse;
    towns: Locality[];
    /** The index of the town name's first token. */
    startIndex: number;
}

const MAX_TOWN_TOKEN_COUNT = 7;
const DIRECTIONS = new Set('n s e w ne nw se sw'.split(' '));
/** These words precede a street's name, as in "Via Campo" and "Avenue of the Americas". */
const STREET_PREFIXES = new Set('avenida calle camino de del of paseo rue the via'.split(' '));
const STREET_SUFFIXES = new Set(
    `alley ave av avenue blvd boulevard cir circle close court crescent ct dr drive expressway highway hwy lane ln loop
    parkway pike pkwy pl place plaza rd road sq square st street ter terrace trail trl turnpike way`.split(/\s+/),
);

export function isInArea(locality: Locality, area: Area): boolean {
    return locality.countryCode === area.countryCode && (!area.regionCode || locality.regionCode === area.regionCode);
}

/** False when the area's token can be part of the street, as "Ct" is in "12 Oak Ct". */
export function hasExplicitArea({tokens, areaToken}: AddressParse): boolean {
    if (!areaToken) {
        return false;
    }
    const isStreetWord = STREET_SUFFIXES.has(areaToken.text) || DIRECTIONS.has(areaToken.text);
    return !isStreetWord || !tokens.some(token => token.segmentIndex === areaToken.segmentIndex && hasDigit(token));
}

/** `prefix` holds the tokens that precede the town's name in its segment. */
function isTownPrefix(prefix: Token[], parse: AddressParse, town: Locality, defaultCountryCode?: string): boolean {
    const lastWord = prefix.filter(token => !DIRECTIONS.has(token.text)).at(-1);
    if (!lastWord) {
        return prefix.length === 0;
    }
    if (STREET_PREFIXES.has(lastWord.text)) {
        return false;
    }
    const isInAddressCountry = town.countryCode === (parse.area?.countryCode ?? defaultCountryCode);
    if (lastWord === prefix[0] && hasDigit(lastWord)) {
        // "100 Washington" is a house number and a street, but "10115 Berlin" is a postal code and a town.
        const canBePostalCode = prefix.length === 1 && lastWord.text.length >= 4;
        return canBePostalCode && (lastWord.segmentIndex > 0 || (isInAddressCountry && town.countryCode !== 'US'));
    }
    // A leading suffix starts a street name, as in "Avenue Victor Hugo".
    if ((STREET_SUFFIXES.has(lastWord.text) && lastWord !== prefix[0]) || hasDigit(lastWord)) {
        return true;
    }
    const hasDutchPostalCode = town.countryCode === 'NL' && /\d{4}[a-z]{2}$/.test(joinTokens(prefix));
    return hasDutchPostalCode || (hasExplicitArea(parse) && prefix.some(hasDigit));
}

/** In "Unknownville, Indiana" and "Indiana 46204", the name is the state and not the town of Indiana, PA. */
function isAreaName(index: GeocoderIndex, parse: AddressParse, startIndex: number): boolean {
    const areas = findAreas(index, joinTokens(parse.tokens.slice(startIndex)));
    if (parse.area || areas.length === 0) {
        return false;
    }
    const previousSegmentIndex = parse.tokens[startIndex - 1]?.segmentIndex;
    const followsStreet = parse.tokens.some(token => token.segmentIndex === previousSegmentIndex && hasDigit(token));
    const zip = findZipLocality(index, parse.postalCode);
    return zip ? areas.some(area => isInArea(zip, area)) : startIndex > 0 && !followsStreet;
}

/** Matches the longest town name at the end of `parse.tokens` that is not part of a street name. */
export function matchTown(index: GeocoderIndex, parse: AddressParse, defaultCountryCode?: string): TownMatch | null {
    const {tokens, area} = parse;
    const segmentIndex = tokens.at(-1)?.segmentIndex;
    const segmentStartIndex = tokens.findIndex(token => token.segmentIndex === segmentIndex);
    const firstIndex = Math.max(0, segmentStartIndex, tokens.length - MAX_TOWN_TOKEN_COUNT);
    for (let startIndex = firstIndex; startIndex < tokens.length; startIndex++) {
        const prefix = tokens.slice(segmentStartIndex, startIndex);
        const leadingZip =
            prefix.length === 1 ? findZipLocality(index, joinTokens(prefix).match(/^\d{5}$/)?.[0]) : undefined;
        const towns = findLocalities(index, joinTokens(tokens.slice(startIndex))).filter(
            town =>
                (!area || isInArea(town, area)) &&
                (town.town === leadingZip?.town || isTownPrefix(prefix, parse, town, defaultCountryCode)),
        );
        if (towns.length > 0 && !isAreaName(index, parse, startIndex)) {
            return {parse, towns, startIndex};
        }
    }
    return null;
}
