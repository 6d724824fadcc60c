import type {DialedNumber, LinkAdapter} from '../LinkAdapter';
import type {MapCoordinate} from '../MapAdapter';

interface LinkOpener {
    mapScheme: 'apple' | 'geo';
    openUrl(url: string): Promise<unknown>;
    openAppSettings(): Promise<void>;
}

/** Both dialers read a comma as a pause before the extension's tones, and neither dials RFC 3966's `;ext=`. */
function buildDialerUrl({e164, extension}: DialedNumber): string {
    const number = e164.replace(/[^+\d]/g, '');
    return extension ? `tel:${number},${extension.replace(/\D/g, '')}` : `tel:${number}`;
}

function buildMapsUrl(destination: MapCoordinate | string, mapScheme: LinkOpener['mapScheme']): string {
    const query =
        typeof destination === 'string'
            ? // Android reads text in parentheses as a label, and encodeURIComponent leaves parentheses unescaped.
              encodeURIComponent(destination).replaceAll('(', '%28').replaceAll(')', '%29')
            : `${destination.lat.toFixed(6)},${destination.lng.toFixed(6)}`;
    return mapScheme === 'apple' ? `https://maps.apple.com/?daddr=${query}` : `geo:0,0?q=${query}`;
}

export function createLinkAdapter({mapScheme, openUrl, openAppSettings}: LinkOpener): LinkAdapter {
    return {
        async openDialer(phoneNumber) {
            await openUrl(buildDialerUrl(phoneNumber));
        },
        async openMaps(destination) {
            await openUrl(buildMapsUrl(destination, mapScheme));
        },
        openAppSettings,
    };
}
