import type {GeocodeCandidate} from '../../../src/entities/Address';
import {findNearestLocality} from './findNearestLocality';
import {findZipLocality, type GeocoderIndex, type Locality} from './GeocoderIndex';
import {isInArea} from './matchTown';
import {parseAddress} from './parseAddress';
import {resolveLocalities} from './resolveLocalities';
import {tokenizeAddress, type Token} from './tokenizeAddress';

const MAX_TEXT_LENGTH = 500;
const MAX_CANDIDATE_COUNT = 10;
const MIN_LANDMARK_POPULATION = 20_000;

/** Handles trailing text, as in "Pittsburgh PA 15224, back door". The ZIP code must follow its own state. */
function resolveBeforeTrailingText(index: GeocoderIndex, tokens: Token[]): Locality[] {
    for (let tokenCount = tokens.length - 1; tokenCount > 1; tokenCount--) {
        const leadingTokens = tokens.slice(0, tokenCount);
        const zip = findZipLocality(index, leadingTokens.at(-1)?.text.match(/^\d{5}$/)?.[0]);
        if (zip && parseAddress(index, leadingTokens).some(({area}) => area?.regionCode && isInArea(zip, area))) {
            return resolveLocalities(index, leadingTokens);
        }
    }
    return [];
}

/** Handles a region that the index lacks, as in "Leeds, West Yorkshire, UK". */
function resolveWithoutRegion(index: GeocoderIndex, tokens: Token[], defaultCountryCode?: string): Locality[] {
    const parse = parseAddress(index, tokens).at(-1);
    const countryCode = parse?.area?.countryCode ?? defaultCountryCode;
    if (!parse || parse.area?.regionCode || !countryCode || countryCode === 'US') {
        return [];
    }
    const regionSegmentIndex = parse.tokens.at(-1)?.segmentIndex;
    const leadingTokens = parse.tokens.filter(token => token.segmentIndex !== regionSegmentIndex);
    return resolveLocalities(index, leadingTokens, countryCode).filter(town => town.countryCode === countryCode);
}

function buildLabel(index: GeocoderIndex, locality: Locality, localities: Locality[]): string {
    if (/^\d{5}$/.test(locality.key)) {
        return `${locality.town} ${locality.key}`;
    }
    const hasDuplicateLabel = localities.some(other => other !== locality && other.town === locality.town);
    // US reference points are ZIP codes, which have no population.
    const isLandmark = (other: Locality) =>
        other.town !== locality.town && (other.countryCode === 'US' || other.population >= MIN_LANDMARK_POPULATION);
    const landmark = hasDuplicateLabel ? findNearestLocality(index, locality, isLandmark) : null;
    return landmark ? `${locality.town} (near ${landmark.town.replace(/,.*/, '')})` : locality.town;
}

export function geocodeText(index: GeocoderIndex, text: string, countryCode?: string): GeocodeCandidate[] {
    if (text.length > MAX_TEXT_LENGTH) {
        return [];
    }
    const tokens = tokenizeAddress(text);
    const defaultCountryCode = countryCode?.toUpperCase();
    let localities = resolveLocalities(index, tokens, defaultCountryCode);
    if (localities.length === 0) {
        localities = resolveBeforeTrailingText(index, tokens);
    }
    if (localities.length === 0) {
        localities = resolveWithoutRegion(index, tokens, defaultCountryCode);
    }
    return localities.slice(0, MAX_CANDIDATE_COUNT).map(locality => ({
        label: buildLabel(index, locality, localities),
        town: locality.town,
        lat: locality.lat,
        lng: locality.lng,
    }));
}
