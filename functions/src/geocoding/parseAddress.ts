import {findAreas, type Area, type GeocoderIndex} from './GeocoderIndex';
import {joinTokens, type Token} from './tokenizeAddress';

/** One interpretation of the end of an address. "Georgia" alone has three: a state, a country or a town. */
export interface AddressParse {
    /** The tokens before the area and the postal code: the street and the town. */
    tokens: Token[];
    area?: Area;
    /** The first token of `area`. */
    areaToken?: Token;
    postalCode?: string;
}

const MAX_AREA_TOKEN_COUNT = 5;

export function hasDigit(token: Token): boolean {
    return /\d/.test(token.text);
}

/** Only a trailing number can be a postal code, which excludes a five-digit house number. */
function consumePostalCode(parse: AddressParse): AddressParse {
    const tokens = [...parse.tokens];
    let {postalCode} = parse;
    for (let token = tokens.at(-1); token && hasDigit(token); token = tokens.at(-1)) {
        tokens.pop();
        if (/^\d{3,5}$/.test(token.text) && token.text.length > (postalCode?.length ?? 0)) {
            postalCode = token.text;
        }
    }
    return {...parse, tokens, postalCode};
}

/** Returns `parse` itself, and one more parse for each area that its last tokens can name. */
function expandAreaParses(index: GeocoderIndex, parse: AddressParse): AddressParse[] {
    const parses = [parse];
    for (let tokenCount = 1; tokenCount <= Math.min(MAX_AREA_TOKEN_COUNT, parse.tokens.length); tokenCount++) {
        const areaTokens = parse.tokens.slice(-tokenCount);
        for (const area of findAreas(index, joinTokens(areaTokens))) {
            const isRegionOfParsedCountry =
                area.regionCode && !parse.area?.regionCode && area.countryCode === parse.area?.countryCode;
            if (!parse.area || isRegionOfParsedCountry) {
                const tokens = parse.tokens.slice(0, -tokenCount);
                parses.push(consumePostalCode({...parse, tokens, area, areaToken: areaTokens[0]}));
            }
        }
    }
    return parses;
}

/** Lists the interpretations of the trailing country, region and postal code, each of which is optional. */
export function parseAddress(index: GeocoderIndex, tokens: Token[]): AddressParse[] {
    return expandAreaParses(index, consumePostalCode({tokens})).flatMap(parse =>
        parse.area ? expandAreaParses(index, parse) : [parse],
    );
}
