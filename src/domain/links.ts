import type {Coordinates} from '../entities/Address';
import type {PhoneNumber} from '../entities/PhoneNumber';

interface MapDestination extends Coordinates {
    text: string;
    isExact: boolean;
}

// encodeURIComponent throws on a lone surrogate, which truncating text inside an emoji produces.
const LONE_SURROGATES = /[\ud800-\udfff]/gu;

function encodeUrlText(text: string): string {
    // A geo: URL reads parentheses as a pin label, and encodeURIComponent leaves them unescaped.
    return encodeURIComponent(text.replace(LONE_SURROGATES, '')).replace(/\(/g, '%28').replace(/\)/g, '%29');
}

/** The comma makes the iOS and Android dialers pause before they send the extension. */
export function buildPhoneUrl({e164, extension}: PhoneNumber): string {
    const numberUrl = `tel:${encodeUrlText(e164).replace(/^%2B/, '+')}`;
    return extension ? `${numberUrl},${encodeUrlText(extension)}` : numberUrl;
}

/** An inexact pin is a postal code or town centroid, so the map app receives the typed address instead. */
export function buildMapsUrl({text, lat, lng, isExact}: MapDestination, platform: 'ios' | 'android'): string {
    const position = `${lat.toFixed(6)},${lng.toFixed(6)}`;
    const addressLine = text.trim().replace(/,?\s*\n\s*/g, ', ');
    const destination = isExact || addressLine === '' ? position : encodeUrlText(addressLine);
    return platform === 'ios' ? `https://maps.apple.com/?daddr=${destination}` : `geo:${position}?q=${destination}`;
}
