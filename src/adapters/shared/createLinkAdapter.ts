import {buildMapsUrl, buildPhoneUrl} from '../../domain/links';
import type {LinkAdapter} from '../LinkAdapter';

interface LinkOpener {
    platform: 'ios' | 'android';
    openUrl(url: string): Promise<void>;
    openAppSettings(): Promise<void>;
}

export function createLinkAdapter({platform, openUrl, openAppSettings}: LinkOpener): LinkAdapter {
    return {
        openDialer: phoneNumber => openUrl(buildPhoneUrl(phoneNumber)),
        openMaps: address => openUrl(buildMapsUrl(address, platform)),
        openAppSettings,
    };
}
